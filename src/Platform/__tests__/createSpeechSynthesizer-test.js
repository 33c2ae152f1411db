import { createSpeechSynthesizer } from '../createSpeechSynthesizer';

const FRED = 'com.apple.speech.synthesis.voice.Fred';
const ZARVOX = 'com.apple.speech.synthesis.voice.Zarvox';
const DANIEL = 'com.apple.voice.compact.en-GB.Daniel';

/** As in @mhpdev/react-native-speech, `speak` appends to a queue and `stop` clears it. */
function createSynthesizer(platformName, identifiers) {
    const utterances = [];
    const speech = {
        getAvailableVoices: async () => identifiers.map((identifier) => ({ identifier, language: 'en-US' })),
        isSpeaking: async () => utterances.length > 0,
        speak: async (text, options) => utterances.push({ text, ...options }),
        stop: async () => utterances.splice(0)
    };
    return { speech, utterances, synthesizer: createSpeechSynthesizer(speech, { OS: platformName }) };
}

it.each([
    ['ios', FRED, [DANIEL, ZARVOX, FRED], 1],
    ['ios', ZARVOX, [DANIEL, ZARVOX], 1],
    ['ios', DANIEL, ['com.apple.eloquence.en-US.Rocko', DANIEL], 0.6],
    ['android', 'en-us-x-iom-local', ['en-us-x-iom-network', 'en-US-language', 'en-us-x-iom-local'], 0.6],
    ['android', 'en-US-SMTf00', ['en-GB-SMTf00', 'en-US-SMTf00'], 0.6]
])('on %s selects %s', async (platformName, expectedVoice, identifiers, expectedPitch) => {
    const { synthesizer, utterances } = createSynthesizer(platformName, identifiers);

    await synthesizer.speakText('Heads');

    expect(utterances).toMatchObject([{ text: 'Heads', voice: expectedVoice, pitch: expectedPitch }]);
});

it('does not speak when every voice requires the network', async () => {
    const { synthesizer, utterances } = createSynthesizer('android', ['en-us-x-iom-network']);

    await synthesizer.speakText('Heads');

    expect(utterances).toEqual([]);
});

it('uses a voice that is installed after the first attempt', async () => {
    const identifiers = [];
    const { synthesizer, utterances } = createSynthesizer('android', identifiers);
    await synthesizer.speakText('Heads');

    identifiers.push('en-us-x-iom-local');
    await synthesizer.speakText('Tails');

    expect(utterances).toMatchObject([{ text: 'Tails' }]);
});

it('replaces the current utterance', async () => {
    const { synthesizer, utterances } = createSynthesizer('ios', [FRED]);

    await synthesizer.speakText('Heads');
    await synthesizer.speakText('Tails');

    expect(utterances).toMatchObject([{ text: 'Tails' }]);
});

describe('while the engine is busy after a stop', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    async function speakWhileBusy(busyDurationMs) {
        const fixture = createSynthesizer('android', ['en-us-x-iom-local']);
        const idleTime = Date.now() + busyDurationMs;
        fixture.speech.isSpeaking = async () => Date.now() < idleTime;
        fixture.synthesizer.speakText('Heads');
        await jest.advanceTimersByTimeAsync(0);
        return fixture;
    }

    it('delays the text until the engine is idle', async () => {
        const { utterances } = await speakWhileBusy(100);
        expect(utterances).toEqual([]);

        await jest.runAllTimersAsync();

        expect(utterances).toMatchObject([{ text: 'Heads' }]);
    });

    it('drops the text after a timeout', async () => {
        const { utterances } = await speakWhileBusy(60000);

        await jest.runAllTimersAsync();

        expect(utterances).toEqual([]);
    });

    it('drops the text when speech is stopped', async () => {
        const { synthesizer, utterances } = await speakWhileBusy(100);

        await synthesizer.stopSpeaking();
        await jest.runAllTimersAsync();

        expect(utterances).toEqual([]);
    });
});

it('drops a text that is stopped while the voices load', async () => {
    const { synthesizer, utterances } = createSynthesizer('ios', [FRED]);

    await Promise.all([synthesizer.speakText('Heads'), synthesizer.stopSpeaking()]);

    expect(utterances).toEqual([]);
});

it.each(['speakText', 'stopSpeaking'])('resolves %s when the engine fails to initialize', async (methodName) => {
    const { synthesizer, speech } = createSynthesizer('android', []);
    speech.getAvailableVoices = speech.stop = () => Promise.reject(new Error('Failed to initialize TTS engine'));

    await expect(synthesizer[methodName]('Heads')).resolves.toBeUndefined();
});
