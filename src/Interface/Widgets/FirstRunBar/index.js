import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { describeProgress } from '../CardDataProgress/describeProgress';
import { useManagers, useManagerState } from 'App/AppContext';
import { getHintTopic } from 'Domain/Onboarding/hints';
import { Chip, Icon, IconButton, Text } from 'Interface/Components';
import { useSetupSteps } from 'Interface/hooks/useSetupSteps';
import { Touchable } from 'Interface/Primitives';

const MAX_FONT_SCALE = 1.2;

function describeUpdate(update, t) {
    const { downloadFraction, importFraction } = describeProgress(update, t);
    return t('onboarding.cardDataProgress', { percent: Math.floor((100 * (downloadFraction + importFraction)) / 2) });
}

/** The next gesture hint and the set-up progress. It sits below the seats, so that it covers none of them. */
export function FirstRunBar() {
    const { t } = useTranslation();
    const { navigation, onboarding } = useManagers();
    const topic = useManagerState('onboarding', getHintTopic);
    const update = useManagerState('catalog', (state) => state.update);
    const hasVoiceToast = useManagerState('voice', (state) => state.isRecognizing || Boolean(state.toast));
    const isVoiceOff = useManagerState('microphoneAccess', ({ status }) => ['blocked', 'unavailable'].includes(status));
    const { steps, doneCount, hasReminder } = useSetupSteps();
    if (!topic && !hasReminder) return null;

    const progressLabel = update
        ? describeUpdate(update, t)
        : t('onboarding.progress', { doneCount, stepCount: steps.length });
    const hintName = topic === 'printing' && isVoiceOff ? 'typing' : topic;
    const openChecklist = () => navigation.openOverlay('SetupChecklist');
    const openTopic = () => navigation.openPage('GuideTopic', { topic });

    return (
        <View
            testID='first-run-bar'
            aria-hidden={hasVoiceToast}
            style={[styles.bar, hasVoiceToast && styles.hiddenBar]}
        >
            <Touchable onPress={topic ? openTopic : openChecklist} style={styles.hint}>
                <Icon icon={Lightbulb} size={20} color='warning' />
                <Text
                    variant='caption'
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.hintText}
                >
                    {topic ? t(`onboarding.hints.${hintName}`) : t('onboarding.reminder')}
                </Text>
            </Touchable>
            {hasReminder ? (
                <Chip
                    isSelected
                    aria-selected={false}
                    label={progressLabel}
                    maxFontScale={MAX_FONT_SCALE}
                    onPress={openChecklist}
                />
            ) : (
                <IconButton icon={X} size={18} label={t('onboarding.hideHints')} onPress={onboarding.hideHints} />
            )}
        </View>
    );
}
