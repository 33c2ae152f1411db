import { readCatalogFile, serializeFile } from './catalogFiles';
import { hasCompleteJson } from '../hasCompleteJson';
import { DOWNLOAD_DIRECTORY } from 'Constants/storage';

// Each update builds a numbered directory, a generation, beside the current one. A generation is complete once its
// manifest is, and the manifest is written last, so a crash leaves either the old or the new catalog.

const CATALOG_DIRECTORY = `${DOWNLOAD_DIRECTORY}/catalog`;

const getDirectory = (generation) => `${CATALOG_DIRECTORY}/${generation}`;
const getManifestPath = (directory) => `${directory}/manifest.json`;

async function listGenerations(files) {
    const entries = (await files.hasPath(CATALOG_DIRECTORY)) ? await files.listDirectory(CATALOG_DIRECTORY) : [];
    const generations = entries.map(({ name }) => Number(name)).filter(Number.isInteger);
    return generations.sort((first, second) => second - first);
}

/** Resolves the directory of the newest complete generation, or null. */
export async function findCurrentGeneration(files) {
    for (const directory of (await listGenerations(files)).map(getDirectory)) {
        if (await hasCompleteJson(files, getManifestPath(directory))) return directory;
    }
    return null;
}

/** Resolves whether the newest generation is incomplete. At launch, this means that an update was killed. */
export async function hasUnfinishedGeneration(files) {
    const [newestDirectory] = (await listGenerations(files)).map(getDirectory);
    return newestDirectory !== undefined && !(await hasCompleteJson(files, getManifestPath(newestDirectory)));
}

/** Resolves the directory of a new, empty generation. */
export async function createGeneration(files) {
    const [newestGeneration = 0] = await listGenerations(files);
    const directory = getDirectory(newestGeneration + 1);
    await files.createDirectory(directory);
    return directory;
}

export function commitGeneration(files, directory, manifest) {
    return files.writeText(getManifestPath(directory), serializeFile(manifest));
}

export function readManifest(files, directory) {
    return readCatalogFile(files, getManifestPath(directory));
}

/** Removes superseded and unfinished generations. Never rejects: the next launch or update tries again. */
export async function removeStaleGenerations(files) {
    try {
        const currentDirectory = await findCurrentGeneration(files);
        for (const directory of (await listGenerations(files)).map(getDirectory)) {
            if (directory !== currentDirectory) await files.removePath(directory);
        }
    } catch {
        // A stale generation is never read, so it only occupies space.
    }
}
