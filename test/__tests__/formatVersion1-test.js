import { createTestApp } from 'test/createTestApp';
import { openSample, readSampleStorage } from 'test/storage/storageFixtures';
import { loadToken, SAMPLE_PHOTO } from 'test/tokenFixtures';
import { waitForQueue } from 'test/waitForQueue';

// Players have data like test/storage/formatVersion1 on their phones. When a test here fails, write a migration:
// never edit a file of the sample.

const getState = ({ managers }, managerName) => managers[managerName].store.getState();

async function openSampleWithCardData() {
    const app = await openSample();
    await app.managers.catalog.updateCardData();
    return app;
}

it('opens without a reported problem', async () => {
    expect(getState(await openSample(), 'notices').notice).toBeNull();
});

it('holds every file and key of player data that the app reads at launch', async () => {
    const { fileSystem, keyValueStorage } = readSampleStorage();
    const [exists, getItem] = [jest.spyOn(fileSystem, 'exists'), jest.spyOn(keyValueStorage, 'getItem')];

    await createTestApp({ fileSystem, keyValueStorage });

    const paths = exists.mock.calls.flat().filter((path) => /\/user\/.*\.jsonl?$/.test(path));
    expect(paths.filter((path) => !fileSystem.entries.has(path))).toEqual([]);
    expect(getItem.mock.calls.flat().filter((key) => !keyValueStorage.entries.has(key))).toEqual([]);
});

it.each([
    [
        'settings',
        {
            isVoiceFeedbackEnabled: false,
            isCrossoverAllowed: false,
            isLargeText: true,
            dealMode: 'sequential',
            ditherStrength: 'low',
            startingLife: 20
        }
    ],
    [
        'printer',
        { printer: { profileId: 'epson-tm-m30', address: '192.0.2.30:9100', cutSize: 'sleeve', cutterOffsetMm: 8 } }
    ],
    [
        'customTokens',
        { tokens: [{ name: 'Jötun 🐉', power: '4', toughness: '*', text: '{T}: Add {R}.', colors: ['R'] }] }
    ],
    ['printQueue', { isPaused: true, doneJobs: [{ title: 'Test print' }] }],
    ['chaosDraft', { draft: { playerCount: 2, sets: [{ code: 'tid' }, { code: 'emb' }], picks: [3, 0] } }],
    ['seatArt', { artBySeat: { 2: { cardName: 'Treasure', artist: 'Sample Studio E' } } }],
    ['onboarding', { isChecklistDismissed: true, learnedTopics: ['life'] }]
])('restores the state of the %s manager', async (managerName, expectedState) => {
    expect(getState(await openSample(), managerName)).toMatchObject(expectedState);
});

it('restores the game', async () => {
    expect(getState(await openSample(), 'game').game).toMatchObject({
        firstPlayerIndex: 3,
        seats: [
            { life: 37 },
            { life: 33, commanderDamage: [{ sourceIndex: 0, partner: 'B', amount: 7 }] },
            { poison: 4 },
            { isMonarch: true, hasBlessing: true },
            { life: 42 }
        ]
    });
});

it('restores an undone event for redo', async () => {
    const app = await openSample();

    app.managers.game.redoEvent();

    expect(getState(app, 'game').game.seats[4].life).toBe(47);
});

it.each([
    ['archenemy', { archenemyIndex: 3, ongoingSchemes: [], currentScheme: { name: 'Empty Your Pockets' } }],
    ['planechase', { currentCard: { name: 'Spires of Nocturne' }, rollCount: 1, dieFace: 'blank' }],
    [
        'treachery',
        {
            identities: [
                { role: 'leader', identityId: 'ironRegent' },
                { role: 'traitor', isDelivered: true, isUnveiled: false },
                { role: 'assassin', isUnveiled: true },
                { role: 'assassin', isUnveiled: false },
                { role: 'guardian', isDelivered: false }
            ]
        }
    ]
])('restores a game of %s', async (mode, modeState) => {
    expect(getState(await openSample(mode), 'game').game).toMatchObject({ mode, modeState });
});

it('restores the photo of the custom token', async () => {
    const app = await openSample();
    const [{ photoPaths }] = getState(app, 'customTokens').tokens;

    expect(await app.adapters.files.readBase64(photoPaths[0])).toBe(SAMPLE_PHOTO.base64);
});

describe('with newly downloaded card data', () => {
    it('finds the pinned and the excluded artwork', async () => {
        const app = await openSampleWithCardData();
        const { artworks } = await loadToken(app, 'Treasure');

        expect(getState(app, 'artworks')).toMatchObject({
            pins: [{ artworkId: artworks[1].id }],
            excludedArtworkIds: [artworks[2].id]
        });
    });

    it('finds the card of each favorite', async () => {
        const app = await openSampleWithCardData();

        const entries = await app.managers.favorites.loadEntries(getState(app, 'artworks').favorites);

        expect(entries.map(({ card }) => card.name)).toEqual(['Jötun 🐉', 'Treasure']);
    });

    it('continues the sequential deal', async () => {
        const app = await openSampleWithCardData();
        const soldier = await loadToken(app, 'Soldier');

        expect(app.managers.artworks.selectArtwork(soldier).id).toBe('Soldier:d84cdf83-61a4-875c-6870-7a447c22552c');
    });

    it('resolves a spoken name to the picked token', async () => {
        const app = await openSampleWithCardData();

        await app.managers.voice.submitText('goblin');

        const { content } = getState(app, 'printQueue').jobs.findLast(({ priority }) => priority === 'immediate');
        expect(await app.managers.cards.loadCard(content.cardId)).toMatchObject({ faces: [{ power: '2' }] });
    });

    it('prints the queued job of each content type', async () => {
        const app = await openSampleWithCardData();

        app.managers.printQueue.resumeQueue();
        const { doneJobs } = await waitForQueue(app);

        expect(doneJobs.filter((job) => !job.isTextFallback)).toHaveLength(8);
    });
});
