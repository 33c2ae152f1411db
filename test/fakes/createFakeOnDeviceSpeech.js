import { EventEmitter } from 'node:events';

/** A stand-in for modules/on-device-speech. `tasks` lists every started task; a test emits events through them. */
export function createFakeOnDeviceSpeech() {
    const eventEmitter = new EventEmitter();
    const device = { availability: 'available' };
    const tasks = [];

    function createTask(taskId, phraseHints) {
        const task = {
            phraseHints,
            state: 'recording',
            emitResult(hypotheses, { isSegmentComplete = false } = {}) {
                eventEmitter.emit('speechResult', { taskId, hypotheses, isSegmentComplete });
            },
            emitEnd(code) {
                task.state = 'ended';
                const error = code && { code, message: `The task failed with code ${code}` };
                eventEmitter.emit('speechTaskEnd', { taskId, error });
            }
        };
        return task;
    }

    function setRunningTaskState(state) {
        const task = tasks.at(-1);
        if (['recording', 'finishing'].includes(task?.state)) task.state = state;
    }

    const nativeModule = {
        getAvailability: async () => device.availability,
        async downloadLanguageModel() {
            device.availability = 'available';
        },
        startTask(taskId, phraseHints) {
            setRunningTaskState('cancelled');
            tasks.push(createTask(taskId, phraseHints));
        },
        finishTask: () => setRunningTaskState('finishing'),
        cancelTask: () => setRunningTaskState('cancelled')
    };

    return { nativeModule, eventEmitter, device, tasks };
}
