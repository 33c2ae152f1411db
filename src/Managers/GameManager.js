import { parse } from 'valibot';
import { createStore } from 'zustand/vanilla';

import { createSeatFeedback, EMPTY_SEAT_FEEDBACK } from './Game/createSeatFeedback';
import { openGameLog } from 'Data/User/gameLog';
import { gameEventSchema } from 'Domain/Game/events';
import { gameSetupSchema, getMaxPlayerCount, PLAYER_COUNTS } from 'Domain/Game/game';
import { createHistory, reduceHistory } from 'Domain/Game/history';
import { requiresNewGame } from 'Domain/Modes/modeState';
import { i18n } from 'Utils/i18n';
import { createId, pickIndex } from 'Utils/random';

const DEFAULT_PLAYER_COUNT = 4;

/** Holds the current game and its undo history, and appends every change to the game log. */
export function createGameManager({ adapters, userStorage, settings, notices, navigation }) {
    const { clock, random } = adapters;
    const gameLog = openGameLog(adapters, userStorage);
    const store = createStore(() => ({ game: null, history: null, ...EMPTY_SEAT_FEEDBACK }));
    const seatFeedback = createSeatFeedback(store, clock);

    function setHistory(history) {
        store.setState({ history, game: history.game });
    }

    function resetGame(options) {
        const setup = parse(gameSetupSchema, { ...options, id: createId(adapters), startedAt: clock.getTime() });
        gameLog.resetLog(setup);
        store.setState(EMPTY_SEAT_FEEDBACK);
        setHistory(createHistory(setup));
    }

    async function loadState() {
        const log = await gameLog.loadLog();
        if (log) setHistory(log.actions.reduce(reduceHistory, createHistory(log.setup)));
        else resetGame({ playerCount: DEFAULT_PLAYER_COUNT, startingLife: settings.store.getState().startingLife });
    }

    /** `event` is the one that `action` applies, undoes or redoes. Returns whether the history changed. */
    function commitAction(action, event) {
        const previousHistory = store.getState().history;
        const history = reduceHistory(previousHistory, action);
        if (history === previousHistory) return false;

        gameLog.appendAction(action);
        setHistory(history);
        seatFeedback.showAction(action.type, event, previousHistory.game);
        return true;
    }

    /** Returns whether the game changed. Throws a ValiError for an unknown `kind` or an invalid `payload`. */
    function dispatchEvent({ kind, payload }) {
        const event = parse(gameEventSchema, { kind, payload, time: clock.getTime() });
        return commitAction({ type: 'apply', event }, event);
    }

    /** Returns false when there is no event to undo. */
    function undoEvent() {
        return commitAction({ type: 'undo' }, store.getState().history.undoStack?.event);
    }

    /** Returns false when there is no event to redo. */
    function redoEvent() {
        return commitAction({ type: 'redo' }, store.getState().history.redoStack?.event);
    }

    /** Returns whether this device can seat `playerCount`. A refusal is shown and spoken. */
    function checkPlayerCount(playerCount) {
        const isValidCount = PLAYER_COUNTS.includes(playerCount);
        if (isValidCount && playerCount <= getMaxPlayerCount(navigation.store.getState().isTablet)) return true;
        const message = isValidCount ? i18n.t('game.tabletRequired') : i18n.t('game.playerCountOutOfRange');
        notices.showNotice({ message, tone: 'warning', isSpoken: true });
        return false;
    }

    /** Returns whether `playerCount` was accepted. */
    function setPlayerCount(playerCount) {
        if (!checkPlayerCount(playerCount)) return false;
        const { game } = store.getState();
        if (requiresNewGame(game, playerCount)) {
            navigation.openOverlay('NewGame', { initialSetup: { playerCount } });
            return false;
        }
        dispatchEvent({ kind: 'setPlayerCount', payload: { playerCount } });
        notices.speakFeedback(i18n.t('game.playerCount', { playerCount }));
        return true;
    }

    function speakFirstPlayer(seatIndex) {
        notices.speakFeedback(i18n.t('game.firstPlayerAnnouncement', { seatNumber: seatIndex + 1 }));
    }

    /** Highlights and announces a random seat, and returns its index. */
    function pickFirstPlayer() {
        const seatIndex = pickIndex(store.getState().game.playerCount, random);
        dispatchEvent({ kind: 'setFirstPlayer', payload: { seatIndex } });
        speakFirstPlayer(seatIndex);
        return seatIndex;
    }

    /**
     * Replaces the game and its history. Returns whether `playerCount` was accepted.
     *
     * @param {object} options The fields of `gameSetupSchema` without `id` and `startedAt`.
     * @param {number} [options.firstPlayerIndex] A random seat by default.
     */
    function startGame(options) {
        if (!checkPlayerCount(options.playerCount)) return false;
        const seatIndex = options.firstPlayerIndex ?? pickIndex(options.playerCount, random);
        resetGame({ ...options, firstPlayerIndex: seatIndex });
        gameLog.flushData();
        seatFeedback.showCaption(seatIndex, 'apply', { kind: 'setFirstPlayer', payload: { seatIndex } });
        speakFirstPlayer(seatIndex);
        return true;
    }

    return { store, loadState, dispatchEvent, undoEvent, redoEvent, setPlayerCount, pickFirstPlayer, startGame };
}
