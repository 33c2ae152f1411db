import sharp from 'sharp';

import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createAppWithCardData, loadToken, restartApp, saveCustomToken } from 'test/tokenFixtures';

const STORY = { dataUrl: 'data:image/jpeg;base64,' };

let app;
let treasure;

function addFavorites(card, artworks = card.artworks) {
    artworks.forEach((artwork) => app.managers.artworks.addFavorite(card, artwork));
}

const loadEntries = () => app.managers.favorites.loadEntries(app.managers.artworks.store.getState().favorites);
const loadArtworkIds = async () => (await loadEntries()).map(({ artwork }) => artwork.id);

function updateCardData(records) {
    app.network.publishBulkFile(createBulkFile(records));
    return app.managers.catalog.updateCardData();
}

beforeEach(async () => {
    app = await createAppWithCardData();
    treasure = await loadToken(app, 'Treasure');
});

describe('loadEntries', () => {
    it('lists the newest favorite first after a restart', async () => {
        addFavorites(treasure, treasure.artworks.slice(0, 2));

        app = await restartApp(app);

        expect(await loadArtworkIds()).toEqual([treasure.artworks[1].id, treasure.artworks[0].id]);
    });

    it('finds a favorite whose token an update has reworded', async () => {
        addFavorites(treasure, [treasure.artworks[1]]);
        const rewordTreasure = (record) =>
            record.name === 'Treasure' ? { ...record, oracle_text: 'Reworded.' } : record;

        await updateCardData(SAMPLE_RECORDS.map(rewordTreasure));

        expect(await loadArtworkIds()).toEqual([treasure.artworks[1].id]);
    });

    describe('after an update that lacks the token', () => {
        beforeEach(async () => {
            addFavorites(treasure, [treasure.artworks[0]]);
            await updateCardData(SAMPLE_RECORDS.filter(({ name }) => name !== 'Treasure'));
        });

        it('omits the favorite', async () => {
            expect(await loadArtworkIds()).toEqual([]);
        });

        it('lists the favorite again when the token returns', async () => {
            await updateCardData(SAMPLE_RECORDS);

            expect(await loadArtworkIds()).toEqual([treasure.artworks[0].id]);
        });
    });
});

it('queues each favorite with its own artwork', async () => {
    await app.managers.printer.forgetPrinter();
    addFavorites(treasure);

    app.managers.favorites.printEntries(await loadEntries());

    expect(app.managers.printQueue.store.getState().jobs.map(({ content }) => content.artworkId)).toEqual(
        await loadArtworkIds()
    );
});

describe('createStory', () => {
    it('draws a JPEG image of 1080 × 1920', async () => {
        addFavorites(treasure);
        addFavorites(await saveCustomToken(app, { name: '{T} 猫 🐶' }));

        const { dataUrl } = await app.managers.favorites.createStory();

        const metadata = await sharp(Buffer.from(dataUrl.split(',')[1], 'base64')).metadata();
        expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 });
    });

    it('counts the images that cannot be downloaded', async () => {
        app = await restartApp(app);
        app.network.interceptRequest = () => new Response('', { status: 404 });
        await app.managers.images.clearImages();
        addFavorites(treasure, treasure.artworks.slice(0, 2));
        addFavorites(await saveCustomToken(app));

        expect((await app.managers.favorites.createStory()).missingImageCount).toBe(2);
    });
});

describe('shareStory', () => {
    it('shows no notice when the sheet is cancelled', async () => {
        app.shareLibrary.outcome = 'cancelled';

        await app.managers.favorites.shareStory(STORY);

        expect(app.managers.notices.store.getState().notice).toBeNull();
    });

    it('shows a notice when the sheet cannot open', async () => {
        app.shareLibrary.outcome = 'failed';

        await app.managers.favorites.shareStory(STORY);

        expect(app.managers.notices.store.getState().notice.tone).toBe('danger');
    });
});
