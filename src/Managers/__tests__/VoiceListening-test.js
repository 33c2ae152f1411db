import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestApp } from 'test/createTestApp';

let adapters;
let managers;

const getVoiceState = () => managers.voice.store.getState();
const getPlayerCount = () => managers.game.store.getState().game.playerCount;
const pressToastAction = (label) =>
    getVoiceState()
        .toast.actions.find((action) => action.label === label)
        .onPress();

/** Resolves, once the recognizer listens, with the `completion` of the whole request. */
async function pressMicrophone(...hypotheses) {
    adapters.speechRecognizer.script.hypotheses = hypotheses;
    const completion = managers.voice.startListening();
    await flushPromises();
    return { completion };
}

async function speakPhrase(...hypotheses) {
    const { completion } = await pressMicrophone(...hypotheses);
    managers.voice.stopListening();
    await completion;
}

async function tapMicrophone(...hypotheses) {
    const { completion } = await pressMicrophone(...hypotheses);
    managers.voice.cancelListening();
    await completion;
}

beforeEach(async () => {
    ({ adapters, managers } = await createTestApp());
    adapters.permissions.setPermission('microphone', 'granted');
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});

afterEach(() => jest.useRealTimers());

describe('pressing the microphone', () => {
    it('shows the partial text', async () => {
        await pressMicrophone('six play');

        expect(getVoiceState()).toMatchObject({ isListening: true, partialText: 'six play' });
    });

    it('stops speech output', async () => {
        await pressMicrophone();

        expect(adapters.speechSynthesizer.stopCount).toBe(1);
    });

    it('starts to connect to the printer', async () => {
        const prepareConnection = jest.spyOn(managers.printer, 'prepareConnection');

        await pressMicrophone();

        expect(prepareConnection).toHaveBeenCalled();
    });

    it('biases the recognizer toward command words and token names', async () => {
        jest.useRealTimers();
        await managers.catalog.updateCardData();
        const recognizeSpeech = jest.spyOn(adapters.speechRecognizer, 'recognizeSpeech');

        await pressMicrophone();

        expect(recognizeSpeech.mock.calls[0][0].phraseHints).toEqual(expect.arrayContaining(['Momir', 'Treasure']));
    });
});

describe('ending a press', () => {
    it('carries out the utterance on release', async () => {
        await speakPhrase('six players');

        expect(getPlayerCount()).toBe(6);
    });

    it('discards the utterance on cancellation', async () => {
        await tapMicrophone('six players');

        expect(getPlayerCount()).toBe(4);
    });

    it('explains silence', async () => {
        await speakPhrase();

        expect(getVoiceState().toast.title).toBe('Didn’t catch that');
    });

    it('keeps an utterance whose final result is interrupted by the next press', async () => {
        jest.spyOn(adapters.speechRecognizer, 'stopRecognition').mockImplementation(() => {});
        const { completion } = await pressMicrophone('six players');
        managers.voice.stopListening();

        await pressMicrophone('flip');
        await completion;

        expect(getPlayerCount()).toBe(6);
    });

    it('does not speak about a silence that the next press interrupts', async () => {
        jest.spyOn(adapters.speechRecognizer, 'stopRecognition').mockImplementation(() => {});
        const { completion } = await pressMicrophone();
        managers.voice.stopListening();

        await pressMicrophone('flip');
        await completion;

        expect(adapters.speechSynthesizer.spokenTexts).toEqual([]);
    });

    it('dismisses the toast after a few seconds', async () => {
        await speakPhrase('six players');

        jest.advanceTimersByTime(10000);

        expect(getVoiceState().toast).toBeNull();
    });
});

describe('permission', () => {
    it('is requested on the first hold', async () => {
        adapters.permissions.setPermission('microphone', 'denied');

        await speakPhrase();

        expect(adapters.permissions.requestedNames).toContain('microphone');
    });

    it('lets the first hold continue when it is granted before the release', async () => {
        adapters.permissions.setPermission('microphone', 'denied');
        await pressMicrophone('six play');

        await jest.advanceTimersByTimeAsync(1000);

        expect(getVoiceState()).toMatchObject({ isListening: true, partialText: 'six play' });
    });

    it('is not requested on a tap', async () => {
        adapters.permissions.setPermission('microphone', 'denied');

        await tapMicrophone();

        expect(adapters.permissions.requestedNames).not.toContain('microphone');
    });

    it('links to the system settings when it is blocked', async () => {
        adapters.permissions.setPermission('microphone', 'blocked');
        await speakPhrase('six players');

        await pressToastAction('Open system settings');

        expect(adapters.permissions.settingsOpenCount).toBe(1);
    });
});

describe('recognizer problems', () => {
    it.each([
        ['unavailable', 'Voice isn’t available'],
        ['modelMissing', 'Voice needs English'],
        ['dictationDisabled', 'Dictation is off'],
        ['permissionDenied', 'Voice is off'],
        ['audio', 'The microphone is busy'],
        ['failed', 'Couldn’t listen']
    ])('explains the error code %s', async (errorCode, title) => {
        adapters.speechRecognizer.script.errorCode = errorCode;

        await speakPhrase('six players');

        expect(getVoiceState()).toMatchObject({ isRecognizing: false, toast: { title } });
    });

    it('reports nothing on a tap', async () => {
        adapters.speechRecognizer.script.availability = 'unavailable';

        await tapMicrophone();

        expect(getVoiceState().toast).toBeNull();
    });

    it('downloads a missing language model on request', async () => {
        adapters.speechRecognizer.script.availability = 'modelMissing';
        await speakPhrase();

        await pressToastAction('Download English');

        expect(getVoiceState().toast.title).toBe('Voice is ready');
    });

    it('reports a failed download of the language model', async () => {
        adapters.speechRecognizer.script.availability = 'modelMissing';
        jest.spyOn(adapters.speechRecognizer, 'downloadLanguageModel').mockRejectedValue(new Error('offline'));
        await speakPhrase();

        await pressToastAction('Download English');

        expect(getVoiceState().toast.title).toBe('The download failed');
    });
});
