/** Runs the generator object `steps` without yielding to events, and returns its return value. */
export function runAllSteps(steps) {
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
}
