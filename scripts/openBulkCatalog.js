import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDiskFileSystem } from './createDiskFileSystem';
import { commitGeneration, createGeneration, findCurrentGeneration } from 'Data/Catalog/catalogGenerations';
import { importBulkFile } from 'Data/Catalog/importBulkFile';
import { createCatalogManager } from 'Managers/CatalogManager';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { systemClock } from 'Platform/systemClock';
import { createBulkFile, SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { nodeEventLoop } from 'test/fakes/nodeEventLoop';

const CACHE_DIRECTORY = path.join(tmpdir(), 'spellslip-catalogs');
const BULK_FILE_NAME = 'bulk.jsonl.gz';

function createAdapters(rootDirectory) {
    return {
        files: createFileAdapter(createDiskFileSystem(rootDirectory)),
        clock: systemClock,
        eventLoop: nodeEventLoop
    };
}

/** Returns a digest of `bulkFile` and of every project module that the import depends on. */
function getCacheKey(bulkFile) {
    const hash = createHash('sha1').update(bulkFile);
    const entryPaths = ['importBulkFile', 'catalogGenerations'].map((name) => `../src/Data/Catalog/${name}`);
    const modules = new Set(entryPaths.map((entryPath) => require.cache[require.resolve(entryPath)]));
    for (const { filename, children } of modules) {
        hash.update(readFileSync(filename));
        children.filter((child) => !child.filename.includes('node_modules')).forEach((child) => modules.add(child));
    }
    return hash.digest('hex');
}

/** Builds in a temporary directory, so that another process never sees a partial `rootDirectory`. */
async function importIntoDirectory(bulkFile, rootDirectory) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const pendingDirectory = mkdtempSync(`${rootDirectory}-`);
    try {
        const adapters = createAdapters(pendingDirectory);
        const directory = await createGeneration(adapters.files);
        writeFileSync(path.join(pendingDirectory, BULK_FILE_NAME), bulkFile);
        const counts = await importBulkFile(adapters, { bulkPath: BULK_FILE_NAME, directory, onProgress() {} });
        await adapters.files.removePath(BULK_FILE_NAME);
        await commitGeneration(adapters.files, directory, counts);
        if (!existsSync(rootDirectory)) renameSync(pendingDirectory, rootDirectory);
    } finally {
        rmSync(pendingDirectory, { recursive: true, force: true });
    }
}

/** Returns the bytes of the bulk file at `bulkFilePath`, or of the sample cards without one. */
export function readBulkFile(bulkFilePath) {
    return bulkFilePath ? readFileSync(bulkFilePath) : createBulkFile(SAMPLE_RECORDS);
}

/**
 * Imports a bulk file through the app's own code. The result is kept in the system's temporary directory, and reused
 * until the file or that code changes.
 *
 * @returns {Promise<{ catalog: object, catalogDirectory: string }>} The loaded catalog manager and its files.
 */
export async function openBulkCatalog(bulkFilePath) {
    const bulkFile = readBulkFile(bulkFilePath);
    const rootDirectory = path.join(CACHE_DIRECTORY, getCacheKey(bulkFile));
    if (!existsSync(rootDirectory)) await importIntoDirectory(bulkFile, rootDirectory);

    const adapters = createAdapters(rootDirectory);
    const catalog = createCatalogManager({
        adapters,
        notices: { showNotice: ({ message }) => console.error(message) }
    });
    await catalog.loadState();
    if (catalog.store.getState().status !== 'ready') throw new Error(`${rootDirectory} is unreadable; delete it`);
    return { catalog, catalogDirectory: path.join(rootDirectory, await findCurrentGeneration(adapters.files)) };
}
