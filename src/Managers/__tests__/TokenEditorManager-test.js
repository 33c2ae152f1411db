import { createTestApp } from 'test/createTestApp';
import { createDraft, loadToken, restartApp, SAMPLE_PHOTO, saveCustomToken } from 'test/tokenFixtures';

let app;
let tokenEditor;

const listPhotoFiles = () => [...app.fileSystem.entries.keys()].filter((path) => path.includes('-photos/'));
const listTokenNames = () => app.managers.cards.store.getState().tokens.map(({ face }) => face.name);

beforeEach(async () => {
    app = await createTestApp();
    ({ tokenEditor } = app.managers);
});

describe('pickPhotos', () => {
    it('reports no error when the picker is cancelled', async () => {
        expect(await tokenEditor.pickPhotos(3)).toEqual({ paths: [], errorCode: null });
    });

    it.each([
        ['permission', 'permissionDenied'],
        ['others', 'failed']
    ])('reports the library error "%s" as %s', async (libraryCode, errorCode) => {
        app.imagePicker.queueError(libraryCode);

        expect(await tokenEditor.pickPhotos(3)).toEqual({ paths: [], errorCode });
    });

    it.each([0, -1])('keeps the readable photos beside one of width %d', async (width) => {
        app.imagePicker.queuePhotos([{ ...SAMPLE_PHOTO, width }, SAMPLE_PHOTO]);

        expect(await tokenEditor.pickPhotos(3)).toEqual({ paths: [expect.any(String)], errorCode: 'unreadable' });
    });

    it('keeps maxCount photos when the picker returns more', async () => {
        app.imagePicker.queuePhotos([SAMPLE_PHOTO, SAMPLE_PHOTO]);

        expect(await tokenEditor.pickPhotos(1)).toEqual({ paths: [expect.any(String)], errorCode: 'tooMany' });
    });

    it('leaves no file after the draft is discarded', async () => {
        await createDraft(app);

        await tokenEditor.removeDraftPhotos();

        expect(listPhotoFiles()).toEqual([]);
    });
});

describe('saveDraft', () => {
    it('keeps the photo after a restart', async () => {
        await saveCustomToken(app);

        app = await restartApp(app);

        const { artworks } = await loadToken(app, 'Biscuit');
        expect(await app.adapters.files.readBase64(artworks[0].images[0].art)).toBe(SAMPLE_PHOTO.base64);
    });

    it('stores a name with emoji, slashes and quotes as text', async () => {
        const name = '../"Sir" Biscuit\\🐶';
        await saveCustomToken(app, { name });

        app = await restartApp(app);

        expect(listTokenNames()).toEqual([name]);
    });

    it('deals the photos like any other artworks', async () => {
        const card = await saveCustomToken(app, { photoCount: 3 });

        const dealtArtworks = card.artworks.map(() => app.managers.artworks.selectArtwork(card));

        expect(new Set(dealtArtworks).size).toBe(3);
    });

    it('replaces an edited token', async () => {
        const { id } = await saveCustomToken(app);

        await tokenEditor.saveDraft({ ...app.managers.customTokens.findToken(id), name: 'Waffle' }, id);

        expect(listTokenNames()).toEqual(['Waffle']);
    });

    it('deletes the file of a photo that an edit removes', async () => {
        const { id, artworks } = await saveCustomToken(app, { photoCount: 2 });

        await tokenEditor.saveDraft({ ...app.managers.customTokens.findToken(id), photoPaths: [artworks[1].id] }, id);

        expect(listPhotoFiles()).toEqual([expect.stringContaining(artworks[1].id)]);
    });

    it.each([0, 1])('stores nothing on a full disk, with %d photos', async (photoCount) => {
        await saveCustomToken(app);
        const draft = await createDraft(app, { name: 'Waffle', photoCount });
        app.fileSystem.faults.isDiskFull = true;

        expect(await tokenEditor.saveDraft(draft)).toBe(false);

        app.fileSystem.faults.isDiskFull = false;
        app = await restartApp(app);
        expect(listTokenNames()).toEqual(['Biscuit']);
    });

    it('saves the same draft once the disk has space again', async () => {
        const draft = await createDraft(app);
        app.fileSystem.faults.isDiskFull = true;
        await tokenEditor.saveDraft(draft);
        app.fileSystem.faults.isDiskFull = false;

        expect(await tokenEditor.saveDraft(draft)).toBe(true);
    });
});

describe('deleteToken', () => {
    let card;

    beforeEach(async () => {
        card = await saveCustomToken(app, { photoCount: 2 });
    });

    it('removes the photo files', async () => {
        await tokenEditor.deleteToken(card.id);

        expect(listPhotoFiles()).toEqual([]);
    });

    it('removes the favorites', async () => {
        app.managers.artworks.addFavorite(card, card.artworks[0]);

        await tokenEditor.deleteToken(card.id);

        expect(app.managers.artworks.store.getState().favorites).toEqual([]);
    });

    it('removes the waiting jobs of that token only', async () => {
        const { printQueue } = app.managers;
        await app.managers.printer.forgetPrinter();
        printQueue.printCard(card, { quantity: 2 });
        printQueue.printCard(await saveCustomToken(app, { name: 'Waffle' }));

        await tokenEditor.deleteToken(card.id);

        expect(printQueue.store.getState().jobs.map(({ title }) => title)).toEqual(['Waffle']);
    });
});
