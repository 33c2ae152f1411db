import { createTranscript } from './createTranscript';

/** The limit of `contextualStrings` on iOS. */
const MAX_PHRASE_HINT_COUNT = 100;

/** Bounds the loop when a recognizer ends every task at once. */
const MAX_TASKS_PER_SESSION = 20;

/** Recording continues this long after `stopRecognition`, because players release during the last syllable. */
const STOP_DELAY_MS = 300;

const FINAL_RESULT_TIMEOUT_MS = 1500;

/**
 * Wraps modules/on-device-speech. A session lasts from `recognizeSpeech` until it is stopped or cancelled. It spans
 * several native tasks when the recognizer ends one on silence, as Android does.
 *
 * @param {import('Utils/time').Clock} clock
 */
export function createSpeechRecognizer({ nativeModule, eventEmitter }, clock) {
    let session = null;
    let lastTaskId = 0;
    let cachedAvailability = null;

    function startTask() {
        session.taskId = ++lastTaskId;
        session.taskCount++;
        nativeModule.startTask(session.taskId, session.phraseHints);
    }

    function closeSession() {
        const closedSession = session;
        session = null;
        clock.clearTimeout(closedSession.timerId);
        if (closedSession.taskId !== null) nativeModule.cancelTask();
        return closedSession;
    }

    function resolveSession() {
        const { resolve, transcript } = closeSession();
        resolve(transcript.getHypotheses());
    }

    function rejectSession({ code, message }) {
        cachedAvailability = null;
        closeSession().reject(Object.assign(new Error(message), { code }));
    }

    function handleResult({ taskId, hypotheses, isSegmentComplete }) {
        if (taskId !== session?.taskId) return;
        session.transcript.addResult(hypotheses, isSegmentComplete);
        const [bestHypothesis] = session.transcript.getHypotheses();
        if (bestHypothesis) session.onPartialResult(bestHypothesis);
    }

    /** A first task that fails is retried, because the system service can be busy or can have disconnected. */
    function canRestartTask(error) {
        if (session.isStopping) return false;
        return error ? error.code === 'failed' && session.taskCount === 1 : session.taskCount < MAX_TASKS_PER_SESSION;
    }

    function handleTaskEnd({ taskId, error }) {
        if (taskId !== session?.taskId) return;
        session.taskId = null;
        session.transcript.completeSegment();

        if (canRestartTask(error)) startTask();
        else if (error && session.transcript.getHypotheses().length === 0) rejectSession(error);
        else if (session.isStopping) resolveSession();
    }

    function finishTask() {
        session.timerId = clock.setTimeout(resolveSession, FINAL_RESULT_TIMEOUT_MS);
        nativeModule.finishTask();
    }

    function stopRecognition() {
        if (!session || session.isStopping) return;
        session.isStopping = true;
        if (session.taskId === null) resolveSession();
        else session.timerId = clock.setTimeout(finishTask, STOP_DELAY_MS);
    }

    function cancelRecognition() {
        if (session) closeSession().resolve([]);
    }

    /**
     * Resolves with the hypotheses, best first, or with [] after silence or cancellation. Rejects with `error.code`
     * 'unavailable', 'modelMissing', 'dictationDisabled', 'permissionDenied', 'audio' or 'failed'.
     */
    function recognizeSpeech({ phraseHints, onPartialResult }) {
        cancelRecognition();
        return new Promise((resolve, reject) => {
            session = {
                resolve,
                reject,
                onPartialResult,
                phraseHints: phraseHints.slice(0, MAX_PHRASE_HINT_COUNT),
                transcript: createTranscript(),
                taskId: null,
                taskCount: 0,
                isStopping: false
            };
            startTask();
        });
    }

    /** 'available' is cached until a session fails, because the native query would delay every recording. */
    async function getAvailability() {
        if (cachedAvailability !== 'available') cachedAvailability = await nativeModule.getAvailability();
        return cachedAvailability;
    }

    eventEmitter.addListener('speechResult', handleResult);
    eventEmitter.addListener('speechTaskEnd', handleTaskEnd);

    return {
        getAvailability,
        /** Can resolve while Android is still downloading, so call `getAvailability` afterwards. */
        downloadLanguageModel: () => nativeModule.downloadLanguageModel(),
        recognizeSpeech,
        stopRecognition,
        cancelRecognition
    };
}
