/** A scripted stand-in for the speech recognizer adapter. Each session returns `script.hypotheses`. */
export function createFakeSpeechRecognizer() {
    const script = { hypotheses: [], availability: 'available', errorCode: null };
    let resolveSession = null;

    function endSession(hypotheses) {
        resolveSession?.(hypotheses);
        resolveSession = null;
    }

    return {
        script,
        getAvailability: async () => script.availability,
        async downloadLanguageModel() {
            script.availability = 'available';
        },
        async recognizeSpeech({ onPartialResult }) {
            endSession([]);
            const code = script.availability === 'available' ? script.errorCode : script.availability;
            if (code) throw Object.assign(new Error(`Speech recognition failed with code ${code}`), { code });
            if (script.hypotheses.length > 0) onPartialResult(script.hypotheses[0]);
            return new Promise((resolve) => {
                resolveSession = resolve;
            });
        },
        isListening: () => resolveSession !== null,
        stopRecognition: () => endSession(script.hypotheses),
        cancelRecognition: () => endSession([])
    };
}
