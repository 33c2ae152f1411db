import { systemClock } from './systemClock';
import { waitForDuration } from 'Utils/time';

const IDLE_POLL_INTERVAL_MS = 25;
const IDLE_TIMEOUT_MS = 2000;

/**
 * Voices in order of preference. The normal rate is 0.5 on iOS and 1 on Android. Android has no retro voice, so a
 * low pitch imitates one.
 */
const VOICE_PRESETS = {
    ios: [
        { identifierPattern: /\.Fred$/, pitch: 1, rate: 0.45 },
        { identifierPattern: /\.Zarvox$/, pitch: 1, rate: 0.45 },
        { identifierPattern: /\.Samantha/, pitch: 0.6, rate: 0.45 },
        { identifierPattern: /./, pitch: 0.6, rate: 0.45 }
    ],
    android: [
        { identifierPattern: /^en-us-.*-local$/i, pitch: 0.6, rate: 0.9 },
        { identifierPattern: /^en-us/i, pitch: 0.6, rate: 0.9 },
        { identifierPattern: /./, pitch: 0.6, rate: 0.9 }
    ]
};

/**
 * The library does not expose Android's `isNetworkConnectionRequired`, so network voices are detected by their
 * identifier. iOS lists Eloquence voices that read markup aloud.
 */
const EXCLUDED_IDENTIFIER_PATTERN = /network|\.eloquence\./i;

/** Returns the options for `speech.speak`, or null if `voices` has no offline voice. */
function selectVoiceOptions(voices, presets) {
    const offlineVoices = voices.filter(({ identifier }) => !EXCLUDED_IDENTIFIER_PATTERN.test(identifier));
    for (const { identifierPattern, pitch, rate } of presets) {
        const voice = offlineVoices.find(({ identifier }) => identifierPattern.test(identifier));
        if (voice) return { voice: voice.identifier, language: voice.language, pitch, rate };
    }
    return null;
}

/**
 * Wraps @mhpdev/react-native-speech. Its `ducking` and `silentMode` options stay unset: on iOS they reconfigure the
 * shared audio session, which would end a recording.
 */
export function createSpeechSynthesizer(speech, platform, clock = systemClock) {
    let voiceOptions = null;
    let latestRequestId = 0;

    /**
     * Resolves false on timeout. Android's engine stays busy briefly after a stop, and while TalkBack speaks. The
     * library holds a text that it receives then, and speaks it only after the following one.
     */
    async function waitUntilIdle() {
        const deadline = clock.getTime() + IDLE_TIMEOUT_MS;
        while (await speech.isSpeaking()) {
            if (clock.getTime() >= deadline) return false;
            await waitForDuration(clock, IDLE_POLL_INTERVAL_MS);
        }
        return true;
    }

    /** Replaces the current utterance. */
    async function speakText(text) {
        const requestId = ++latestRequestId;
        try {
            voiceOptions ??= selectVoiceOptions(await speech.getAvailableVoices('en'), VOICE_PRESETS[platform.OS]);
            if (!voiceOptions || requestId !== latestRequestId) return;
            await speech.stop();
            if ((await waitUntilIdle()) && requestId === latestRequestId) await speech.speak(text, voiceOptions);
        } catch {
            // The device has no working speech engine. Every spoken text is also displayed.
        }
    }

    async function stopSpeaking() {
        latestRequestId++;
        try {
            await speech.stop();
        } catch {
            // An engine that failed to initialize is not speaking.
        }
    }

    return { speakText, stopSpeaking };
}
