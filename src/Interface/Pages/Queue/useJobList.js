import { useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { sizes } from 'res/themes';

// The list calls `onReorder` after its drop animation, but not for a drop that needs no animation.
const DROP_TIMEOUT_MS = 600;

/** The list tracks a drag by index, so it shows a snapshot until the drop while the queue keeps printing. */
export function useJobList() {
    const { clock, haptics } = useAdapters();
    const { printQueue } = useManagers();
    const currentJobs = useManagerState('printQueue', (queue) => queue.jobs);
    const [snapshot, setSnapshot] = useState(null);
    const dropTimerId = useRef();
    const jobs = snapshot ?? currentJobs;

    // The negative hit slop leaves the page's edge to the iOS back swipe.
    const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -sizes.pagePadding }), []);

    function releaseSnapshot() {
        setSnapshot(null);
    }

    function startDrag() {
        clock.clearTimeout(dropTimerId.current);
        haptics.triggerHaptic('impact');
        setSnapshot(jobs);
    }

    function dropJob(sourceIndex, targetIndex) {
        const currentTargetIndex = printQueue.store.getState().jobs.findIndex(({ id }) => id === jobs[targetIndex].id);
        printQueue.moveJob(jobs[sourceIndex].id, currentTargetIndex);
        dropTimerId.current = clock.setTimeout(releaseSnapshot, DROP_TIMEOUT_MS);
    }

    function handleDragStart() {
        'worklet';
        scheduleOnRN(startDrag);
    }

    function handleDragEnd({ from, to }) {
        'worklet';
        scheduleOnRN(dropJob, from, to);
    }

    return { jobs, panGesture, handleDragStart, handleDragEnd, releaseSnapshot };
}
