import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { getSimulatedPrinter } from 'dev/printerSimulator';
import { SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createTestApp } from 'test/createTestApp';
import { createLifeEvent, listEveryStatEvent } from 'test/gameEvents';
import { printCameraPhoto, waitForState } from 'test/playerActions';
import { loadToken, saveCustomToken } from 'test/tokenFixtures';
import { waitForQueue } from 'test/waitForQueue';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const CARD_DATA_URL_PATTERN = /^https:\/\/(api\.scryfall\.com\/bulk-data|data\.scryfall\.io\/[\w/-]+\.jsonl\.gz)$/;
const NETWORK_API_PATTERN =
    /\b(fetch\(|XMLHttpRequest|WebSocket)|from '(axios|react-native-(tcp-socket|ble-plx)|@dr\.pogodin\/react-native-fs)'/;

const WIFI_PRINTER = getSimulatedPrinter('epson-tm-m30');
const BLUETOOTH_PRINTER = getSimulatedPrinter('generic-58', 'ble');

async function speakPhrase({ adapters, managers: { voice } }, phrase) {
    adapters.speechRecognizer.script.hypotheses = [phrase];
    const request = voice.startListening();
    await waitForState(voice.store, ({ partialText }) => partialText === phrase);
    voice.stopListening();
    await request;
}

async function playCommanderGame(app) {
    const { game } = app.managers;
    game.startGame({ playerCount: 4, startingLife: 40 });
    [createLifeEvent(0, -7), ...listEveryStatEvent(1, 4)].forEach(game.dispatchEvent);
    for (const phrase of ['two treasures', 'sol ring', 'tokens for krenko mob boss', 'momir 4', 'roll a d20', 'undo']) {
        await speakPhrase(app, phrase);
    }
}

async function printOwnCards(app) {
    const { artworks, favorites, printQueue, seatArt } = app.managers;
    const [customToken, treasure] = [await saveCustomToken(app), await loadToken(app, 'Treasure')];
    const [{ images, artist }] = treasure.artworks;
    printQueue.printCard(customToken);
    printQueue.printCard(treasure, { part: 'art' });
    await printCameraPhoto(app);
    await seatArt.setSeatArt(0, { source: images[0].art, cardName: treasure.name, artist });
    [customToken, treasure].forEach((card) => artworks.addFavorite(card, card.artworks[0]));
    await favorites.shareStory(await favorites.createStory());
}

async function playGameModes({ managers: { modes, chaosDraft } }) {
    await chaosDraft.planDraft({ playerCount: 2, roundCount: 1 });
    await chaosDraft.startScreenDraft();
    chaosDraft.pickCard(0);
    chaosDraft.printPool(0);
    await modes.startGame({ mode: 'archenemy', playerCount: 4, startingLife: 20, archenemyIndex: 0 });
    modes.drawScheme();
    await modes.startGame({ mode: 'planechase', playerCount: 4, startingLife: 40 });
    modes.changePlane();
    await modes.startGame({ mode: 'treachery', playerCount: 5, startingLife: 40 });
    modes.printIdentity(1);
}

it('makes no request when it starts', async () => {
    const { network } = await createTestApp();

    expect(network.requests).toEqual([]);
});

it('has no network access that bypasses the adapters', () => {
    const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((name) =>
        /(?<!-test)\.js$/.test(name)
    );
    const usesNetworkApi = (name) => NETWORK_API_PATTERN.test(readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'));

    expect(sourcePaths.filter(usesNetworkApi)).toEqual([]);
});

describe('a full game night', () => {
    let app;
    let createLink;

    beforeAll(async () => {
        app = await createTestApp();
        createLink = jest.spyOn(app.adapters.printerTransports, 'createLink');
        const { catalog, images, printer } = app.managers;

        await catalog.updateCardData();
        await playCommanderGame(app);
        await printOwnCards(app);
        await playGameModes(app);
        await waitForQueue(app);
        await printer.connectPrinter(BLUETOOTH_PRINTER);
        await speakPhrase(app, 'zombie');
        await waitForQueue(app);
        await images.downloadTokenArt();
    });

    it('prints all of its jobs', () => {
        expect(app.managers.printQueue.store.getState().doneJobs).toHaveLength(12);
    });

    it('contacts only the hosts of Scryfall', () => {
        const hosts = new Set(app.network.requests.map(({ url }) => new URL(url).host));

        expect([...hosts]).toEqual(['api.scryfall.com', 'data.scryfall.io', 'cards.scryfall.io']);
    });

    it('requests only the card data and the image addresses in it, unchanged', () => {
        const imageUrls = new Set(JSON.stringify(SAMPLE_RECORDS).match(/https:[^"]+/g));
        const isPublished = (url) => CARD_DATA_URL_PATTERN.test(url) || imageUrls.has(url);

        expect(app.network.requests.filter(({ url }) => !isPublished(url))).toEqual([]);
    });

    it('sends nothing but the name and version of the app with an address', () => {
        const headers = { Accept: '*/*', 'User-Agent': `Spellslip/${version}` };
        const { requests } = app.network;

        expect(requests).toEqual(requests.map(({ url }) => ({ url, method: 'GET', headers, body: undefined })));
    });

    it('connects only to the printers that the player paired', () => {
        const addresses = new Set(createLink.mock.calls.map(([{ address }]) => address));

        expect([...addresses]).toEqual([WIFI_PRINTER.address, BLUETOOTH_PRINTER.address]);
    });
});
