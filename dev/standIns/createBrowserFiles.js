import { strToU8 } from 'fflate';
import { del, entries, set } from 'idb-keyval';

import { createFileAdapter } from 'Platform/createFileAdapter';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';

/** Runs the shipped file adapter on the in-memory file system, which IndexedDB keeps across reloads. */
export async function createBrowserFiles(fetchUrl) {
    const objectUrls = new Map();
    const fileSystem = createFakeFileSystem({
        entries: new Map(await entries()),
        fetchUrl,
        onChange(path, content) {
            objectUrls.delete(path);
            return content === undefined ? del(path) : set(path, content);
        }
    });

    /** A browser cannot load a file:// address, so images get an object URL. */
    function getFileUri(relativePath) {
        const path = `${fileSystem.DocumentDirectoryPath}/${relativePath}`;
        if (!objectUrls.has(path)) {
            const bytes = strToU8(fileSystem.entries.get(path) ?? '', true);
            objectUrls.set(path, URL.createObjectURL(new Blob([bytes])));
        }
        return objectUrls.get(path);
    }

    return { fileSystem, files: { ...createFileAdapter(fileSystem), getFileUri } };
}
