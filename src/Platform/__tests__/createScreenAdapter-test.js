import { createScreenAdapter } from '../createScreenAdapter';

function createScreen(device) {
    const keepAwake = {
        activateKeepAwake: () => Object.assign(device, { isKeptAwake: true }),
        deactivateKeepAwake: () => Object.assign(device, { isKeptAwake: false })
    };
    const bootSplash = { hide: async () => Object.assign(device, { isLaunchScreenVisible: false }) };
    return createScreenAdapter(keepAwake, bootSplash);
}

it.each([true, false])('sets isKeptAwake to %s', (isKeptAwake) => {
    const device = { isKeptAwake: !isKeptAwake };

    createScreen(device).setKeepAwake(isKeptAwake);

    expect(device.isKeptAwake).toBe(isKeptAwake);
});

it('hides the launch screen', async () => {
    const device = { isLaunchScreenVisible: true };

    await createScreen(device).hideLaunchScreen();

    expect(device.isLaunchScreenVisible).toBe(false);
});
