import { PERMISSIONS } from 'react-native-permissions/mock';

import { createPermissionAdapter } from '../createPermissionAdapter';

const { IOS, ANDROID } = PERMISSIONS;
const PLATFORMS = {
    iOS: { OS: 'ios', Version: '18.0' },
    'Android 11': { OS: 'android', Version: 30 },
    'Android 12': { OS: 'android', Version: 31 }
};

/** A check returns 'denied' and a request 'granted', unless `checkStatuses` or `requestStatuses` has the permission. */
function createAdapter(platformName, { checkStatuses = {}, requestStatuses = {} } = {}) {
    const requestedPermissions = [];
    const openedPages = [];
    const selectStatuses = (permissions, statuses, defaultStatus) =>
        Object.fromEntries(permissions.map((permission) => [permission, statuses[permission] ?? defaultStatus]));
    const library = {
        PERMISSIONS,
        openSettings: async (page) => openedPages.push(page),
        checkMultiple: async (permissions) => selectStatuses(permissions, checkStatuses, 'denied'),
        async requestMultiple(permissions) {
            requestedPermissions.push(...permissions);
            return selectStatuses(permissions, requestStatuses, 'granted');
        }
    };
    const linking = { sendIntent: async (action) => openedPages.push(action) };
    const adapter = createPermissionAdapter(library, PLATFORMS[platformName], linking);
    return { adapter, requestedPermissions, openedPages };
}

it.each([
    ['microphone', 'iOS', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
    ['bluetooth', 'iOS', ['ios.permission.BLUETOOTH']],
    ['camera', 'iOS', ['ios.permission.CAMERA']],
    ['microphone', 'Android 12', ['android.permission.RECORD_AUDIO']],
    ['bluetooth', 'Android 12', ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ['bluetooth', 'Android 11', ['android.permission.ACCESS_FINE_LOCATION']],
    ['camera', 'Android 12', ['android.permission.CAMERA']]
])('requests the system permissions for %s on %s', async (name, platformName, expectedPermissions) => {
    const { adapter, requestedPermissions } = createAdapter(platformName);

    await expect(adapter.requestPermission(name)).resolves.toBe('granted');
    expect(requestedPermissions).toEqual(expectedPermissions);
});

it.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'denied'],
    ['denied', 'blocked', 'blocked'],
    ['blocked', 'unavailable', 'unavailable']
])('combines %s and %s into %s', async (microphoneStatus, speechStatus, expectedStatus) => {
    const checkStatuses = { [IOS.MICROPHONE]: microphoneStatus, [IOS.SPEECH_RECOGNITION]: speechStatus };
    const { adapter } = createAdapter('iOS', { checkStatuses });

    await expect(adapter.checkPermission('microphone')).resolves.toBe(expectedStatus);
});

it('returns blocked from an Android request although a check returns denied', async () => {
    const { adapter } = createAdapter('Android 12', { requestStatuses: { [ANDROID.CAMERA]: 'blocked' } });

    await expect(adapter.requestPermission('camera')).resolves.toBe('blocked');
});

it.each(['granted', 'blocked'])('returns %s on iOS while Bluetooth is off', async (expectedStatus) => {
    const { adapter } = createAdapter('iOS', {
        checkStatuses: { [IOS.BLUETOOTH]: expectedStatus },
        requestStatuses: { [IOS.BLUETOOTH]: 'unavailable' }
    });

    await expect(adapter.requestPermission('bluetooth')).resolves.toBe(expectedStatus);
});

it.each([
    ['bluetooth', 'Android 12', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'Android 11', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['bluetooth', 'iOS', 'application']
])('opens the %s settings on %s', async (serviceName, platformName, expectedPage) => {
    const { adapter, openedPages } = createAdapter(platformName);

    await adapter.openServiceSettings(serviceName);

    expect(openedPages).toEqual([expectedPage]);
});
