import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PackList } from './PackList';
import styles from './style';
import { useEndDraft } from './useEndDraft';
import { useManagers, useManagerState } from 'App/AppContext';
import { countPrintedPacks, countRemovedJobs } from 'Domain/Modes/chaosDraft';
import { Banner, Button, ButtonRow, Panel, Text } from 'Interface/Components';
import { ModePage, PrintProgress } from 'Interface/Widgets';

const STATUS_COLORS = { printed: 'success', current: 'highlight', waiting: 'textSecondary' };

function getPackStatus(packIndex, printedPackCount) {
    if (packIndex < printedPackCount) return 'printed';
    return packIndex === printedPackCount ? 'current' : 'waiting';
}

function PrintControls({ isComplete }) {
    const { t } = useTranslation();
    const { chaosDraft, printQueue } = useManagers();
    const isPaused = useManagerState('printQueue', (queue) => queue.isPaused);
    const endDraft = useEndDraft(t('chaosDraft.end.printMessage'));
    if (isComplete) return <Button label={t('chaosDraft.newDraft')} onPress={chaosDraft.resetDraft} />;

    const queueButton = isPaused
        ? { label: t('queue.resume'), icon: Play, onPress: printQueue.resumeQueue }
        : { label: t('queue.pause'), icon: Pause, onPress: printQueue.pauseQueue };
    return (
        <ButtonRow
            buttons={[{ label: t('chaosDraft.end.label'), variant: 'secondary', onPress: endDraft }, queueButton]}
        />
    );
}

/** The progress of a draft that is in the print queue. */
export function PrintedDraft({ draft }) {
    const { t } = useTranslation();
    const printedPackCount = useManagerState('printQueue', (queue) => countPrintedPacks(draft, queue.jobs));
    const removedJobCount = useManagerState('printQueue', (queue) => countRemovedJobs(draft, queue));
    const isComplete = printedPackCount === draft.sets.length;

    function renderStatus(packIndex) {
        const status = getPackStatus(packIndex, printedPackCount);
        return (
            <Text variant='caption' color={STATUS_COLORS[status]} style={styles.packStatus}>
                {t(`chaosDraft.progress.${status}`)}
            </Text>
        );
    }

    return (
        <ModePage mode='chaosDraft' footer={<PrintControls isComplete={isComplete} />}>
            <Panel>
                <View accessible testID='draft-progress' style={styles.progressHeading}>
                    <Text variant='numeral' style={styles.progressCount}>
                        {printedPackCount}
                    </Text>
                    <Text color='textSecondary' style={styles.fill}>
                        {t('chaosDraft.progress.packsPrinted', { packCount: draft.sets.length })}
                    </Text>
                </View>
                <PrintProgress requestId={draft.requestId} />
                {!isComplete && (
                    <Text variant='caption' color='textSecondary'>
                        {t('chaosDraft.progress.paperHint')}
                    </Text>
                )}
            </Panel>
            {removedJobCount > 0 && (
                <Banner tone='warning' message={t('chaosDraft.progress.removedJobs', { count: removedJobCount })} />
            )}
            <PackList draft={draft} renderAccessory={renderStatus} />
        </ModePage>
    );
}
