import { getSimulatedPrinter } from 'dev/printerSimulator';
import { createTestApp } from 'test/createTestApp';
import { createGrayImage, createPrintFace } from 'test/printFixtures';

const PHOTO = { type: 'photo', path: 'user/copy.png', crop: { x: 0, y: 0, width: 1, height: 1 } };

let app;
let prints;

beforeEach(async () => {
    app = await createTestApp();
    prints = app.managers.prints;
});

async function createCardContent(name) {
    const { catalog } = app.managers;
    await catalog.updateCardData();
    const { ids, names } = await catalog.loadCardList();
    return { type: 'card', cardId: ids[names.indexOf(name)], part: 'whole' };
}

it('renders both sides of a double-faced card', async () => {
    const content = await createCardContent('Village Lamplighter // Moonlit Prowler');

    const { rasters, isTextFallback } = await prints.renderContent(content);

    expect([rasters.length, isTextFallback]).toEqual([2, false]);
});

it('does not render a further copy again', async () => {
    const content = await createCardContent('Shivan Dragon');
    const firstCopy = await prints.renderContent(content);

    const secondCopy = await prints.renderContent(content);

    expect(secondCopy.rasters[0]).toBe(firstCopy.rasters[0]);
});

it('renders again after the dither strength changes', async () => {
    const mediumPrint = await prints.renderContent({ type: 'sample' });

    await app.managers.settings.updateSettings({ ditherStrength: 'high' });

    expect(await prints.renderContent({ type: 'sample' })).not.toEqual(mediumPrint);
});

it('renders again after a custom token is edited', async () => {
    const content = { type: 'card', cardId: 'draft', part: 'whole' };
    const card = { id: 'draft', kind: 'custom', faces: [createPrintFace()], artworks: [], printings: [] };
    const originalPrint = await prints.renderContent(content, card);

    const editedPrint = await prints.renderContent(content, { ...card, faces: [createPrintFace({ power: '5' })] });

    expect(editedPrint).not.toEqual(originalPrint);
});

it('renders for the paper of a newly paired printer', async () => {
    const content = { type: 'header', title: 'Player 1', subtitle: 'Sample Set' };
    const pairProfile = (profileId) => app.managers.printer.connectPrinter(getSimulatedPrinter(profileId));
    await pairProfile('generic-58');
    await prints.renderContent(content);

    await pairProfile('generic-80');

    expect((await prints.renderContent(content)).rasters[0].width).toBe(576);
});

describe('when an image is unavailable', () => {
    let content;

    beforeEach(async () => {
        content = await createCardContent('Shivan Dragon');
    });

    afterEach(() => jest.useRealTimers());

    it('renders the text-only layout offline', async () => {
        app.network.isOffline = true;
        const { rasters } = await prints.renderContent({ ...content, part: 'text' });

        expect(await prints.renderContent(content)).toEqual({ rasters, isTextFallback: true });
    });

    it('renders the image once the network is back', async () => {
        app.network.isOffline = true;
        await prints.renderContent(content);

        app.network.isOffline = false;

        expect((await prints.renderContent(content)).isTextFallback).toBe(false);
    });

    it('renders text after waiting 3 seconds for a download', async () => {
        jest.useFakeTimers();
        app.network.interceptRequest = () => new Promise(() => {});

        const rendering = prints.renderContent(content);
        await jest.advanceTimersByTimeAsync(3000);

        expect((await rendering).isTextFallback).toBe(true);
    });

    it('renders text when the cached file is not an image', async () => {
        const card = await app.managers.cards.loadCard(content.cardId);
        const path = await app.managers.images.cacheImage(card.artworks[0].images[0].normal);
        await app.adapters.files.writeText(path, 'damaged');

        expect((await prints.renderContent(content)).isTextFallback).toBe(true);
    });

    it('reports the fallback from a prefetch', async () => {
        app.network.isOffline = true;

        expect(await prints.prefetchContent(content)).toEqual({ isTextFallback: true });
    });
});

it('renders a prefetched image offline', async () => {
    const content = await createCardContent('Shivan Dragon');
    await prints.prefetchContent(content);

    app.network.isOffline = true;

    expect((await prints.renderContent(content)).isTextFallback).toBe(false);
});

it('renders a stored photo', async () => {
    await app.adapters.files.writeBase64(PHOTO.path, await createGrayImage(63, 88, () => 0));

    expect((await prints.renderContent(PHOTO)).rasters).toHaveLength(1);
});

it.each([
    ['photoMissing', PHOTO],
    ['cardMissing', { type: 'card', cardId: 'removed', part: 'whole' }]
])('rejects with %s when the subject no longer exists', async (code, content) => {
    await expect(prints.renderContent(content)).rejects.toMatchObject({ code });
});
