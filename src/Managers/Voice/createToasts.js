import { i18n } from 'Utils/i18n';

/**
 * @typedef {object} Toast
 * @property {'print' | 'success' | 'refusal' | 'problem' | 'download'} kind
 * @property {string} title
 * @property {string} [transcript]
 * @property {string} [message]
 * @property {{ label: string, onPress: () => void }[]} actions
 * @property {string} [requestId] The print request whose progress is shown.
 * @property {import('Domain/Cards/types').Face} [face]
 * @property {import('Domain/Cards/types').ImageSource | null} [thumbnail]
 */

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Keeps `toast` in `store` for a few seconds, and for as long as its request is printing. */
export function createToasts({ clock, store, notices, printQueue }) {
    let dismissTimerId;

    function dismissToast() {
        clock.clearTimeout(dismissTimerId);
        store.setState({ toast: null });
    }

    function findUnprintedJob(requestId) {
        return printQueue.store.getState().jobs.find((job) => job.requestId === requestId);
    }

    function scheduleDismissal(toast, durationMs) {
        clock.clearTimeout(dismissTimerId);
        dismissTimerId = clock.setTimeout(() => {
            if (findUnprintedJob(toast.requestId)?.status === 'printing') scheduleDismissal(toast, SHORT_DURATION_MS);
            else dismissToast();
        }, durationMs);
    }

    function showToast({ actions = [], ...fields }) {
        const toast = { ...fields, actions };
        store.setState({ toast });
        scheduleDismissal(toast, toast.kind === 'success' && !toast.message ? SHORT_DURATION_MS : LONG_DURATION_MS);
    }

    /** Shows the request that was just enqueued, with the artwork that its first job was dealt. */
    function showPrintToast({ card, ...fields }) {
        const thumbnail = findUnprintedJob(fields.requestId)?.thumbnail ?? null;
        showToast({ ...fields, kind: 'print', face: card.faces[0], thumbnail });
    }

    /** Shows and speaks why a request did nothing. */
    function showRefusal(reason, { kind = 'refusal', transcript, actions, values }) {
        const title = i18n.t(`voice.refusals.${reason}.title`, values);
        const message = i18n.t(`voice.refusals.${reason}.message`, values);
        showToast({ kind, transcript, title, message, actions });
        notices.speakFeedback(title);
    }

    return { showToast, showPrintToast, showRefusal, dismissToast };
}
