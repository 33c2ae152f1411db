const ANDROID_12_API_LEVEL = 31;
const ANDROID_SETTINGS_ACTIONS = {
    bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
    location: 'android.settings.LOCATION_SOURCE_SETTINGS'
};

/** A group of system permissions has the first of these statuses that any member has. */
const REFUSAL_STATUSES = ['unavailable', 'blocked', 'denied'];

function getPermissionGroups({ IOS, ANDROID }, platform) {
    if (platform.OS === 'ios') {
        return {
            microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
            bluetooth: [IOS.BLUETOOTH],
            camera: [IOS.CAMERA]
        };
    }
    const bluetooth =
        platform.Version >= ANDROID_12_API_LEVEL
            ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
            : [ANDROID.ACCESS_FINE_LOCATION];
    return { microphone: [ANDROID.RECORD_AUDIO], bluetooth, camera: [ANDROID.CAMERA] };
}

function combineStatuses(statusByPermission) {
    const statuses = Object.values(statusByPermission);
    return REFUSAL_STATUSES.find((status) => statuses.includes(status)) ?? 'granted';
}

/**
 * Wraps react-native-permissions. `name` is 'microphone', 'bluetooth' or 'camera'. The status 'denied' means that the
 * permission can be requested. Android reports 'blocked' only from `requestPermission`.
 */
export function createPermissionAdapter(library, platform, linking) {
    const permissionGroups = getPermissionGroups(library.PERMISSIONS, platform);

    async function checkPermission(name) {
        return combineStatuses(await library.checkMultiple(permissionGroups[name]));
    }

    async function requestPermission(name) {
        if ((await checkPermission(name)) === 'granted') return 'granted';
        const status = combineStatuses(await library.requestMultiple(permissionGroups[name]));
        // While Bluetooth is off, an iOS request returns 'unavailable' and only a check returns the authorization.
        return status === 'unavailable' ? checkPermission(name) : status;
    }

    const openSystemSettings = () => library.openSettings('application');

    /** Opens the page with the 'bluetooth' or 'location' switch. iOS allows only the app's own page. */
    function openServiceSettings(serviceName) {
        return platform.OS === 'ios' ? openSystemSettings() : linking.sendIntent(ANDROID_SETTINGS_ACTIONS[serviceName]);
    }

    return { checkPermission, requestPermission, openSystemSettings, openServiceSettings };
}
