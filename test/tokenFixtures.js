import { createTestApp } from './createTestApp';
import { EMPTY_TOKEN_DRAFT } from 'Domain/Cards/tokenDraft';

/** One transparent pixel. */
export const SAMPLE_PHOTO = {
    base64: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
    type: 'image/png',
    width: 1,
    height: 1
};

export async function createAppWithCardData(options) {
    const app = await createTestApp(options);
    await app.managers.catalog.updateCardData();
    return app;
}

export async function restartApp({ managers, fileSystem, keyValueStorage }) {
    await managers.userStorage.flushDocuments();
    return createTestApp({ fileSystem, keyValueStorage });
}

export function loadToken({ managers: { cards } }, name) {
    return cards.loadCard(cards.store.getState().tokens.find(({ face }) => face.name === name).id);
}

/** Picks `photoCount` photos, and resolves a draft that holds them. */
export async function createDraft(app, { photoCount = 1, ...fields } = {}) {
    app.imagePicker.queuePhotos(Array(photoCount).fill(SAMPLE_PHOTO));
    const { paths } = await app.managers.tokenEditor.pickPhotos(photoCount);
    return { ...EMPTY_TOKEN_DRAFT, name: 'Biscuit', photoPaths: paths, ...fields };
}

/** Resolves the Card of a new custom token. */
export async function saveCustomToken(app, options) {
    const draft = await createDraft(app, options);
    await app.managers.tokenEditor.saveDraft(draft);
    await app.managers.tokenEditor.removeDraftPhotos();
    return loadToken(app, draft.name);
}
