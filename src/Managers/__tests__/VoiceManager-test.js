import { createTestApp } from 'test/createTestApp';
import { createAppWithCardData, restartApp, saveCustomToken } from 'test/tokenFixtures';

const submitText = (app, text) => app.managers.voice.submitText(text);
const getToast = (app) => app.managers.voice.store.getState().toast;
const getJobs = (app) => app.managers.printQueue.store.getState().jobs;
const getJobTitles = (app) => getJobs(app).map(({ title }) => title);
const getGame = (app) => app.managers.game.store.getState().game;

/** Without a printer, every job stays in the queue. */
async function createAppWithoutPrinter() {
    const app = await createAppWithCardData();
    await app.managers.printer.forgetPrinter();
    return app;
}

/** Closes the next overlay with the result of `getResult(props)`. */
function answerNextOverlay({ managers: { navigation } }, getResult) {
    const unsubscribe = navigation.store.subscribe(({ overlays: [overlay] }) => {
        unsubscribe();
        navigation.closeOverlay(overlay.key, getResult(overlay.props));
    });
}

function correctLastPrint(app, getResult) {
    answerNextOverlay(app, getResult);
    return getToast(app).actions[0].onPress();
}

const findHastyGoblin = ({ candidates }) => candidates.find(({ faces }) => faces[0].keywords.includes('Haste'));

describe('card requests', () => {
    let app;
    beforeEach(async () => {
        app = await createAppWithoutPrinter();
    });

    it('enqueues one job per copy', async () => {
        await submitText(app, 'three treasures');

        expect(getJobTitles(app)).toEqual(['Treasure', 'Treasure', 'Treasure']);
    });

    it('shows the parsed request with the artwork that was dealt', async () => {
        await submitText(app, 'three treasures');

        expect(getToast(app)).toMatchObject({
            transcript: 'three treasures',
            title: '3 × Treasure',
            thumbnail: getJobs(app)[0].thumbnail
        });
    });

    it('enqueues ten copies without a question', async () => {
        await submitText(app, 'ten treasures');

        expect(getJobs(app)).toHaveLength(10);
    });

    it.each([
        [true, 11],
        [false, 0]
    ])('on the answer %s to eleven copies, enqueues %d', async (isConfirmed, expectedJobCount) => {
        answerNextOverlay(app, () => isConfirmed);

        await submitText(app, 'eleven treasures');

        expect(getJobs(app)).toHaveLength(expectedJobCount);
    });

    it('enqueues one of each token that a card makes', async () => {
        await submitText(app, 'tokens for market day');

        expect(getJobTitles(app).sort()).toEqual(['Clue', 'Food', 'Treasure']);
    });

    it('matches a custom token that was saved after an earlier request', async () => {
        await submitText(app, 'clue');
        await saveCustomToken(app, { name: 'Biscuit' });

        await submitText(app, 'two biscuits');

        expect(getJobTitles(app)).toEqual(['Clue', 'Biscuit', 'Biscuit']);
    });

    it('enqueues nothing when the picker of a doubtful match is dismissed', async () => {
        answerNextOverlay(app, () => undefined);

        await submitText(app, 'interpretive dancer');

        expect(getJobs(app)).toEqual([]);
    });

    it('enqueues the card that is picked for a doubtful match', async () => {
        answerNextOverlay(app, ({ candidates }) => candidates[0]);

        await submitText(app, 'interpretive dancer');

        expect(getJobTitles(app)).toEqual(['Interpretive Dancer']);
    });

    it('replaces the unprinted jobs of a corrected request', async () => {
        await submitText(app, 'goblin with haste');
        await submitText(app, 'two goblins');

        await correctLastPrint(app, findHastyGoblin);

        const [hastyGoblinId, ...correctedIds] = getJobs(app).map(({ content }) => content.cardId);
        expect(correctedIds).toEqual([hastyGoblinId, hastyGoblinId]);
    });

    it('removes only the jobs of a request that is cancelled in the picker', async () => {
        await submitText(app, 'clue');
        await submitText(app, 'two goblins');

        await correctLastPrint(app, () => null);

        expect(getJobTitles(app)).toEqual(['Clue']);
    });

    it('pauses the queue only while the picker is open', async () => {
        const { store } = app.managers.printQueue;
        const pausedStates = [];
        await submitText(app, 'two goblins');

        await correctLastPrint(app, () => {
            pausedStates.push(store.getState().isPaused);
        });

        expect([...pausedStates, store.getState().isPaused]).toEqual([true, false]);
    });

    it('keeps the token that was picked for a name across a restart', async () => {
        await submitText(app, 'goblin');
        await correctLastPrint(app, findHastyGoblin);
        const restartedApp = await restartApp(app);

        await submitText(restartedApp, 'goblin');

        expect(getToast(restartedApp).face.keywords).toEqual(['Haste']);
    });

    it('repeats the last request on "again"', async () => {
        await submitText(app, 'two clues');

        await submitText(app, 'again');

        expect(getJobTitles(app)).toEqual(['Clue', 'Clue', 'Clue', 'Clue']);
    });

    it('enqueues a creature of the mana value that follows "momir"', async () => {
        await submitText(app, 'momir sixteen');

        expect(getJobTitles(app)).toEqual(['The Last Eruption']);
    });

    it.each([
        ['xyzzy plugh', 'Not found'],
        ['momir 14', 'No creature at that cost'],
        ['tokens for sol ring', 'No tokens'],
        ['101 treasures', 'Can’t print that many'],
        ['roll a d7', 'No such die'],
        ['nine players', 'Can’t seat that many'],
        ['again', 'Nothing to repeat'],
        ['undo', 'Nothing to undo'],
        ['redo', 'Nothing to redo']
    ])('shows and speaks the refusal of "%s"', async (text, expectedTitle) => {
        await submitText(app, text);

        expect(getToast(app).title).toBe(expectedTitle);
        expect(app.adapters.speechSynthesizer.spokenTexts).toEqual([expectedTitle]);
    });
});

