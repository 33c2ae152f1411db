import { strFromU8 } from 'fflate';

import { DOWNLOAD_DIRECTORY } from 'Constants/storage';
import { createCodedError } from 'Utils/errors';

const IMAGE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/images`;
const PENDING_SUFFIX = '.pending';
/** Some encoders pad a file after its end marker. */
const END_MARKER_SEARCH_BYTES = 64;

/** The query is a timestamp that changes between exports. Leaving it out keeps images cached across updates. */
export function getImagePath(url) {
    const urlPath = url.replace(/^https:\/\/[^/]*\/|\?.*$/g, '');
    return `${IMAGE_DIRECTORY}/${urlPath.replace(/[^\w.-]/g, '_')}`;
}

function isCompleteImage(binaryString) {
    const ending = binaryString.slice(-END_MARKER_SEARCH_BYTES);
    if (binaryString.startsWith('\xff\xd8')) return ending.includes('\xff\xd9');
    if (binaryString.startsWith('\x89PNG')) return ending.includes('IEND');
    return binaryString.startsWith('RIFF') && binaryString.startsWith('WEBP', 8);
}

/** Stores `bytes` atomically. Rejects with the code 'unrecognized' unless they are a JPEG, PNG or WebP file. */
export async function writeImage(files, path, bytes) {
    const binaryString = strFromU8(bytes, true);
    if (!isCompleteImage(binaryString)) throw createCodedError('unrecognized', `The body for ${path} is not an image`);
    await files.createDirectory(IMAGE_DIRECTORY);
    const pendingPath = path + PENDING_SUFFIX;
    try {
        await files.writeBase64(pendingPath, btoa(binaryString));
        await files.removePath(path);
        await files.moveFile(pendingPath, path);
    } catch (error) {
        // A failed move can leave a partial copy at `path` on Android.
        await Promise.allSettled([path, pendingPath].map(files.removePath));
        throw error;
    }
}

/** Resolves the `path` and `size` of each stored image. */
export async function listImages(files) {
    const entries = (await files.hasPath(IMAGE_DIRECTORY)) ? await files.listDirectory(IMAGE_DIRECTORY) : [];
    return entries
        .filter(({ name, size }) => size > 0 && !name.endsWith(PENDING_SUFFIX))
        .map(({ name, size }) => ({ path: `${IMAGE_DIRECTORY}/${name}`, size }));
}

export function removeImages(files) {
    return files.removePath(IMAGE_DIRECTORY);
}
