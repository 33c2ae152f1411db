import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { usePrintProgress } from './usePrintProgress';
import { ProgressBar, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';

/** The progress of one print request, with the cause and the remedy when it is not printing. */
export function PrintProgress({ requestId }) {
    const { t } = useTranslation();
    const progress = usePrintProgress(requestId);
    if (progress === null) return null;
    const { fraction, message, color, action, hasTextFallback } = progress;

    return (
        <View testID='print-progress' style={styles.container}>
            <ProgressBar fraction={fraction} label={t('queue.progress.label')} />
            <View style={styles.statusRow}>
                <Text aria-live='polite' variant='caption' color={color} style={styles.message}>
                    {message}
                </Text>
                {action && (
                    <Touchable onPress={action.onPress} style={styles.action}>
                        <Text variant='captionStrong' color='link'>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
            {hasTextFallback && (
                <Text variant='caption' color='warning'>
                    {t('queue.progress.textFallback')}
                </Text>
            )}
        </View>
    );
}
