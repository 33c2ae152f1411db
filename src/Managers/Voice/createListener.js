/** A press that is cancelled before this time is a tap, which must not ask for permission or report a problem. */
const HOLD_CONFIRMATION_MS = 350;

export const IDLE_LISTENER_STATE = { isListening: false, isRecognizing: false, partialText: '' };

function createSession(clock) {
    const session = { isHeld: true, isCancelled: false, partialText: '' };
    session.holdConfirmation = new Promise((resolve) => {
        session.confirmHold = resolve;
        clock.setTimeout(() => resolve(true), HOLD_CONFIRMATION_MS);
    });
    return session;
}

/**
 * Runs one recognition session per press of the microphone. `isListening` lasts until the release, and
 * `isRecognizing` until the result. `onProblem` receives a recognizer error code.
 */
export function createListener({ adapters, store, getPhraseHints, onHypotheses, onProblem, onPermissionGranted }) {
    const { clock, permissions, speechRecognizer } = adapters;
    let currentSession = null;

    function endSession(session) {
        if (currentSession !== session) return;
        currentSession = null;
        store.setState(IDLE_LISTENER_STATE);
    }

    /** Resolves whether `session` can listen. The system's prompt usually ends the press, and so the session. */
    async function obtainPermission(session) {
        if ((await permissions.checkPermission('microphone')) === 'granted') return true;
        if (!(await session.holdConfirmation)) return false;
        const status = await permissions.requestPermission('microphone');
        if (status !== 'granted') onProblem(status === 'unavailable' ? 'unavailable' : 'permissionDenied');
        else if (!session.isHeld) onPermissionGranted();
        return status === 'granted' && session.isHeld;
    }

    /** Resolves with null for an interrupted silence, because the next session would record its spoken refusal. */
    async function recognizeHypotheses(session) {
        const hypotheses = await speechRecognizer.recognizeSpeech({
            phraseHints: getPhraseHints(),
            onPartialResult(partialText) {
                session.partialText = partialText;
                if (currentSession === session) store.setState({ partialText });
            }
        });
        // The next press interrupts a session that is still finishing, whose words must not be lost.
        const isInterrupted = currentSession !== session && hypotheses.length === 0;
        if (!isInterrupted) return hypotheses;
        return session.partialText === '' ? null : [session.partialText];
    }

    /** Resolves with the hypotheses, or null when the session has nothing to interpret. */
    async function runSession(session) {
        try {
            if (!(await obtainPermission(session))) return null;
            const hypotheses = session.isHeld ? await recognizeHypotheses(session) : [];
            return session.isCancelled ? null : hypotheses;
        } catch (error) {
            if (await session.holdConfirmation) onProblem(error.code);
            return null;
        } finally {
            endSession(session);
        }
    }

    /** Resolves once the utterance has been carried out. */
    async function startListening() {
        if (store.getState().isListening) return;
        currentSession = createSession(clock);
        store.setState({ isListening: true, isRecognizing: true, partialText: '' });
        const hypotheses = await runSession(currentSession);
        if (hypotheses) await onHypotheses(hypotheses);
    }

    function stopListening() {
        if (!store.getState().isListening) return;
        currentSession.isHeld = false;
        currentSession.confirmHold(true);
        store.setState({ isListening: false });
        speechRecognizer.stopRecognition();
    }

    function cancelListening() {
        if (!store.getState().isListening) return;
        currentSession.isHeld = false;
        currentSession.isCancelled = true;
        currentSession.confirmHold(false);
        endSession(currentSession);
        speechRecognizer.cancelRecognition();
    }

    return { startListening, stopListening, cancelListening };
}
