const MAX_TAP_DURATION_MS = 300;

export function startMicrophone() {
    return { pointer: { phase: 'microphone' }, gestures: [{ type: 'microphonePress' }] };
}

export const microphonePhase = {
    onUp: ({ startTime }, { time }) => ({
        gestures: [{ type: time - startTime < MAX_TAP_DURATION_MS ? 'microphoneTap' : 'microphoneRelease' }]
    }),
    onCancel: () => ({ gestures: [{ type: 'microphoneCancel' }] })
};
