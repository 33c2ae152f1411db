/** An in-memory stand-in for AsyncStorage. */
export function createFakeKeyValueStorage(entries = new Map()) {
    const faults = { isDiskFull: false };
    return {
        entries,
        faults,
        getItem: async (key) => entries.get(key) ?? null,
        async setItem(key, value) {
            if (faults.isDiskFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
            entries.set(key, value);
        },
        async removeItem(key) {
            entries.delete(key);
        }
    };
}
