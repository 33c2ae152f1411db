import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueueBanner } from './QueueBanner';
import styles from './style';
import { useManagerState } from 'App/AppContext';
import { ProgressBar, Text } from 'Interface/Components';
import { QUEUE_STATUS_COLORS, useQueueStatus } from 'Interface/hooks/useQueueStatus';
import { colors } from 'res/themes';

export function QueueSummary() {
    const { t } = useTranslation();
    const status = useQueueStatus();
    const remainingCount = useManagerState('printQueue', (queue) => queue.jobs.length);
    const printedCount = useManagerState('printQueue', (queue) => queue.printedCount);
    const totalCount = remainingCount + printedCount;
    const isFinished = remainingCount === 0;
    const statusColor = QUEUE_STATUS_COLORS[status];

    return (
        <View style={styles.summary}>
            <View style={styles.summaryRow}>
                <View accessible style={styles.counts}>
                    <Text testID='remaining-count' variant='numeral' style={styles.remainingCount}>
                        {remainingCount}
                    </Text>
                    <Text color='textSecondary'>
                        {isFinished ? t('queue.noneLeft') : t('queue.leftOf', { totalCount })}
                    </Text>
                </View>
                <View style={[styles.badge, { borderColor: colors[statusColor] }]}>
                    <Text testID='queue-status' aria-live='polite' variant='caption' color={statusColor}>
                        {t(`queue.status.${status}`)}
                    </Text>
                </View>
            </View>
            <ProgressBar fraction={isFinished ? 1 : printedCount / totalCount} label={t('queue.progress.label')} />
            <QueueBanner status={status} />
        </View>
    );
}
