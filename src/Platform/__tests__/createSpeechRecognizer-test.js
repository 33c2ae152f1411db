import { createSpeechRecognizer } from '../createSpeechRecognizer';
import { systemClock } from '../systemClock';
import { createFakeOnDeviceSpeech } from 'test/fakes/createFakeOnDeviceSpeech';

function createRecognizer() {
    const library = createFakeOnDeviceSpeech();
    return { ...library, recognizer: createSpeechRecognizer(library, systemClock) };
}

function startSession({ phraseHints = [], context = createRecognizer() } = {}) {
    const partialTexts = [];
    const onPartialResult = (text) => partialTexts.push(text);
    return { ...context, partialTexts, result: context.recognizer.recognizeSpeech({ phraseHints, onPartialResult }) };
}

function completeTask(task, hypotheses) {
    task.emitResult(hypotheses, { isSegmentComplete: true });
    task.emitEnd();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('while recording', () => {
    it('passes at most 100 phrase hints', () => {
        const phraseHints = Array.from({ length: 150 }, (_, index) => `hint ${index}`);

        expect(startSession({ phraseHints }).tasks[0].phraseHints).toEqual(phraseHints.slice(0, 100));
    });

    it('reports the best hypothesis of each non-empty partial result', () => {
        const { tasks, partialTexts } = startSession();

        tasks[0].emitResult(['']);
        tasks[0].emitResult(['soul', 'sole']);
        tasks[0].emitResult(['soul ring']);

        expect(partialTexts).toEqual(['soul', 'soul ring']);
    });

    it('continues the utterance in a new task after the recognizer stops on silence', async () => {
        const { recognizer, tasks, result } = startSession();

        completeTask(tasks[0], ['five']);
        recognizer.stopRecognition();
        completeTask(tasks[1], ['treasures']);

        await expect(result).resolves.toEqual(['five treasures']);
    });

    it('starts at most 20 tasks', () => {
        const { tasks } = startSession();

        for (let count = 0; count < 50; count++) tasks.at(-1).emitEnd();

        expect(tasks).toHaveLength(20);
    });
});

describe('stopRecognition', () => {
    it('resolves with every hypothesis of the final result', async () => {
        const { recognizer, tasks, result } = startSession();

        recognizer.stopRecognition();
        completeTask(tasks[0], ['treasure', 'pressure']);

        await expect(result).resolves.toEqual(['treasure', 'pressure']);
    });

    it('records for another 300 ms', () => {
        const { recognizer, tasks } = startSession();

        recognizer.stopRecognition();

        jest.advanceTimersByTime(299);
        expect(tasks[0].state).toBe('recording');
        jest.advanceTimersByTime(1);
        expect(tasks[0].state).toBe('finishing');
    });

    it('resolves with no hypotheses after silence', async () => {
        const { recognizer, tasks, result } = startSession();

        recognizer.stopRecognition();
        tasks[0].emitEnd();

        await expect(result).resolves.toEqual([]);
    });

    it('resolves with the last partial result when the final result times out', async () => {
        const { recognizer, tasks, result } = startSession();
        tasks[0].emitResult(['goblin']);

        recognizer.stopRecognition();
        jest.runAllTimers();

        await expect(result).resolves.toEqual(['goblin']);
        expect(tasks[0].state).toBe('cancelled');
    });
});

describe('cancellation', () => {
    it('releases the microphone and discards the transcript', async () => {
        const { recognizer, tasks, result } = startSession();
        tasks[0].emitResult(['goblin']);

        recognizer.cancelRecognition();

        expect(tasks[0].state).toBe('cancelled');
        await expect(result).resolves.toEqual([]);
    });

    it('ignores late events of a replaced session', () => {
        const { tasks, partialTexts } = startSession({ context: startSession() });

        completeTask(tasks[0], ['goblin']);

        expect(partialTexts).toEqual([]);
        expect(tasks[1].state).toBe('recording');
    });

    it('clears the stop timer of a replaced session', () => {
        const context = startSession();
        context.recognizer.stopRecognition();

        const { tasks } = startSession({ context });
        jest.runAllTimers();

        expect(tasks[1].state).toBe('recording');
    });
});

describe('errors', () => {
    const codes = ['unavailable', 'modelMissing', 'dictationDisabled', 'permissionDenied', 'audio'];

    it.each(codes)('rejects with code %s', async (code) => {
        const { tasks, result } = startSession();

        tasks[0].emitEnd(code);

        await expect(result).rejects.toMatchObject({ code });
    });

    it('rejects with code failed after one retry', async () => {
        const { tasks, result } = startSession();

        tasks[0].emitEnd('failed');
        tasks[1].emitEnd('failed');

        await expect(result).rejects.toMatchObject({ code: 'failed' });
    });

    it('keeps the words that were recognized before an error', async () => {
        const { recognizer, tasks, result } = startSession();
        tasks[0].emitResult(['goblin']);
        tasks[0].emitEnd('audio');

        recognizer.stopRecognition();

        await expect(result).resolves.toEqual(['goblin']);
    });
});

describe('getAvailability', () => {
    it('changes after the language model is downloaded', async () => {
        const { recognizer, device } = createRecognizer();
        device.availability = 'modelMissing';
        await expect(recognizer.getAvailability()).resolves.toBe('modelMissing');

        await recognizer.downloadLanguageModel();

        await expect(recognizer.getAvailability()).resolves.toBe('available');
    });

    it('queries the device again after a failed session', async () => {
        const { recognizer, device, tasks, result } = startSession();
        await recognizer.getAvailability();

        device.availability = 'dictationDisabled';
        tasks[0].emitEnd('dictationDisabled');

        await expect(result).rejects.toThrow();
        await expect(recognizer.getAvailability()).resolves.toBe('dictationDisabled');
    });
});
