import Download from 'lucide-react-native/icons/download';
import Mic from 'lucide-react-native/icons/mic';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';

function useCardDataStep() {
    const { t } = useTranslation();
    const { catalog } = useManagers();
    const isDone = useManagerState('catalog', (state) => state.status !== 'missing');
    const phase = useManagerState('catalog', (state) => state.update?.phase);
    const errorCode = useManagerState('catalog', (state) => state.updateError);
    const pendingText = phase
        ? t('onboarding.checklist.cardData.running', { phase: t(`catalog.phases.${phase}.title`) })
        : t('onboarding.checklist.cardData.pending');
    return {
        name: 'cardData',
        icon: Download,
        isDone,
        isDownloading: phase !== undefined,
        text: isDone ? t('onboarding.checklist.cardData.done') : pendingText,
        error: errorCode && {
            title: t(`catalog.errors.${errorCode}.title`),
            message: t(`catalog.errors.${errorCode}.message`)
        },
        action: { label: t('onboarding.checklist.cardData.action'), onPress: catalog.updateCardData }
    };
}

function useMicrophoneStep() {
    const { t } = useTranslation();
    const { permissions } = useAdapters();
    const { microphoneAccess } = useManagers();
    const status = useManagerState('microphoneAccess', (state) => state.status);
    const settingsAction = {
        label: t('onboarding.checklist.microphone.openSettings'),
        onPress: permissions.openSystemSettings
    };
    const requestAction = {
        label: t('onboarding.checklist.microphone.action'),
        onPress: microphoneAccess.requestPermission
    };
    return {
        name: 'microphone',
        icon: Mic,
        isDone: status === 'granted' || status === 'unavailable',
        text: t(`onboarding.checklist.microphone.statuses.${status}`),
        action: status === 'blocked' ? settingsAction : requestAction
    };
}

function usePrinterStep() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    return {
        name: 'printer',
        icon: Printer,
        isDone: printer !== null,
        text: printer
            ? t('onboarding.checklist.printer.done', { name: printer.name })
            : t('onboarding.checklist.printer.pending'),
        action: { label: t('onboarding.checklist.printer.action'), onPress: () => navigation.openPage('PrinterSetup') }
    };
}

/** Returns the `steps` of the first-run checklist, each with its state, text and action, and their progress. */
export function useSetupSteps() {
    const isDismissed = useManagerState('onboarding', (state) => state.isChecklistDismissed);
    const steps = [useCardDataStep(), useMicrophoneStep(), usePrinterStep()];
    const doneCount = steps.filter((step) => step.isDone).length;
    const isComplete = doneCount === steps.length;
    return { steps, doneCount, isComplete, hasReminder: !isComplete && !isDismissed };
}
