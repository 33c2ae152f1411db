/** Recording stand-ins for the speech synthesizer, haptics and screen adapters. */
export function createFakeOutputDevices() {
    const speechSynthesizer = {
        spokenTexts: [],
        stopCount: 0,
        speakText(text) {
            speechSynthesizer.spokenTexts.push(text);
        },
        stopSpeaking() {
            speechSynthesizer.stopCount++;
        }
    };
    const haptics = {
        triggeredKinds: [],
        triggerHaptic(kind) {
            haptics.triggeredKinds.push(kind);
        }
    };
    const screen = {
        isKeptAwake: false,
        isLaunchScreenVisible: true,
        setKeepAwake(isKeptAwake) {
            screen.isKeptAwake = isKeptAwake;
        },
        hideLaunchScreen() {
            screen.isLaunchScreenVisible = false;
        }
    };
    return { speechSynthesizer, haptics, screen };
}
