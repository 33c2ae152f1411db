import { downloadCardData, setOffline } from 'test/e2e/driver/catalog';
import { getCenterPoint } from 'test/e2e/driver/createTouchScreen';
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
    searchTokens,
    tapArtwork
} from 'test/e2e/driver/tokens';

const TOKEN_FIELDS = {
    Name: 'Wandering Peak',
    'Type line': 'Token Creature — Elemental',
    Power: '4',
    Toughness: '6',
    'Rules text': 'Vigilance, reach\n{T}: Add {R} or {G}.'
};

async function removeImagesAndGoOffline(app) {
    await setOffline(app, true);
    await app.page.evaluate(() => window.preview.managers.images.clearImages());
}

async function openStory(app) {
    await app.openPage('Favorites');
    await app.tapButton('Share as story');
    await app.page.getByTestId('story-image').waitFor();
}

export default {
    async index(app, captureScreenshot) {
        await app.openPage('TokenIndex');
        await captureScreenshot('noData');
        await downloadCardData(app);
        await app.page.getByTestId('card-image').nth(5).waitFor();
        await captureScreenshot();
        await searchTokens(app, 'studio c');
        await app.findText(/^\d+ tokens$/).waitFor();
        await captureScreenshot('artistSearch');
        await searchTokens(app, 'tresure');
        await captureScreenshot('suggestions');
        await searchTokens(app, 'Wandering Peak');
        await captureScreenshot('noResults');
    },

    async detail(app, captureScreenshot) {
        await downloadCardData(app);
        await openToken(app, 'Treasure');
        await tapArtwork(app);
        await captureScreenshot('excluded');
        await app.tapButton('Next artwork');
        await pinArtwork(app);
        await captureScreenshot('pinned');
        await dragHeart(app, await getCenterPoint(getPager(app)));
        await captureScreenshot('heartDrag');
        await app.touch.releasePoints();
        await app.tapButton('Increase quantity');
        await app.tapButton('Print 2');
        await captureScreenshot('queued');
        await app.tapButton('All artworks');
        await captureScreenshot('overview');
        await app.tapButton('Full screen');
        await captureScreenshot('fullScreen');
        await app.tapButton('Zoom in');
        await captureScreenshot('zoomed');
        await app.tapButton('Rotate');
        await captureScreenshot('rotated');
        await openToken(app, 'Blood');
        await tapArtwork(app);
        await captureScreenshot('allExcluded');
        await app.openPage('TokenDetail', { tokenId: 'unknown' });
        await captureScreenshot('missing');
    },

    async editor(app, captureScreenshot) {
        await app.openPage('TokenIndex');
        await app.tapButton('New token');
        await captureScreenshot('empty');
        await fillFields(app, { Power: 'lots' });
        await app.tapButton('Save token');
        await captureScreenshot('errors');
        await fillFields(app, TOKEN_FIELDS);
        await app.page.getByRole('checkbox', { name: 'Green' }).tap();
        await app.page.evaluate(() => window.preview.imagePicker.queueError('permission'));
        await app.tapButton('Add photos');
        await captureScreenshot('denied');
        await choosePhotos(app, [await createPhotoFile(), await createPhotoFile(140)]);
        await captureScreenshot('photos');
        await getField(app, 'Rules text').scrollIntoViewIfNeeded();
        await captureScreenshot('rules');
        await app.tapButton('Back');
        await captureScreenshot('discard');
        await app.tapButton('Keep editing');
        await saveToken(app);
        await captureScreenshot('indexWithoutData');
        await openToken(app, TOKEN_FIELDS.Name);
        await captureScreenshot('detail');
        await app.tapButton('Edit token');
        await app.tapButton('Delete token');
        await captureScreenshot('delete');
    },

    async favorites(app, captureScreenshot) {
        await downloadCardData(app);
        await app.openPage('Favorites');
        await captureScreenshot('empty');
        for (const count of [1, 4, 30]) {
            await addFavorites(app, count);
            await openStory(app);
            await captureScreenshot(`story${count}`);
        }
        await app.tapButton('Back');
        await captureScreenshot();
        await app.tapButton('Print all');
        await captureScreenshot('printAll');
    },

    async failures(app, captureScreenshot) {
        await downloadCardData(app);
        await addFavorites(app, 1);
        await app.page.evaluate(() => {
            window.preview.adapters.graphics.loadSkia = () => Promise.reject(new Error('Out of memory'));
        });
        await app.openPage('FavoriteStory');
        await app.page.getByRole('button', { name: 'Try again' }).waitFor();
        await captureScreenshot('story');
    },

    async loading(app, captureScreenshot) {
        await downloadCardData(app);
        await addFavorites(app, 1);
        await app.page.evaluate(() => {
            window.preview.managers.cards.loadCard = () => new Promise(() => {});
        });
        await app.openPage('TokenDetail', { tokenId: 'pending' });
        await captureScreenshot('detail');
        await app.openPage('Favorites');
        await captureScreenshot('favorites');
        await app.openPage('FavoriteStory');
        await captureScreenshot('story');
    },

    async offline(app, captureScreenshot) {
        await downloadCardData(app);
        await removeImagesAndGoOffline(app);
        await app.openPage('TokenIndex');
        await captureScreenshot('index');
        await openToken(app, 'Treasure');
        await captureScreenshot('detail');
        await addFavorites(app, 4);
        await openStory(app);
        await captureScreenshot('story');
    }
};
