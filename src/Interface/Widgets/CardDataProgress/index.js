import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeProgress } from './describeProgress';
import styles from './style';
import { useManagerState } from 'App/AppContext';
import { ProgressBar, Text } from 'Interface/Components';

/** The bar, size and time left of the running card data update. Draws nothing without one. */
export function CardDataProgress({ style }) {
    const { t } = useTranslation();
    const update = useManagerState('catalog', (state) => state.update);
    if (!update) return null;

    const { fraction, status, timeLeft } = describeProgress(update, t);
    return (
        <View style={[styles.container, style]}>
            <ProgressBar hasGradient fraction={fraction} label={t(`catalog.phases.${update.phase}.title`)} />
            <View style={styles.captions}>
                <Text variant='caption' color={update.retryCause ? 'warning' : 'textSecondary'} style={styles.status}>
                    {status}
                </Text>
                <Text variant='caption' color='textSecondary'>
                    {timeLeft}
                </Text>
            </View>
        </View>
    );
}
