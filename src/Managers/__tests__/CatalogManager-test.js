import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';
import { createCatalogFixture, createDownloadedFixture } from 'test/createCatalogFixture';

const createCard = (name) => createRecord({ name, cost: '1G', type: 'Creature — Bear', stats: '2/2' });
const OLD_CARD = createCard('Old Bear');
const NEW_BULK_FILE = createBulkFile([createCard('New Bear')]);

const loadNames = async ({ catalog }) => (await catalog.loadCardList()).names;
const listPaths = ({ fileSystem }) => [...fileSystem.entries.keys()].sort();

/** Returns a fixture that holds Old Bear while the server offers New Bear. */
async function createOutdatedFixture(options) {
    const fixture = await createDownloadedFixture([OLD_CARD], options);
    fixture.network.publishBulkFile(NEW_BULK_FILE);
    return fixture;
}

function replaceBulkReply({ network }, createReply) {
    network.interceptRequest = (url, sendRequest) => (url.endsWith('.gz') ? createReply(sendRequest) : sendRequest());
}

function onPhase({ catalog }, phase, callback) {
    catalog.store.subscribe(({ update }) => update?.phase === phase && callback());
}

function damageFile({ fileSystem }, fileName) {
    fileSystem.entries.set(
        listPaths({ fileSystem }).find((path) => path.endsWith(fileName)),
        '{"formatVer'
    );
}

function createInterruptedReply() {
    const body = new ReadableStream({
        start: (controller) => controller.enqueue(NEW_BULK_FILE.subarray(0, 100)),
        pull: (controller) => controller.error(new Error('The network connection was lost.'))
    });
    return new Response(body);
}

describe('loading', () => {
    it('has no data on a fresh install', async () => {
        const { catalog } = await createCatalogFixture();

        expect(catalog.store.getState()).toMatchObject({ status: 'missing', updateError: null });
    });

    it('reports an update that a kill interrupted', async () => {
        const fixture = await createOutdatedFixture();
        onPhase(fixture, 'importing', () => Object.assign(fixture.fileSystem.faults, { mutationLimit: 0 }));
        await fixture.catalog.updateCardData();

        const { catalog } = await fixture.restartFixture();

        expect(catalog.store.getState()).toMatchObject({ status: 'ready', updateError: 'interrupted' });
    });

    it('opens the downloaded data offline after a restart', async () => {
        const fixture = await createDownloadedFixture([OLD_CARD]);
        fixture.network.isOffline = true;

        expect(await loadNames(await fixture.restartFixture())).toEqual(['Old Bear']);
    });

    it('asks for a new download when an index is damaged', async () => {
        const fixture = await createDownloadedFixture([OLD_CARD]);
        damageFile(fixture, 'names.json');

        const { catalog } = await fixture.restartFixture();

        expect(catalog.store.getState()).toMatchObject({ status: 'missing', updateError: 'unreadable' });
    });

    it('repairs a damaged shard by downloading the same export again', async () => {
        const fixture = await createDownloadedFixture([OLD_CARD]);
        damageFile(fixture, '/cards-0.json');
        expect(await fixture.catalog.loadCard(OLD_CARD.oracle_id)).toBeNull();

        await fixture.catalog.updateCardData();

        expect(await fixture.catalog.loadCard(OLD_CARD.oracle_id)).toMatchObject({ name: 'Old Bear' });
    });
});

