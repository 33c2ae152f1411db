/**
 * Stores one text under `key` in AsyncStorage, whose writes are atomic.
 *
 * @returns {import('./createStoredDocument').TextStorage}
 */
export function createKeyStorage(keyValueStorage, key) {
    return {
        name: key,
        readText: () => keyValueStorage.getItem(key),
        replaceText: (text) => keyValueStorage.setItem(key, text),
        async archiveText(suffix) {
            await keyValueStorage.setItem(key + suffix, await keyValueStorage.getItem(key));
            await keyValueStorage.removeItem(key);
        }
    };
}
