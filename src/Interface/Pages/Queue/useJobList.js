import { useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { sizes } from 'res/themes';

// The list calls `onReorder` after its drop animation, but not for a drop that needs no animation.
const DROP_TIMEOUT_MS = 600;

/**
 * The list tracks a drag by index, so it shows a snapshot until the drop while the queue keeps printing. It may call
 * the drag handlers of an earlier render, so they read refs and the store instead of render values.
 */
export function useJobList() {
    const { clock, haptics } = useAdapters();
    const { printQueue } = useManagers();
    const currentJobs = useManagerState('printQueue', (queue) => queue.jobs);
    const [snapshot, setSnapshot] = useState(null);
    const snapshotRef = useRef(null);
    const dropTimerId = useRef();
    const displacedJobs = useRef([]);
    const [keyRevisions, setKeyRevisions] = useState({});

    // The negative hit slop leaves the page's edge to the iOS back swipe.
    const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -sizes.pagePadding }), []);

    /** A row keeps its drag offset until it remounts, so each displaced job gets a new key. */
    function releaseSnapshot() {
        const jobIds = displacedJobs.current.map(({ id }) => id);
        clock.clearTimeout(dropTimerId.current);
        setKeyRevisions((revisions) => ({
            ...revisions,
            ...Object.fromEntries(jobIds.map((id) => [id, (revisions[id] ?? 0) + 1]))
        }));
        setSnapshot(null);
    }

    function startDrag() {
        clock.clearTimeout(dropTimerId.current);
        haptics.triggerHaptic('impact');
        snapshotRef.current = printQueue.store.getState().jobs;
        setSnapshot(snapshotRef.current);
    }

    /** A target that has printed during the drag has the index -1, which moves the job to the front. */
    function dropJob(sourceIndex, targetIndex) {
        const targetJobId = snapshotRef.current[targetIndex]?.id;
        const currentTargetIndex = printQueue.store.getState().jobs.findIndex(({ id }) => id === targetJobId);
        printQueue.moveJob(snapshotRef.current[sourceIndex]?.id, currentTargetIndex);
        displacedJobs.current = snapshotRef.current.slice(
            Math.min(sourceIndex, targetIndex),
            Math.max(sourceIndex, targetIndex) + 1
        );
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

    return {
        jobs: snapshot ?? currentJobs,
        getJobKey: ({ id }) => `${id}:${keyRevisions[id] ?? 0}`,
        panGesture,
        handleDragStart,
        handleDragEnd,
        releaseSnapshot
    };
}
