import { act, configure, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { CardIndex } from '../index';
import { useCardBrowser } from '../useCardBrowser';
import { createBulkFile } from 'test/cardServer/sampleCards';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

const RECORDS = Array.from({ length: 400 }, (_, index) => createRecord({ name: `Spell ${index}`, type: 'Instant' }));

configure({ asyncUtilTimeout: 30000 });

let app;

beforeEach(async () => {
    app = await createTestApp();
    app.network.publishBulkFile(createBulkFile(RECORDS));
    // Thumbnails stay pending, so that no row updates outside of `act`.
    jest.spyOn(app.managers.catalog, 'loadCard').mockReturnValue(new Promise(() => {}));
});

it('lists the cards once the first download completes', async () => {
    renderInApp(<CardIndex />, app);

    await act(app.managers.catalog.updateCardData);

    expect(await screen.findByText('400 cards')).toBeOnTheScreen();
});

describe('paging', () => {
    let browser;

    beforeEach(async () => {
        await app.managers.catalog.updateCardData();
        const searchIndex = await app.managers.cardIndex.loadSearchIndex();
        browser = renderHook(() => useCardBrowser(searchIndex)).result;
        act(browser.current.listNextPage);
    });

    it('reaches the last card', () => {
        expect(browser.current.listedRows).toHaveLength(400);
    });

    it('returns to one page for a new query', () => {
        act(() => browser.current.setQuery('spell'));

        expect(browser.current.listedRows).toHaveLength(300);
    });
});

it('repairs an unreadable card list through an update', async () => {
    await app.managers.catalog.updateCardData();
    await app.adapters.files.writeText('downloads/catalog/1/cardList.json', '{');
    renderInApp(<CardIndex />, app);

    fireEvent.press(await screen.findByRole('button', { name: 'Update card data' }));

    expect(await screen.findByText('400 cards')).toBeOnTheScreen();
});
