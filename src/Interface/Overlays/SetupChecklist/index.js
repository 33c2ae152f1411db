import { useTranslation } from 'react-i18next';

import { SetupStep } from './SetupStep';
import { useManagers } from 'App/AppContext';
import { ButtonRow, Dialog } from 'Interface/Components';
import { useSetupSteps } from 'Interface/hooks/useSetupSteps';

export function SetupChecklist({ onClose }) {
    const { t } = useTranslation();
    const { onboarding } = useManagers();
    const { steps, isComplete, hasReminder } = useSetupSteps();
    const nextStep = steps.find((step) => !step.isDone && !step.isDownloading);

    function dismissChecklist() {
        onboarding.dismissChecklist();
        onClose();
    }

    const dismissButton = { label: t('onboarding.checklist.hide'), variant: 'plain', onPress: dismissChecklist };
    const closeButton = { label: t('common.close'), variant: nextStep ? 'secondary' : 'primary', onPress: onClose };

    return (
        <Dialog
            title={t(isComplete ? 'onboarding.checklist.completeTitle' : 'onboarding.checklist.title')}
            message={t(isComplete ? 'onboarding.checklist.completeMessage' : 'onboarding.checklist.message')}
            footer={<ButtonRow buttons={hasReminder ? [dismissButton, closeButton] : [closeButton]} />}
            onClose={onClose}
        >
            {steps.map((step) => (
                <SetupStep key={step.name} step={step} isNext={step === nextStep} />
            ))}
        </Dialog>
    );
}
