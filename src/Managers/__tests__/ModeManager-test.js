import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createModeFixture } from 'test/createModeFixture';
import { createTestApp } from 'test/createTestApp';

const listOverlayNames = ({ navigation }) => navigation.store.getState().overlays.map(({ name }) => name);

describe.each([
    ['archenemy', 'drawScheme'],
    ['planechase', 'changePlane']
])('%s', (mode, actionName) => {
    async function revealCard() {
        const fixture = await createModeFixture({ mode });
        const initialState = fixture.getModeState();
        fixture.modes[actionName]();
        return { ...fixture, initialState, revealedState: fixture.getModeState() };
    }

    it('speaks the name of the revealed card', async () => {
        const { adapters, initialState } = await revealCard();

        expect(adapters.speechSynthesizer.spokenTexts.at(-1)).toBe(initialState.deck[0].name);
    });

    it('returns the card to the top of the deck on undo', async () => {
        const { game, getModeState, initialState } = await revealCard();

        game.undoEvent();

        expect(getModeState()).toEqual(initialState);
    });

    it('reveals the same card on redo', async () => {
        const { game, getModeState, revealedState } = await revealCard();

        game.undoEvent();
        game.redoEvent();

        expect(getModeState()).toEqual(revealedState);
    });

    it('reveals the same card after an undo and a restart', async () => {
        const { game, restartApp, revealedState } = await revealCard();
        game.undoEvent();
        const { modes, getModeState } = await restartApp();

        modes[actionName]();

        expect(getModeState()).toEqual(revealedState);
    });

    it('finds the dealt cards after a card data update', async () => {
        const { catalog, network, getModeState } = await createModeFixture({ mode });
        const { deck } = getModeState();
        network.publishBulkFile(createBulkFile([...SAMPLE_RECORDS].reverse()));

        await catalog.updateCardData();

        const cards = await Promise.all(deck.map(({ cardId }) => catalog.loadCard(cardId)));
        expect(cards).toMatchObject(deck.map(({ name }) => ({ name })));
    });

    it('keeps the current game and shows the cause when there is no card data', async () => {
        const { game, modes, notices } = (await createTestApp()).managers;

        await modes.startGame({ mode, playerCount: 4, startingLife: 40, archenemyIndex: 0 });

        expect(game.store.getState().game.mode).toBe('standard');
        expect(notices.store.getState().notice.message).toContain('card data');
    });
});

it('restores the planar die’s result and cost after a restart', async () => {
    const { modes, getModeState, restartApp } = await createModeFixture({ mode: 'planechase' });
    modes.rollPlanarDie();

    expect((await restartApp()).getModeState()).toEqual({ ...getModeState(), rollCount: 1 });
});

it('repeats the result of an undone roll', async () => {
    const { adapters, game, modes, getModeState } = await createModeFixture({ mode: 'planechase' });
    game.dispatchEvent({ kind: 'rollPlanarDie', payload: { dieFace: 'chaos' } });
    game.undoEvent();
    // A new roll would show the planeswalk face.
    jest.spyOn(adapters, 'random').mockReturnValue(0);

    modes.rollPlanarDie();

    expect(getModeState().dieFace).toBe('chaos');
});

it('restores Treachery’s identities after a restart', async () => {
    const { modes, getModeState, restartApp } = await createModeFixture({ mode: 'treachery' });
    modes.deliverIdentity(0);
    modes.unveilIdentity(getModeState().identities.findIndex(({ role }) => role === 'traitor'));

    expect((await restartApp()).getModeState()).toEqual(getModeState());
});

it.each([
    ['Draw a scheme', 'drawScheme', 'archenemy'],
    ['planes walk', 'changePlane', 'planechase'],
    ['roll the planar die', 'rollPlanarDie', 'planechase']
])('turns the spoken "%s" into the event %s', async (text, expectedKind, mode) => {
    const { game, voice } = await createModeFixture({ mode });

    await voice.submitText(text);

    expect(game.store.getState().history.undoStack.event.kind).toBe(expectedKind);
});

it('opens the Planechase page for a spoken "planeswalk" in a standard game', async () => {
    const { navigation, voice } = await createModeFixture();
    const router = { openPage: jest.fn() };
    navigation.attachRouter(router);

    await voice.submitText('planeswalk');

    expect(router.openPage).toHaveBeenCalledWith('Planechase', undefined);
});

it('ignores the event of another mode', async () => {
    const { game } = await createModeFixture({ mode: 'treachery' });

    expect(game.dispatchEvent({ kind: 'changePlane', payload: { name: 'Spires of Aurel' } })).toBe(false);
});

it('rejects a setup whose state does not match its mode', async () => {
    const { game } = await createModeFixture();

    expect(() => game.startGame({ mode: 'planechase', playerCount: 4, startingLife: 40 })).toThrow('modeState');
});

it.each([
    ['invalidate Treachery’s roles', 'treachery', 6],
    ['remove the archenemy', 'archenemy', 4]
])('opens the new-game overlay for a player count that would %s', async (_, mode, playerCount) => {
    const fixture = await createModeFixture({ mode });

    fixture.game.setPlayerCount(playerCount);

    expect(fixture.getGame().playerCount).toBe(5);
    expect(listOverlayNames(fixture)).toEqual(['NewGame']);
});

it('adds a player to the team against the archenemy at 20 life', async () => {
    const { game, getGame } = await createModeFixture({ mode: 'archenemy' });

    game.setPlayerCount(6);

    expect(getGame().seats.map(({ life }) => life)).toEqual([20, 20, 20, 20, 40, 20]);
});

it('removes the unprinted identities of the previous game', async () => {
    const { modes, printQueue, getJobs } = await createModeFixture({ mode: 'treachery' });
    printQueue.pauseQueue();
    modes.printIdentity(0);

    await modes.startGame({ mode: 'treachery', playerCount: 5, startingLife: 40 });

    expect(getJobs()).toEqual([]);
});