describe('without card data', () => {
    let app;
    beforeEach(async () => {
        app = await createTestApp();
    });

    it.each(['treasure', 'three plants', 'momir 3'])(
        'answers "%s" with an action that downloads the data',
        async (text) => {
            await submitText(app, text);

            await getToast(app).actions[0].onPress();

            expect(app.managers.catalog.store.getState().status).toBe('ready');
        }
    );

    it('says that the download is running when a card is requested during it', async () => {
        app.managers.catalog.store.setState({ update: { phase: 'connecting' } });

        await submitText(app, 'treasure');

        expect(getToast(app).title).toBe('Cards are on their way');
    });

    it('changes the player count', async () => {
        await submitText(app, 'six players');

        expect(getGame(app).playerCount).toBe(6);
    });

    it('undoes the last game event', async () => {
        await submitText(app, 'six players');

        await submitText(app, 'undo');

        expect(getGame(app).playerCount).toBe(4);
    });

    it('repeats a roll on "again"', async () => {
        await submitText(app, 'roll a d12');

        await submitText(app, 'again');

        expect(app.managers.dice.store.getState().recentResults).toMatchObject([{ sideCount: 12 }, { sideCount: 12 }]);
    });

    it('asks before it starts a new game', async () => {
        await submitText(app, 'new game');

        expect(app.managers.navigation.store.getState().overlays).toMatchObject([{ name: 'NewGame' }]);
    });

    it.each([
        ['calling mister vig', 'MomirPayphone'],
        ['token index', 'TokenIndex'],
        ['treachery', 'Treachery'],
        ['settings', 'Settings']
    ])('opens the page of "%s"', async (text, pageName) => {
        const router = { openPage: jest.fn() };
        app.managers.navigation.attachRouter(router);

        await submitText(app, text);

        expect(router.openPage).toHaveBeenCalledWith(pageName, undefined);
    });
});
