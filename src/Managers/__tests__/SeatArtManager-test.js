import { createTestApp } from 'test/createTestApp';

const ART = { source: 'https://cards.scryfall.io/art_crop/1.jpg', cardName: 'Ash Rat', artist: 'Sample Studio A' };

const getArtBySeat = ({ managers }) => managers.seatArt.store.getState().artBySeat;
const restartApp = ({ fileSystem, keyValueStorage }) => createTestApp({ fileSystem, keyValueStorage });

let app;

beforeEach(async () => {
    app = await createTestApp();
    await app.managers.seatArt.setSeatArt(2, ART);
});

it('restores the art after a restart', async () => {
    expect(getArtBySeat(await restartApp(app))).toEqual({ 2: ART });
});

it('stores the removal of one seat’s art', async () => {
    await app.managers.seatArt.setSeatArt(0, ART);

    await app.managers.seatArt.removeSeatArt(2);

    expect(getArtBySeat(await restartApp(app))).toEqual({ 0: ART });
});

it('keeps the art in a new game', () => {
    app.managers.game.startGame({ playerCount: 3, startingLife: 20, mode: 'standard' });

    expect(getArtBySeat(app)).toEqual({ 2: ART });
});
