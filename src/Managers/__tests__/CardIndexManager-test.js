import { createCardIndexManager } from '../CardIndexManager';
import { createBulkFile } from 'test/cardServer/sampleCards';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';
import { createCatalogFixture, createDownloadedFixture } from 'test/createCatalogFixture';

const createRecords = (name) => [createRecord({ name, type: 'Instant' })];

it('resolves null without card data', async () => {
    const cardIndex = createCardIndexManager(await createCatalogFixture());

    expect(await cardIndex.loadSearchIndex()).toBeNull();
});

it('reuses the index while the card data is unchanged', async () => {
    const cardIndex = createCardIndexManager(await createDownloadedFixture(createRecords('Old Card')));

    expect(await cardIndex.loadSearchIndex()).toBe(await cardIndex.loadSearchIndex());
});

it('rebuilds the index after a card data update', async () => {
    const fixture = await createDownloadedFixture(createRecords('Old Card'));
    const cardIndex = createCardIndexManager(fixture);
    await cardIndex.loadSearchIndex();

    fixture.network.publishBulkFile(createBulkFile(createRecords('New Card')));
    await fixture.catalog.updateCardData();

    expect((await cardIndex.loadSearchIndex()).cardList.names).toEqual(['New Card']);
});
