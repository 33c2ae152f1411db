const STEP_COUNT = 10;
const FINGER_SPACING_DP = 40;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Touches `startPoints` in `appWindow`, moves them right by `distance` over `durationMs`, and lifts them. */
async function performTouches(appWindow, startPoints, { distance = 0, durationMs }) {
    const targets = startPoints.map(({ x, y }) => appWindow.document.elementFromPoint(x, y));
    // The browser throws when gesture-handler captures a pointer that is synthetic.
    targets.forEach((target) => Object.assign(target, { setPointerCapture() {}, releasePointerCapture() {} }));

    function dispatchPointerEvents(type, offsetX) {
        startPoints.forEach(({ x, y }, index) => {
            const pointer = { pointerId: 100 + index, pointerType: 'touch', clientX: x + offsetX, clientY: y };
            targets[index].dispatchEvent(new appWindow.PointerEvent(type, { ...pointer, buttons: 1, bubbles: true }));
        });
    }

    dispatchPointerEvents('pointerdown', 0);
    for (let step = 1; step <= STEP_COUNT; step++) {
        await waitForDuration(durationMs / STEP_COUNT);
        if (distance > 0) dispatchPointerEvents('pointermove', (distance * step) / STEP_COUNT);
    }
    dispatchPointerEvents('pointerup', distance);

    for (const target of targets) {
        delete target.setPointerCapture;
        delete target.releasePointerCapture;
    }
}

function performFingerGesture(appWindow, fingerCount, motion) {
    const startPoints = Array.from({ length: fingerCount }, (_, index) => ({
        x: appWindow.innerWidth * 0.25,
        y: appWindow.innerHeight * 0.22 + index * FINGER_SPACING_DP
    }));
    return performTouches(appWindow, startPoints, motion);
}

export async function holdMicrophone(appWindow) {
    appWindow.preview.managers.navigation.returnToBoard();
    await waitForDuration(100);
    const { x, y, width, height } = appWindow.document
        .querySelector('[data-testid=microphone]')
        .getBoundingClientRect();
    await performTouches(appWindow, [{ x: x + width / 2, y: y + height / 2 }], { durationMs: 700 });
}

export const GESTURES = {
    'Two-finger swipe': (appWindow) => performFingerGesture(appWindow, 2, { distance: 160, durationMs: 200 }),
    'Three-finger swipe': (appWindow) => performFingerGesture(appWindow, 3, { distance: 160, durationMs: 200 }),
    'Four-finger hold': (appWindow) => performFingerGesture(appWindow, 4, { durationMs: 1000 }),
    'Android back': ({ preview }) =>
        preview.adapters.backHandler.pressBackButton() || preview.managers.navigation.closePage()
};
