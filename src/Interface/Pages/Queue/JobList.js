import ReorderableList from 'react-native-reorderable-list';

import { DoneJobs } from './DoneJobs';
import { JobRow } from './JobRow';
import { QueueSummary } from './QueueSummary';
import styles from './style';
import { useJobList } from './useJobList';

const RENDERED_SCREEN_COUNT = 5;
const DRAGGED_CELL_STYLE = { opacity: 1 };

const renderJob = ({ item }) => <JobRow job={item} />;

export function JobList() {
    const { jobs, getJobKey, panGesture, handleDragStart, handleDragEnd, releaseSnapshot } = useJobList();

    return (
        <ReorderableList
            testID='job-list'
            data={jobs}
            renderItem={renderJob}
            keyExtractor={getJobKey}
            ListHeaderComponent={QueueSummary}
            ListFooterComponent={DoneJobs}
            contentContainerStyle={styles.listContent}
            windowSize={RENDERED_SCREEN_COUNT}
            panGesture={panGesture}
            cellAnimations={DRAGGED_CELL_STYLE}
            shouldUpdateActiveItem
            onDragStart={handleDragStart}
            onDragEnd={handleDragEnd}
            onReorder={releaseSnapshot}
        />
    );
}
