import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createTestApp } from 'test/createTestApp';
import { waitForQueue } from 'test/waitForQueue';

/** The next export has another order, other printing ids and reworded rules. */
const NEXT_RECORDS = [...SAMPLE_RECORDS].reverse().map((record) => ({
    ...record,
    id: `next-${record.id}`,
    oracle_text: record.oracle_text?.replace('this token', 'this artifact')
}));

async function startWithTreasure() {
    const app = await createTestApp();
    const { catalog } = app.managers;
    await catalog.updateCardData();
    const card = await catalog.loadCard(catalog.store.getState().tokens[0].id);

    async function updateCardData() {
        app.network.publishBulkFile(createBulkFile(NEXT_RECORDS));
        expect(await catalog.updateCardData()).toBe(true);
    }

    return { app, ...app.managers, card, artwork: card.artworks[2], updateCardData };
}

it('deals the pinned artwork after an update', async () => {
    const { catalog, artworks, card, artwork, updateCardData } = await startWithTreasure();
    artworks.togglePin(card, artwork);

    await updateCardData();

    expect(artworks.selectArtwork(await catalog.loadCard(card.id)).id).toBe(artwork.id);
});

it('finds the artwork of a favorite after an update', async () => {
    const { catalog, artworks, card, artwork, updateCardData } = await startWithTreasure();
    artworks.addFavorite(card, artwork);

    await updateCardData();

    const [{ cardId, artworkId }] = artworks.store.getState().favorites;
    expect((await catalog.loadCard(cardId)).artworks.map(({ id }) => id)).toContain(artworkId);
});

it('prints a job that was queued before an update', async () => {
    const { app, printQueue, card, updateCardData } = await startWithTreasure();
    printQueue.printCard(card, { quantity: 3 });
    printQueue.pauseQueue();
    expect((await waitForQueue(app)).jobs).not.toEqual([]);

    await updateCardData();
    printQueue.resumeQueue();

    expect(await waitForQueue(app)).toMatchObject({ jobs: [], errorCode: null });
});
