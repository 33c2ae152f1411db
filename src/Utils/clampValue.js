/** Returns `min` when it exceeds `max`. It is not a worklet. */
export function clampValue(value, min, max) {
    return Math.max(min, Math.min(value, max));
}
