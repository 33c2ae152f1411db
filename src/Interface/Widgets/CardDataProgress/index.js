import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeProgress } from './describeProgress';
import styles from './style';
import { useManagerState } from 'App/AppContext';
import { ProgressBar, Text } from 'Interface/Components';

/** The bars, size and time left of the running card data update. Draws nothing without one. */
export function CardDataProgress({ style }) {
    const { t } = useTranslation();
    const update = useManagerState('catalog', (state) => state.update);
    if (!update) return null;

    const { downloadFraction, importFraction, status, timeLeft } = describeProgress(update, t);
    return (
        <View style={[styles.container, style]}>
            <View style={styles.row}>
                <View style={styles.cell}>
                    <ProgressBar
                        hasGradient
                        fraction={downloadFraction}
                        label={t('catalog.phases.downloading.title')}
                    />
                </View>
                <View style={styles.cell}>
                    <ProgressBar hasGradient fraction={importFraction} label={t('catalog.phases.importing.title')} />
                </View>
            </View>
            <View style={styles.row}>
                <Text variant='caption' color={update.retryCause ? 'warning' : 'textSecondary'} style={styles.cell}>
                    {status}
                </Text>
                <Text variant='caption' color='textSecondary'>
                    {timeLeft}
                </Text>
            </View>
        </View>
    );
}
