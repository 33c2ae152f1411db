import { createStore } from 'zustand/vanilla';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

/**
 * @typedef {object} Notice
 * @property {string} message Translated text.
 * @property {'info' | 'success' | 'warning' | 'danger'} [tone]
 * @property {{ label: string, onPress: () => void }} [action]
 * @property {boolean} [isSpoken]
 */

/** Shows one short message at a time above every page, and speaks results when the player allows it. */
export function createNoticeManager({ adapters, isVoiceFeedbackEnabled }) {
    const { clock, speechSynthesizer } = adapters;
    const store = createStore(() => ({ notice: null }));
    let dismissTimerId;

    function speakFeedback(text) {
        if (isVoiceFeedbackEnabled()) speechSynthesizer.speakText(text);
    }

    function dismissNotice() {
        clock.clearTimeout(dismissTimerId);
        store.setState({ notice: null });
    }

    /** @param {Notice} notice */
    function showNotice({ message, tone = 'info', action, isSpoken = false }) {
        clock.clearTimeout(dismissTimerId);
        dismissTimerId = clock.setTimeout(dismissNotice, BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS);
        store.setState({ notice: { message, tone, action } });
        if (isSpoken) speakFeedback(message);
    }

    return { store, showNotice, dismissNotice, speakFeedback };
}
