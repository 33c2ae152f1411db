import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { Button, ButtonRow, Dialog, FactRow } from 'Interface/Components';
import { useSetupSteps } from 'Interface/hooks/useSetupSteps';
import { CardDataProgress } from 'Interface/Widgets';
import { colors } from 'res/themes';

export function SetupChecklist({ onClose }) {
    const { t } = useTranslation();
    const { onboarding } = useManagers();
    const steps = useSetupSteps();

    function dismissChecklist() {
        onboarding.dismissChecklist();
        onClose();
    }

    const dismissButton = { label: t('onboarding.checklist.hide'), variant: 'plain', onPress: dismissChecklist };
    const closeButton = { label: t('common.close'), onPress: onClose };
    const buttons = steps.every((step) => step.isDone) ? [closeButton] : [dismissButton, closeButton];

    return (
        <Dialog
            title={t('onboarding.checklist.title')}
            message={t('onboarding.checklist.message')}
            footer={<ButtonRow buttons={buttons} />}
            onClose={onClose}
        >
            {steps.map(({ name, icon, text, isDone, isDownloading, action }) => (
                <View key={name} style={styles.step}>
                    <FactRow
                        icon={isDone ? Check : icon}
                        tint={isDone ? colors.success : colors.link}
                        title={t(`onboarding.checklist.${name}.title`)}
                        text={text}
                    />
                    {!isDone && isDownloading && <CardDataProgress />}
                    {!isDone && !isDownloading && <Button variant='secondary' {...action} />}
                </View>
            ))}
        </Dialog>
    );
}
