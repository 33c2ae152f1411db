import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { JobLabel } from './JobLabel';
import styles from './style';
import { useJobRow } from './useJobRow';
import { Icon, IconButton, Panel } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { colors } from 'res/themes';

const ROW_DRAG_DELAY_MS = 350;
const HANDLE_DRAG_DELAY_MS = 20;

export const JobRow = memo(function JobRowView({ job }) {
    const { t } = useTranslation();
    const { accessibilityActions, handleAccessibilityAction, openActions, removeJob } = useJobRow(job);
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();

    if (job.status === 'printing') {
        return (
            <Panel testID='job-row' style={[styles.row, styles.printingRow]}>
                <View accessible style={styles.rowLabel}>
                    <JobLabel job={job} />
                </View>
                <ActivityIndicator aria-hidden color={colors.highlight} style={styles.rowAccessory} />
            </Panel>
        );
    }
    return (
        <Panel testID={isDragged ? 'dragged-job-row' : 'job-row'} style={[styles.row, isDragged && styles.draggedRow]}>
            <Touchable
                accessibilityActions={accessibilityActions}
                onAccessibilityAction={handleAccessibilityAction}
                onPress={openActions}
                onLongPress={startDrag}
                delayLongPress={ROW_DRAG_DELAY_MS}
                style={styles.rowLabel}
            >
                <JobLabel job={job} />
            </Touchable>
            <IconButton
                icon={X}
                size={20}
                color='textSecondary'
                label={t('queue.job.remove', { title: job.title })}
                onPress={removeJob}
            />
            <Pressable
                aria-hidden
                tabIndex={-1}
                testID='drag-handle'
                onLongPress={startDrag}
                delayLongPress={HANDLE_DRAG_DELAY_MS}
                style={styles.rowAccessory}
            >
                <Icon icon={GripVertical} size={20} color='textSecondary' />
            </Pressable>
        </Panel>
    );
});
