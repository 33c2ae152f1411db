import { createStore } from 'zustand/vanilla';

import { getNextDeadline, INITIAL_POINTER_STATE, reducePointerEvent } from 'Domain/Gestures/reducePointerEvent';

const GLYPH_HELP_DURATION_MS = 5000;
const MAX_TIMER_LAG_MS = 50;
const INPUT_DRAIN_DELAY_MS = 32;

/** Runs the pointer state machine and performs the gestures that it recognizes. */
export function createBoardManager({ adapters, game, navigation, voice, onboarding }) {
    const { clock, haptics } = adapters;
    const store = createStore(() => ({ ...INITIAL_POINTER_STATE, glyphHelpSeatIndex: null }));
    let layout = null;
    let tickTimerId;
    let glyphHelpTimerId;

    function hideGlyphHelp() {
        clock.clearTimeout(glyphHelpTimerId);
        store.setState({ glyphHelpSeatIndex: null });
    }

    function showGlyphHelp({ seatIndex }) {
        clock.clearTimeout(glyphHelpTimerId);
        glyphHelpTimerId = clock.setTimeout(hideGlyphHelp, GLYPH_HELP_DURATION_MS);
        store.setState({ glyphHelpSeatIndex: seatIndex });
    }

    function openTypedCommand() {
        voice.cancelListening();
        voice.openTypedCommand();
    }

    const dispatchEvent = ({ event }) => game.dispatchEvent(event);
    const openSeatDetail = ({ seatIndex }) => navigation.openOverlay('SeatDetail', { seatIndex });

    /** By gesture type. `runAction` returns false when it changed nothing. */
    const gestureHandlers = {
        lifeTap: { haptic: 'tick', runAction: dispatchEvent },
        lifeHold: { haptic: 'impact', runAction: dispatchEvent },
        glyph: { haptic: 'success', runAction: dispatchEvent },
        unrecognizedGlyph: { haptic: 'warning', runAction: showGlyphHelp },
        damageDrag: { haptic: 'impact' },
        chipTap: { haptic: 'tick' },
        stripSlide: { haptic: 'tick' },
        stripCommit: { haptic: 'success', runAction: dispatchEvent },
        seatNumberTap: { haptic: 'tick', runAction: openSeatDetail },
        dialUndo: { haptic: 'impact', runAction: () => game.undoEvent() },
        dialRedo: { haptic: 'impact', runAction: () => game.redoEvent() },
        dialTap: { haptic: 'tick', runAction: () => navigation.openOverlay('GameHistory') },
        microphonePress: { haptic: 'impact', runAction: () => voice.startListening() },
        microphoneRelease: { runAction: () => voice.stopListening() },
        microphoneCancel: { runAction: () => voice.cancelListening() },
        microphoneTap: { runAction: openTypedCommand },
        twoFingerSwipe: { haptic: 'impact', runAction: () => navigation.openPage('Settings') },
        threeFingerSwipe: { haptic: 'impact', runAction: () => navigation.openOverlay('NewGame') },
        fourFingerHold: { haptic: 'impact', runAction: () => navigation.openPage('TokenIndex') }
    };

    /** Every recognized gesture, and every screen reader action that stands for one, passes through here. */
    function performGesture(gesture) {
        const { haptic, runAction } = gestureHandlers[gesture.type];
        if (runAction?.(gesture) === false) return;
        if (haptic) haptics.triggerHaptic(haptic);
        onboarding.recordGesture(gesture.type);
    }

    function processEvent(event) {
        const { glyphHelpSeatIndex } = store.getState();
        const context = { layout, game: game.store.getState().game, glyphHelpSeatIndex };
        const { gestures, ...pointerState } = reducePointerEvent(store.getState(), event, context);
        store.setState(pointerState);
        scheduleTick(getNextDeadline(pointerState));
        gestures.forEach(performGesture);
    }

    function scheduleTick(deadline) {
        clock.clearTimeout(tickTimerId);
        if (deadline === null) return;
        const sendTick = () => processEvent({ type: 'tick', time: clock.getTime() });

        // A late timer means that the JavaScript thread was blocked. A release may be queued behind the timer,
        // and must be processed first, or a tap would count as a hold.
        function handleTimeout() {
            if (clock.getTime() - deadline <= MAX_TIMER_LAG_MS) sendTick();
            else tickTimerId = clock.setTimeout(sendTick, INPUT_DRAIN_DELAY_MS);
        }

        tickTimerId = clock.setTimeout(handleTimeout, Math.max(0, deadline - clock.getTime()));
    }

    /**
     * @param {'down' | 'move' | 'up' | 'cancel'} type
     * @param {{ id: number, x: number, y: number }[]} touches The changed touches, in board coordinates.
     * @param {number} time When the UI thread received them, which a busy JavaScript thread does not delay.
     */
    function handleTouches(type, touches, time) {
        touches.forEach(({ id, x, y }) => processEvent({ type, pointerId: id, point: { x, y }, time }));
        if (type === 'down') hideGlyphHelp();
    }

    /** Ends every touch without committing it, and closes the strips and the glyph help. */
    function cancelInput() {
        const time = clock.getTime();
        store.getState().pointers.forEach(({ id }) => processEvent({ type: 'cancel', pointerId: id, time }));
        store.setState(INITIAL_POINTER_STATE);
        hideGlyphHelp();
    }

    /** Sets the result of `computeBoardLayout` that touches are hit-tested against. */
    function setLayout(boardLayout) {
        cancelInput();
        layout = boardLayout;
    }

    // One finger's dial step can remove a seat before the other touches of the same event are processed.
    game.store.subscribe((state, previousState) => {
        if (state.game?.playerCount !== previousState.game?.playerCount) cancelInput();
    });

    return { store, setLayout, handleTouches, performGesture, cancelInput };
}