describe('an update', () => {
    it('reports its phases in order', async () => {
        const { catalog } = await createCatalogFixture();
        const phases = new Set();
        catalog.store.subscribe(({ update }) => update && phases.add(update.phase));

        await catalog.updateCardData();

        expect([...phases]).toEqual(['connecting', 'downloading', 'importing', 'indexing']);
    });

    it('serves the old data until the new data is complete', async () => {
        const fixture = await createOutdatedFixture();
        let namesWhileIndexing;
        onPhase(fixture, 'indexing', () => {
            namesWhileIndexing ??= loadNames(fixture);
        });

        await fixture.catalog.updateCardData();

        expect([await namesWhileIndexing, await loadNames(fixture)]).toEqual([['Old Bear'], ['New Bear']]);
    });

    it('leaves neither the old files nor the download behind', async () => {
        const fixture = await createOutdatedFixture();
        const pathCount = listPaths(fixture).length;

        await fixture.catalog.updateCardData();

        expect(listPaths(fixture)).not.toContainEqual(expect.stringMatching(/\.gz$/));
        expect(listPaths(fixture)).toHaveLength(pathCount);
    });

    it('requests only the listing when the export is unchanged', async () => {
        const { catalog, network } = await createDownloadedFixture([OLD_CARD]);

        expect(await catalog.updateCardData()).toBe(true);
        expect(network.requests).toHaveLength(1);
    });

    it('runs once when it is requested twice', async () => {
        const { catalog, network } = await createOutdatedFixture();

        await Promise.all([catalog.updateCardData(), catalog.updateCardData()]);

        expect(network.requests).toHaveLength(2);
    });

    it('holds the wake lock while it runs', async () => {
        const { wakeLock } = await createDownloadedFixture([OLD_CARD]);

        expect(wakeLock.setWakeLock.mock.calls.map(([, isHeld]) => isHeld)).toEqual([true, false]);
    });

    it('skips and counts malformed records', async () => {
        const malformedRecords = ['{"name":', 'null', '{}', { ...OLD_CARD, name: 7 }, { ...OLD_CARD, card_faces: [] }];

        const fixture = await createDownloadedFixture([...malformedRecords, ...SAMPLE_RECORDS]);

        expect(fixture.catalog.store.getState()).toMatchObject({ status: 'ready', skippedCount: 5 });
    });

    it.each(['ios', 'android'])('starts an interrupted download again on %s', async (platform) => {
        const fixture = await createOutdatedFixture({ platform });
        replaceBulkReply(
            fixture,
            jest.fn((sendRequest) => sendRequest()).mockImplementationOnce(createInterruptedReply)
        );

        await fixture.catalog.updateCardData();

        expect(await loadNames(fixture)).toEqual(['New Bear']);
    });

    it('announces the result when it took long', async () => {
        const { catalog, network, notices } = await createOutdatedFixture();
        network.interceptRequest = () => new Response('', { status: 429 });

        await catalog.updateCardData();

        expect(notices.showNotice.mock.calls).toEqual([
            [{ message: expect.stringContaining('too many requests'), tone: 'danger' }]
        ]);
    });

    it.each(['connecting', 'downloading', 'importing', 'indexing'])('can be cancelled while %s', async (phase) => {
        const fixture = await createOutdatedFixture();
        const expectedPaths = listPaths(fixture);
        onPhase(fixture, phase, () => queueMicrotask(fixture.catalog.cancelUpdate));

        await fixture.catalog.updateCardData();

        expect(fixture.catalog.store.getState()).toMatchObject({ update: null, updateError: null });
        expect(listPaths(fixture)).toEqual(expectedPaths);
    });
});

describe('a failed update keeps the old data and names the cause', () => {
    async function expectFailure(fixture, updateError) {
        const expectedPaths = listPaths(fixture);
        expect(await fixture.catalog.updateCardData()).toBe(false);
        expect(fixture.catalog.store.getState()).toMatchObject({ status: 'ready', update: null, updateError });
        expect(listPaths(fixture)).toEqual(expectedPaths);
        expect(await loadNames(fixture)).toEqual(['Old Bear']);
    }

    it.each([
        ['a 403', () => new Response('', { status: 403 }), 'refused'],
        ['a 429', () => new Response('', { status: 429 }), 'rateLimited'],
        ['a 503', () => new Response('', { status: 503 }), 'serverError'],
        ['an HTML page', () => new Response('<html>Sign in</html>'), 'unrecognized'],
        ['an empty body', () => new Response(''), 'truncated'],
        ['a truncated file', () => new Response(NEW_BULK_FILE.subarray(0, 200)), 'truncated'],
        ['a corrupt file', () => new Response(Buffer.from(NEW_BULK_FILE).fill(0, 200, 210)), 'corrupt'],
        ['a dropped connection', createInterruptedReply, 'offline']
    ])('for %s', async (_, createReply, updateError) => {
        const fixture = await createOutdatedFixture();
        replaceBulkReply(fixture, createReply);

        await expectFailure(fixture, updateError);
    });

    it('for an HTML page in place of the listing', async () => {
        const fixture = await createOutdatedFixture();
        fixture.network.interceptRequest = () => new Response('<html>Sign in</html>');

        await expectFailure(fixture, 'unrecognized');
    });

    it('for a file without cards', async () => {
        const fixture = await createOutdatedFixture();
        fixture.network.publishBulkFile(createBulkFile([{ object: 'ruling' }]));

        await expectFailure(fixture, 'unrecognized');
    });

    it('for airplane mode', async () => {
        const fixture = await createOutdatedFixture();
        fixture.network.isOffline = true;

        await expectFailure(fixture, 'offline');
    });

    it.each(['connecting', 'downloading', 'indexing'])('for a disk that fills while %s', async (phase) => {
        const fixture = await createOutdatedFixture();
        onPhase(fixture, phase, () => Object.assign(fixture.fileSystem.faults, { isDiskFull: true }));

        await expectFailure(fixture, 'diskFull');
    });
});

it('removes the stale files at the launch after a kill at any write', async () => {
    for (let writeCount = 0; writeCount < 20; writeCount++) {
        const fixture = await createOutdatedFixture();
        const pathCount = listPaths(fixture).length;
        fixture.fileSystem.faults.mutationLimit = fixture.fileSystem.getMutationCount() + writeCount;
        await fixture.catalog.updateCardData();

        const restartedFixture = await fixture.restartFixture();

        expect(listPaths(restartedFixture)).toHaveLength(pathCount);
    }
});
