import sharp from 'sharp';

import { getCenterPoint } from './createTouchScreen';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5AA9F0"/><stop offset="1" stop-color="#FFE3B8"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/><circle cx="255" cy="90" r="34" fill="#FFF8E0"/>
    <path d="M0 300V210L90 130l50 45 55-85 95 120 45-40 65 60v70z" fill="#56628F"/>
    <path d="M0 300v-45q110-60 210-15t190 0v60z" fill="#1F4A3D"/>
</svg>`;

/** Returns a file for `choosePhotos`: a landscape that is larger than the picker's size limit. */
export async function createPhotoFile(hueDegrees = 0) {
    const buffer = await sharp(Buffer.from(PHOTO_SVG)).modulate({ hue: hueDegrees }).jpeg().toBuffer();
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

const getTokenTiles = (app) => app.page.getByTestId('token-tile');
export const getPager = (app) => app.page.getByTestId('artwork-pager');
export const getField = (app, name) => app.page.getByRole('textbox', { name, exact: true });

export async function searchTokens(app, query) {
    await app.openPage('TokenIndex');
    await app.page.getByRole('searchbox').fill(query);
}

export async function openToken(app, name) {
    await searchTokens(app, name);
    await app.findText(/^\d+ tokens?$/).waitFor();
    await getTokenTiles(app).filter({ hasText: name }).first().tap();
    await getPager(app).waitFor();
}

/** Drags from the center of `locator` to `endPoint`, and keeps the finger down. */
async function dragElement(app, locator, endPoint) {
    const { x, y } = await getCenterPoint(locator);
    await app.touch.pressPoints([{ x, y }]);
    for (const fraction of [0.1, 0.15, 0.5, 1]) {
        await app.touch.movePoints([{ x: x + (endPoint.x - x) * fraction, y: y + (endPoint.y - y) * fraction }]);
    }
    await app.touch.preventFling();
}

/** Swipes to the artwork at the one-based `number`, which must be the next one. */
export async function swipeToArtwork(app, number) {
    await dragElement(app, getPager(app), { ...(await getCenterPoint(getPager(app))), x: 1 });
    await app.touch.releasePoints();
    await app.findText(new RegExp(`\\b${number} of \\d+$`)).waitFor();
}

export async function tapArtwork(app) {
    await app.touch.tapPoints([await getCenterPoint(getPager(app))]);
}

export async function pinArtwork(app) {
    await app.touch.pressPoints([await getCenterPoint(getPager(app))]);
    await getPager(app).getByText('Always print').waitFor();
    await app.touch.releasePoints();
}

/** Drags the heart to `endPoint` and keeps holding it. */
export async function dragHeart(app, endPoint) {
    await dragElement(app, app.page.getByRole('button', { name: 'Add to favorites' }), endPoint);
}

/** Fills the editor's text fields. The keys of `valuesByLabel` are their labels. */
export async function fillFields(app, valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await getField(app, label).fill(value);
}

export async function choosePhotos(app, files) {
    const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapButton('Add photos')]);
    await fileChooser.setFiles(files);
    await app.page.getByRole('button', { name: `Preview photo ${files.length}` }).waitFor();
}

export async function saveToken(app) {
    await app.tapButton('Save token');
    await app.page.getByTestId('token-editor').waitFor({ state: 'detached' });
    await app.page.evaluate(() => window.preview.managers.notices.dismissNotice());
}

/** Makes `count` artworks favorites without the screens, taking one from each token in turn. */
export async function addFavorites(app, count) {
    const tokens = await app.page.evaluate((tokenCount) => {
        const { cards } = window.preview.managers;
        return Promise.all(
            cards.store
                .getState()
                .tokens.slice(0, tokenCount)
                .map(({ id }) => cards.loadCard(id))
        );
    }, count);
    const favorites = tokens
        .flatMap((card) => card.artworks.map((artwork, index) => ({ card, artwork, index })))
        .sort((first, second) => first.index - second.index)
        .slice(0, count);
    await app.page.evaluate(
        (entries) =>
            entries.forEach(({ card, artwork }) => window.preview.managers.artworks.addFavorite(card, artwork)),
        favorites.reverse()
    );
}
