import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createAppWithCardData, loadToken, restartApp } from 'test/tokenFixtures';

let app;
let soldier;

/** Deals `count` artworks of the Soldier token, which has three, and returns their indexes. */
function dealIndexes(count) {
    const dealIndex = () => soldier.artworks.indexOf(app.managers.artworks.selectArtwork(soldier));
    return Array.from({ length: count }, dealIndex);
}

const listCachedArtworks = () =>
    soldier.artworks.filter(({ images }) => app.managers.images.getCachedPath(images[0].normal));

function waitForCachedArtworks(count) {
    return new Promise((resolve) => {
        const checkCache = () => listCachedArtworks().length >= count && resolve(listCachedArtworks());
        app.managers.images.store.subscribe(checkCache);
        checkCache();
    });
}

beforeEach(async () => {
    app = await createAppWithCardData();
    soldier = await loadToken(app, 'Soldier');
});

it('continues a sequence after a restart', async () => {
    app.managers.settings.updateSettings({ dealMode: 'sequential' });
    dealIndexes(2);

    app = await restartApp(app);

    expect(dealIndexes(2)).toEqual([2, 0]);
});

it('completes a shuffled round across restarts', async () => {
    const indexes = [];
    while (indexes.length < 3) {
        indexes.push(...dealIndexes(1));
        app = await restartApp(app);
    }

    expect(indexes.sort()).toEqual([0, 1, 2]);
});

it('keeps an exclusion after a restart', async () => {
    app.managers.artworks.toggleExclusion(soldier, soldier.artworks[0]);

    app = await restartApp(app);

    expect(dealIndexes(6)).not.toContain(0);
});

it('keeps a pin after a card data update', async () => {
    const pinnedArtwork = soldier.artworks[2];
    app.managers.artworks.togglePin(soldier, pinnedArtwork);

    app.network.publishBulkFile(createBulkFile([...SAMPLE_RECORDS].reverse()));
    await app.managers.catalog.updateCardData();
    soldier = await loadToken(app, 'Soldier');

    expect(dealIndexes(3).map((index) => soldier.artworks[index].id)).toEqual(Array(3).fill(pinnedArtwork.id));
});

it('does not restore an earlier pin when the later one is removed', () => {
    [0, 1, 1].forEach((index) => app.managers.artworks.togglePin(soldier, soldier.artworks[index]));

    expect(dealIndexes(3).sort()).toEqual([0, 1, 2]);
});

it('unpins an artwork that is excluded', () => {
    app.managers.artworks.togglePin(soldier, soldier.artworks[1]);

    app.managers.artworks.toggleExclusion(soldier, soldier.artworks[1]);

    expect(dealIndexes(4)).not.toContain(1);
});

it('prefetches the artwork of the first deal after the first import', async () => {
    const cachedArtworks = await waitForCachedArtworks(1);

    expect(cachedArtworks).toEqual([app.managers.artworks.selectArtwork(soldier)]);
});

it('prefetches the following artwork after a deal', async () => {
    await waitForCachedArtworks(1);
    const firstArtwork = app.managers.artworks.selectArtwork(soldier);

    const cachedArtworks = await waitForCachedArtworks(2);

    expect(new Set(cachedArtworks)).toEqual(new Set([firstArtwork, app.managers.artworks.selectArtwork(soldier)]));
});

it('restores a removed favorite at its position', () => {
    const { artworks } = app.managers;
    soldier.artworks.forEach((artwork, index) => artworks.addFavorite(soldier, artwork, index));
    const { favorites } = artworks.store.getState();

    artworks.removeFavorite(soldier.artworks[1]);
    artworks.addFavorite(soldier, soldier.artworks[1], 1);

    expect(artworks.store.getState().favorites).toEqual(favorites);
});
