import { createRaster } from 'Domain/Printing/raster';
import { createBulkFile } from 'test/cardServer/sampleCards';
import { findTokenRecord } from 'test/cardServer/sampleCards/tokens';
import { createLifeEvent } from 'test/gameEvents';
import { pickMatch, printCameraPhoto } from 'test/playerActions';
import { createDraft, loadToken } from 'test/tokenFixtures';
import { waitForQueue } from 'test/waitForQueue';

/**
 * @typedef {object} WriteOperation One action of a player, on the sample of format version 1 with card data.
 * @property {string} title
 * @property {string[]} storeNames The results of `readStores` that the operation changes.
 * @property {(app: object) => unknown} [prepareApp] Runs before the fault. `runOperation` receives its result.
 * @property {(app: object, input: unknown) => unknown} runOperation Resolves false to report a failure.
 */

export const IMAGE_URL = 'https://cards.scryfall.io/normal/front/a/b/ab.jpg?1';

const NEXT_BULK_FILE = createBulkFile([findTokenRecord('Treasure')]);

const getCustomToken = ({ managers }) => managers.customTokens.store.getState().tokens[0];
const startTreachery = ({ managers }) =>
    managers.modes.startGame({ mode: 'treachery', playerCount: 5, startingLife: 40 });

async function printNextJob(app) {
    const { prints, printQueue } = app.managers;
    jest.spyOn(prints, 'renderContent').mockResolvedValue({ rasters: [createRaster(8, 1)], isTextFallback: false });
    printQueue.resumeQueue();
    await waitForQueue(app, ({ jobs }) => jobs[0].status !== 'queued');
    printQueue.pauseQueue();
    await waitForQueue(app);
}

/** @type {WriteOperation[]} */
export const WRITE_OPERATIONS = [
    {
        title: 'changing a life total',
        storeNames: ['game'],
        runOperation: ({ managers }) => managers.game.dispatchEvent(createLifeEvent(0, -1))
    },
    {
        title: 'undoing an event',
        storeNames: ['game'],
        runOperation: ({ managers }) => managers.game.undoEvent()
    },
    { title: 'starting a game with a mode', storeNames: ['game', 'jobs'], runOperation: startTreachery },
    {
        title: 'queuing an identity',
        storeNames: ['game', 'jobs'],
        prepareApp: startTreachery,
        runOperation: ({ managers }) => managers.modes.printIdentity(1)
    },
    {
        title: 'changing a setting',
        storeNames: ['settings'],
        runOperation: ({ managers }) => managers.settings.updateSettings({ dealMode: 'random' })
    },
    {
        title: 'calibrating the printer',
        storeNames: ['printer'],
        runOperation: ({ managers }) => managers.printer.updatePrinter({ cutterOffsetMm: 3 })
    },
    {
        title: 'queuing a token',
        storeNames: ['jobs', 'dealStates'],
        runOperation: async (app) => app.managers.printQueue.printCard(await loadToken(app, 'Soldier'))
    },
    { title: 'printing a job', storeNames: ['jobs', 'doneJobs'], runOperation: printNextJob },
    {
        title: 'clearing the queue',
        storeNames: ['jobs', 'doneJobs'],
        prepareApp: printNextJob,
        runOperation: ({ managers }) => managers.printQueue.clearQueue()
    },
    { title: 'queuing a camera photo', storeNames: ['jobs'], runOperation: printCameraPhoto },
    {
        title: 'pinning an artwork',
        storeNames: ['artworkPreferences'],
        prepareApp: (app) => loadToken(app, 'Soldier'),
        runOperation: ({ managers }, token) => managers.artworks.togglePin(token, token.artworks[2])
    },
    {
        title: 'creating a custom token',
        storeNames: ['customTokens'],
        prepareApp: (app) => createDraft(app, { photoCount: 2 }),
        runOperation: ({ managers }, draft) => managers.tokenEditor.saveDraft(draft)
    },
    {
        title: 'replacing the photo of a custom token',
        storeNames: ['artworkPreferences', 'customTokens'],
        prepareApp: createDraft,
        runOperation: (app, draft) => app.managers.tokenEditor.saveDraft(draft, getCustomToken(app).id)
    },
    {
        title: 'deleting a custom token',
        storeNames: ['jobs', 'artworkPreferences', 'customTokens'],
        runOperation: (app) => app.managers.tokenEditor.deleteToken(getCustomToken(app).id)
    },
    {
        title: 'correcting a voice match',
        storeNames: ['jobs', 'tokenPicks'],
        prepareApp: ({ managers }) => managers.voice.submitText('4/4 angel'),
        runOperation: (app) => pickMatch(app, ({ name, faces }) => name === 'Angel' && faces[0].power === '3')
    },
    {
        title: 'picking a card in a draft',
        storeNames: ['chaosDraft'],
        runOperation: ({ managers }) => managers.chaosDraft.pickCard(1)
    },
    {
        title: 'removing seat art',
        storeNames: ['seatArt'],
        runOperation: ({ managers }) => managers.seatArt.removeSeatArt(2)
    },
    {
        title: 'retiring a hint',
        storeNames: ['onboarding'],
        runOperation: ({ managers }) => managers.onboarding.recordGesture('glyph')
    },
    {
        title: 'caching an image',
        storeNames: ['image'],
        runOperation: ({ managers }) => managers.images.prefetchImage(IMAGE_URL).then(Boolean)
    },
    {
        title: 'updating the card data',
        storeNames: ['catalog'],
        prepareApp: ({ network }) => network.publishBulkFile(NEXT_BULK_FILE),
        runOperation: ({ managers }) => managers.catalog.updateCardData()
    }
];
