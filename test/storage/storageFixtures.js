import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTestApp } from 'test/createTestApp';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';
import { createFakeKeyValueStorage } from 'test/fakes/createFakeKeyValueStorage';

/** @typedef {{ fileSystem: object, keyValueStorage: object }} DeviceStorage A test app is one too. */

const getSamplePath = (name) => path.join(__dirname, 'formatVersion1', name);
const readSampleFile = (name) => readFileSync(getSamplePath(name), 'latin1');

/**
 * Returns a DeviceStorage that holds the sample of format version 1.
 *
 * @param {string} [mode] Replaces the standard game with one of this mode.
 */
export function readSampleStorage(mode) {
    const fileSystem = createFakeFileSystem();
    const setEntry = (name, content) => fileSystem.entries.set(`${fileSystem.DocumentDirectoryPath}/${name}`, content);
    const names = readdirSync(getSamplePath('user'), { recursive: true }).map((name) => `user/${name}`);
    for (const name of ['user', ...names]) {
        setEntry(name, statSync(getSamplePath(name)).isFile() ? readSampleFile(name) : null);
    }
    if (mode) setEntry('user/game.jsonl', readSampleFile(`gameLogs/${mode}.jsonl`));

    const keyValueStorage = createFakeKeyValueStorage();
    for (const name of readdirSync(getSamplePath('asyncStorage'))) {
        keyValueStorage.entries.set(path.basename(name, '.json'), readSampleFile(`asyncStorage/${name}`));
    }
    return { fileSystem, keyValueStorage };
}

/** Returns a copy of a DeviceStorage, in which the faults of `fileSystem` also stop the writes to AsyncStorage. */
export function copyStorage(storage, platform = storage.fileSystem.platform) {
    const fileSystem = createFakeFileSystem({ platform, entries: new Map(storage.fileSystem.entries) });
    const keyValueStorage = createFakeKeyValueStorage(new Map(storage.keyValueStorage.entries));

    async function setItem(key, value) {
        const fault = fileSystem.startMutation();
        if (fault) throw new Error(`setItem of key "${key}" failed with fault ${fault}`);
        await keyValueStorage.setItem(key, value);
    }

    return { fileSystem, keyValueStorage: { ...keyValueStorage, setItem } };
}

/** Starts the app on the sample. See `readSampleStorage` for `mode`. */
export function openSample(mode) {
    return createTestApp(readSampleStorage(mode));
}
