import { throwIfCancelled } from './cancellation';

// A step takes up to about 8 ms, so this keeps a slice within one 16 ms frame.
const SLICE_DURATION_MS = 8;
const ITEMS_PER_STEP = 512;

/**
 * Divides long computations into slices, between which touches and renders are handled. Both methods reject with
 * the code 'cancelled' once `signal` is aborted.
 */
export function createTimeSlicer({ clock, eventLoop }, signal) {
    let sliceStartTime = clock.getTime();
    const isSliceOver = () => clock.getTime() - sliceStartTime >= SLICE_DURATION_MS;

    async function yieldIfDue() {
        if (isSliceOver()) {
            await eventLoop.yieldToEvents();
            sliceStartTime = clock.getTime();
        }
        throwIfCancelled(signal);
    }

    /** Runs the generator object `steps`, and resolves its return value. */
    async function runSteps(steps) {
        let step = steps.next();
        while (!step.done) {
            if (isSliceOver()) await yieldIfDue();
            step = steps.next();
        }
        return step.value;
    }

    return { yieldIfDue, runSteps };
}

/** The equivalent of `items.map(mapItem)` for `runSteps`. */
export function* mapInSteps(items, mapItem, itemsPerStep = ITEMS_PER_STEP) {
    const results = [];
    for (let index = 0; index < items.length; index++) {
        results.push(mapItem(items[index], index));
        if (results.length % itemsPerStep === 0) yield;
    }
    return results;
}

/** A stable merge sort for `runSteps`. `items` is not modified. */
export function* sortInSteps(items, compareItems) {
    if (items.length <= ITEMS_PER_STEP) {
        yield;
        return [...items].sort(compareItems);
    }
    const left = yield* sortInSteps(items.slice(0, items.length >> 1), compareItems);
    const right = yield* sortInSteps(items.slice(left.length), compareItems);
    let leftIndex = 0;
    let rightIndex = 0;
    return yield* mapInSteps(items, () => {
        const isLeftNext =
            rightIndex === right.length ||
            (leftIndex < left.length && compareItems(left[leftIndex], right[rightIndex]) <= 0);
        return isLeftNext ? left[leftIndex++] : right[rightIndex++];
    });
}
