import { i18n } from 'Utils/i18n';

const PROBLEM_CODES = ['permissionDenied', 'unavailable', 'modelMissing', 'dictationDisabled', 'audio'];

/** Explains why the recognizer cannot listen, with the action that resolves it and the typed command as a fallback. */
export function createProblemReporter({ adapters, toasts, openTypedCommand }) {
    const { permissions, speechRecognizer } = adapters;

    function showState(kind, name, actions) {
        const title = i18n.t(`voice.recognizer.${name}.title`);
        toasts.showToast({ kind, title, message: i18n.t(`voice.recognizer.${name}.message`), actions });
    }

    function createTypeAction() {
        return { label: i18n.t('voice.actions.type'), onPress: () => openTypedCommand() };
    }

    function createDownloadAction() {
        return { label: i18n.t('voice.actions.downloadModel'), onPress: downloadLanguageModel };
    }

    function reportReady() {
        showState('success', 'ready');
    }

    /** Android may finish the download in the background, after `downloadLanguageModel` has resolved. */
    async function downloadLanguageModel() {
        showState('download', 'modelDownloading', [createTypeAction()]);
        try {
            await speechRecognizer.downloadLanguageModel();
            if ((await speechRecognizer.getAvailability()) === 'available') reportReady();
        } catch {
            showState('problem', 'modelDownloadFailed', [createDownloadAction(), createTypeAction()]);
        }
    }

    function listRecoveryActions(errorCode) {
        if (errorCode === 'modelMissing') return [createDownloadAction()];
        if (errorCode !== 'permissionDenied') return [];
        return [{ label: i18n.t('voice.actions.openSystemSettings'), onPress: () => permissions.openSystemSettings() }];
    }

    function reportProblem(errorCode) {
        const name = PROBLEM_CODES.includes(errorCode) ? errorCode : 'failed';
        showState('problem', name, [...listRecoveryActions(errorCode), createTypeAction()]);
    }

    return { reportProblem, reportReady };
}
