import { expectHidden, expectText, expectVisible, openApp, waitForAssertion } from './driver';
import { findSeatPart, tapTestId } from './driver/board';
import { capturePhoto, dragCropHandle, openPrintPreview } from './driver/camera';
import {
    getCardNames,
    getPrintingTiles,
    openCard,
    openSet,
    selectOption,
    toggleSeatArt,
    typeQuery,
    waitForDoneJobs
} from './driver/cards';
import { downloadCardData, setOffline } from './driver/catalog';
import { requestCreature } from './driver/payphone';
import { waitForPieces } from './driver/printer';
import { getSpokenTexts, speakPhrase } from './driver/voice';

let app;

beforeEach(async () => {
    app = await openApp({ reducedMotion: 'reduce' });
    await downloadCardData(app);
});

describe('card index', () => {
    beforeEach(() => speakPhrase(app, 'card index'));

    it('searches and sorts without a network', async () => {
        await setOffline(app, true);

        await typeQuery(app, 'dragons');
        await expectText(getCardNames(app).first(), 'Hoard Mother');
        await selectOption(app, 'Mana value');

        await expectText(getCardNames(app).first(), 'Shivan Dragon');
    });

    it('prints a card whole, as art and as text', async () => {
        await openCard(app, 'Shivan Dragon');

        for (const partName of ['Whole card', 'Art only', 'Text only']) {
            await selectOption(app, partName);
            await app.tapButton('Print');
        }

        const jobs = await waitForDoneJobs(app, 3);
        expect(jobs.map(({ content }) => content.part)).toEqual(['whole', 'art', 'text']);
        const [wholeByteCount, artByteCount, textByteCount] = await app.page.evaluate(() =>
            window.preview.printerSimulator.getPieces().map(({ bytes }) => bytes.filter((byte) => byte !== 0).length)
        );
        expect(wholeByteCount).toBeGreaterThan(artByteCount);
        expect(artByteCount).toBeGreaterThan(textByteCount);
    });

    it('prints the selected printing', async () => {
        await openCard(app, 'Shivan Dragon');

        await getPrintingTiles(app, 'card-detail').filter({ hasText: 'Sample Core Set' }).tap();
        await expectVisible(app.page.getByTestId('printing-credit').getByText('Sample Core Set'));
        await app.tapButton('Print');

        const [{ content }] = await waitForDoneJobs(app, 1);
        const { printings } = await app.page.evaluate(
            (id) => window.preview.managers.cards.loadCard(id),
            content.cardId
        );
        expect(printings.find(({ printingId }) => printingId === content.printingId).setName).toBe('Sample Core Set');
    });

    it('prints the 15 cards of a booster', async () => {
        await openSet(app, 'Ember Peaks');
        await app.tapButton('Print booster');
        const rareName = await getPrintingTiles(app, 'booster').getByTestId('tile-title').first().textContent();

        await app.tapButton('Print 15');

        for (let pieceCount = 1; pieceCount <= 15; pieceCount++) await waitForPieces(app, pieceCount);
        const titles = (await waitForDoneJobs(app, 15)).map(({ title }) => title);
        expect(new Set(titles).size).toBe(15);
        expect(titles[13]).toBe(rareName);
    });

    it('shows a card’s art behind a seat until the seat removes it', async () => {
        await openCard(app, 'Krenko, Mob Boss');
        await app.tapButton('Use as a seat background');
        await toggleSeatArt(app, 2);
        await app.openPage('Board');
        await expectVisible(findSeatPart(app, 2, 'art'));

        await tapTestId(app, 'seat-2-number');
        await app.tapButton('Remove background');

        await expectHidden(findSeatPart(app, 2, 'art'));
    });
});

it('prints a creature from the payphone after "calling mister vig"', async () => {
    await speakPhrase(app, 'calling mister vig');

    await requestCreature(app, 6);

    await expectVisible(app.page.getByTestId('creature-tray').getByTestId('card-image'));
    const creatureName = await app.page.getByTestId('payphone-display').getAttribute('aria-label');
    expect(await getSpokenTexts(app)).toContain(`Connecting you to ${creatureName}.`);
    expect(await waitForPieces(app, 1)).toHaveLength(1);
});

it('prints a cropped photo after "copy camera"', async () => {
    await speakPhrase(app, 'copy camera');
    await capturePhoto(app);
    const getCropHeight = async () => (await app.page.getByTestId('crop-area').boundingBox()).height;
    const guideHeight = await getCropHeight();

    await dragCropHandle(app, 'bottom-right', { x: 0, y: -60 });
    await waitForAssertion(async () => expect(await getCropHeight()).toBeLessThan(guideHeight - 40));
    await openPrintPreview(app);
    await app.tapButton('Print');

    expect(await waitForPieces(app, 1)).toHaveLength(1);
});

it('returns from the print preview of a photo to its crop on Back', async () => {
    await app.openPage('CopyCamera');
    await capturePhoto(app);
    await openPrintPreview(app);

    await app.tapButton('Back');

    await expectVisible(app.page.getByTestId('crop-area'));
});
