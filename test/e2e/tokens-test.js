import sharp from 'sharp';

import { expectHidden, expectVisible, getCenterPoint, openApp, waitForAssertion } from './driver';
import { downloadCardData } from './driver/catalog';
import {
    addFavorites,
    choosePhotos,
    createPhotoFile,
    dragHeart,
    fillFields,
    getField,
    getPager,
    openToken,
    pinArtwork,
    saveToken,
    swipeToArtwork,
    tapArtwork
} from './driver/tokens';
import { speakPhrase } from './driver/voice';

let app;

beforeEach(async () => {
    app = await openApp({ reducedMotion: 'reduce' });
    await downloadCardData(app);
});

/** Waits for `count` prints. Returns, oldest first, the one-based pager position of the artwork of each. */
async function waitForPrintedArtworks(count) {
    await app.page.waitForFunction(
        (expectedCount) => window.preview.managers.printQueue.store.getState().doneJobs.length === expectedCount,
        count
    );
    return app.page.evaluate(() => {
        const { cards, printQueue } = window.preview.managers;
        const findPosition = ({ content: { cardId, artworkId } }) =>
            cards.loadCard(cardId).then(({ artworks }) => artworks.findIndex(({ id }) => id === artworkId) + 1);
        return Promise.all(printQueue.store.getState().doneJobs.map(findPosition).reverse());
    });
}

async function requestByVoice(phrase, requestCount) {
    await app.openPage('Board');
    for (let count = 1; count <= requestCount; count++) {
        await speakPhrase(app, phrase);
        await waitForPrintedArtworks(count);
    }
}

async function openEditor(name) {
    await app.openPage('TokenIndex');
    await app.tapButton('New token');
    await fillFields(app, { Name: name });
}

it('acceptance 8: prints the pinned artwork every time when the others are excluded', async () => {
    await openToken(app, 'Soldier');
    await tapArtwork(app);
    await swipeToArtwork(app, 2);
    await pinArtwork(app);
    await swipeToArtwork(app, 3);
    await tapArtwork(app);
    await waitForAssertion(async () => expect(await getPager(app).getByText('Left out').count()).toBe(2));

    await requestByVoice('soldier', 5);

    expect(await waitForPrintedArtworks(5)).toEqual([2, 2, 2, 2, 2]);
});

it('acceptance 9: prints three artworks in order after Sequential is chosen', async () => {
    await app.openPage('TokenIndex');
    await app.page.getByRole('radio', { name: 'Sequential' }).tap();

    await requestByVoice('soldier', 4);

    expect(await waitForPrintedArtworks(4)).toEqual([1, 2, 3, 1]);
});

it('acceptance 11: finds a custom token with a photo until it is deleted', async () => {
    await openEditor('Wandering Peak');
    await choosePhotos(app, [await createPhotoFile()]);
    await saveToken(app);

    await openToken(app, 'Wandering Peak');
    await expectVisible(app.findText('Your photo'));

    await app.tapButton('Edit token');
    await app.tapButton('Delete token');
    await app.tapButton('Delete');
    await expectVisible(app.findText('No tokens found'));
});

it('keeps unsaved changes until the player discards them', async () => {
    await openEditor('Wandering Peak');

    await app.tapButton('Back');
    await app.tapButton('Keep editing');
    expect(await getField(app, 'Name').inputValue()).toBe('Wandering Peak');

    await app.tapButton('Back');
    await app.tapButton('Discard');
    await expectHidden(app.page.getByTestId('token-editor'));
});

it('prints a quantity of the artwork in view', async () => {
    await openToken(app, 'Treasure');
    await swipeToArtwork(app, 2);

    await app.tapButton('Increase quantity');
    await app.tapButton('Print 2');

    expect(await waitForPrintedArtworks(2)).toEqual([2, 2]);
});

it('prints from Favorites the artwork that the heart was dropped on', async () => {
    await openToken(app, 'Treasure');
    const { y, width, height } = await getPager(app).boundingBox();

    await dragHeart(app, { x: width - 20, y: y + height / 2 });
    await app.touch.releasePoints();
    await expectVisible(app.findText('One of your favorites'));
    await app.openPage('Favorites');
    await app.tapButton('Print Treasure');

    expect(await waitForPrintedArtworks(1)).toEqual([2]);
});

it('enlarges the full-screen card on a pinch', async () => {
    await openToken(app, 'Treasure');
    await app.tapButton('Full screen');
    const card = app.page.getByTestId('viewed-card');
    const { width } = await card.boundingBox();
    const { x, y } = await getCenterPoint(card);
    const getFingerPoints = (offset) => [
        { x: x - offset, y },
        { x: x + offset, y }
    ];

    await app.touch.pressPoints(getFingerPoints(30));
    for (const offset of [40, 50, 60, 90, 120, 160]) await app.touch.movePoints(getFingerPoints(offset));
    await app.touch.releasePoints();

    await waitForAssertion(async () => expect((await card.boundingBox()).width).toBeGreaterThan(1.5 * width));
});

it('hands a story of 1080 × 1920 to the share sheet', async () => {
    await addFavorites(app, 4);
    await app.openPage('Favorites');
    await app.tapButton('Share as story');

    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton('Share')]);

    expect(await sharp(await download.path()).metadata()).toMatchObject({ width: 1080, height: 1920 });
});
