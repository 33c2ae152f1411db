const LIFE_DELTA_DURATION_MS = 2200;
const CAPTION_DURATION_MS = 2600;
const FIRST_PLAYER_DURATION_MS = 6000;

/**
 * Both fields are keyed by seat index. A life delta is the sum of the seat's recent life changes.
 * A caption is `{ event, actionType }`, where `actionType` is the type of a HistoryAction.
 */
export const EMPTY_SEAT_FEEDBACK = { lifeDeltas: {}, captions: {} };

/** Maintains the short-lived `lifeDeltas` and `captions` of the game manager's `store`. */
export function createSeatFeedback(store, clock) {
    const timerIds = new Map();

    function setEntry(field, seatIndex, value) {
        store.setState((state) => ({ [field]: { ...state[field], [seatIndex]: value } }));
    }

    function showEntry(field, seatIndex, value, durationMs) {
        const timerKey = `${field}-${seatIndex}`;
        const removeEntry = () => setEntry(field, seatIndex, undefined);
        clock.clearTimeout(timerIds.get(timerKey));
        timerIds.set(timerKey, clock.setTimeout(removeEntry, durationMs));
        setEntry(field, seatIndex, value);
    }

    function addLifeDelta(seatIndex, amount) {
        const lifeDelta = (store.getState().lifeDeltas[seatIndex] ?? 0) + amount;
        showEntry('lifeDeltas', seatIndex, lifeDelta, LIFE_DELTA_DURATION_MS);
    }

    function showCaption(seatIndex, actionType, event) {
        const isFirstPlayerPick = event.kind === 'setFirstPlayer';
        // Only one seat may be highlighted as the first player.
        if (isFirstPlayerPick) store.setState({ captions: {} });
        const durationMs = isFirstPlayerPick ? FIRST_PLAYER_DURATION_MS : CAPTION_DURATION_MS;
        showEntry('captions', seatIndex, { event, actionType }, durationMs);
    }

    function showAppliedEvent(event, previousGame) {
        const { seatIndex } = event.payload;
        const lifeChange = store.getState().game.seats[seatIndex].life - previousGame.seats[seatIndex].life;
        if (lifeChange !== 0) addLifeDelta(seatIndex, lifeChange);
        if (event.kind === 'changeLife') setEntry('captions', seatIndex, undefined);
        else showCaption(seatIndex, 'apply', event);
    }

    /** An undone or redone event is named on its seat, or on every seat when it has none. */
    function showDialStep(actionType, event) {
        const { seatIndex } = event.payload;
        const seatIndexes = seatIndex === undefined ? store.getState().game.seats.keys() : [seatIndex];
        for (const index of seatIndexes) {
            setEntry('lifeDeltas', index, undefined);
            showCaption(index, actionType, event);
        }
    }

    /** `previousGame` is the state before the action, which the store already holds the result of. */
    function showAction(actionType, event, previousGame) {
        if (actionType !== 'apply') showDialStep(actionType, event);
        else if (event.payload.seatIndex !== undefined) showAppliedEvent(event, previousGame);
    }

    return { showAction, showCaption };
}
