import { IMAGE_URL } from './writeOperations';
import { openDealStatesDocument } from 'Data/User/artworks';
import { openTokenPicksDocument } from 'Data/User/tokenPicks';
import { loadToken } from 'test/tokenFixtures';

/** Resolves the content of every store of a test app, with the bytes of each file that the store refers to. */
export async function readStores(app) {
    const { adapters, managers } = app;
    const getState = (managerName) => managers[managerName].store.getState();
    const readFile = (path) => path && adapters.files.readBase64(path).catch(() => 'missing file');
    const readJob = async ({ id, content }) => ({ id, content, photo: await readFile(content?.path) });
    const readToken = async (token) => ({ ...token, photos: await Promise.all(token.photoPaths.map(readFile)) });

    return {
        game: getState('game').history,
        settings: getState('settings'),
        printer: getState('printer').printer,
        jobs: await Promise.all(getState('printQueue').jobs.map(readJob)),
        doneJobs: await Promise.all(getState('printQueue').doneJobs.map(readJob)),
        artworkPreferences: getState('artworks'),
        dealStates: await openDealStatesDocument(managers.userStorage).loadData(),
        customTokens: await Promise.all(getState('customTokens').tokens.map(readToken)),
        tokenPicks: await openTokenPicksDocument(managers.userStorage).loadData(),
        chaosDraft: getState('chaosDraft').draft,
        seatArt: getState('seatArt').artBySeat,
        onboarding: getState('onboarding'),
        image: await readFile(managers.images.getCachedPath(IMAGE_URL)),
        catalog: { dataVersion: getState('catalog').dataVersion, card: await loadToken(app, 'Treasure') }
    };
}
