/**
 * A stand-in for the permissions adapter. A permission starts as 'denied', which means that it can be requested.
 * A request grants it, unless `setPermission` made it 'blocked' or 'unavailable'.
 */
export function createFakePermissions() {
    const statuses = {};
    const permissions = {
        requestedNames: [],
        settingsOpenCount: 0,
        setPermission(name, status) {
            statuses[name] = status;
        },
        checkPermission: async (name) => statuses[name] ?? 'denied',
        async requestPermission(name) {
            if ((statuses[name] ?? 'denied') === 'denied') {
                permissions.requestedNames.push(name);
                statuses[name] = 'granted';
            }
            return statuses[name];
        },
        async openServiceSettings() {
            permissions.settingsOpenCount++;
        },
        async openSystemSettings() {
            permissions.settingsOpenCount++;
        }
    };
    return permissions;
}
