import Pause from 'lucide-react-native/icons/pause';
import Printer from 'lucide-react-native/icons/printer';
import PrinterX from 'lucide-react-native/icons/printer-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Icon, Text } from 'Interface/Components';
import { QUEUE_STATUS_COLORS, useQueueStatus } from 'Interface/hooks/useQueueStatus';
import { Touchable } from 'Interface/Primitives';

const MAX_FONT_SCALE = 1.15;

const STATUS_ICONS = {
    idle: Printer,
    printing: Printer,
    pausing: Pause,
    paused: Pause,
    failed: TriangleAlert,
    noPrinter: PrinterX
};

/** Shows the queue's state and remaining count on the board, and opens the Queue page. */
export function QueuePill() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const status = useQueueStatus();
    const count = useManagerState('printQueue', (queue) => queue.jobs.length);
    const statusText = t(`queue.status.${status}`);

    return (
        <Touchable
            testID='queue-pill'
            aria-label={t('queue.pill.label', { status: statusText, count })}
            onPress={() => navigation.openPage('Queue')}
            style={styles.touchArea}
        >
            <View style={[styles.pill, status === 'failed' && styles.failedPill]}>
                <Icon size={16} icon={STATUS_ICONS[status]} color={QUEUE_STATUS_COLORS[status]} />
                <Text
                    variant='captionStrong'
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.text}
                >
                    {count > 0 ? t('queue.pill.remaining', { count }) : statusText}
                </Text>
            </View>
        </Touchable>
    );
}
