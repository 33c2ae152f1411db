/** Failures that may pass by themselves, so the request is worth repeating. */
export const NETWORK_ERROR_CODES = ['offline', 'timeout', 'serverError', 'rateLimited'];

/** Failures of one reply, which say nothing about other requests. */
export const REPLY_ERROR_CODES = ['refused', 'unrecognized', 'truncated', 'corrupt'];

// Android names ENOSPC in the message. iOS puts the error's domain and number in the code.
const DISK_FULL_PATTERN = /ENOSPC|NSCocoaErrorDomain:640\b|NSPOSIXErrorDomain:28\b/;
const LOW_SPACE_BYTES = 50e6;

/** @param {Error} error A rejection of react-native-fs. */
export function isDiskFullError(error) {
    return error.code === 'diskFull' || DISK_FULL_PATTERN.test(`${error.code} ${error.message}`);
}

/** Resolves the cause of a failure to download and store something: a code above, 'diskFull' or 'saveFailed'. */
export async function getDownloadErrorCode(error, files) {
    if ([...NETWORK_ERROR_CODES, ...REPLY_ERROR_CODES].includes(error.code)) return error.code;
    // On iOS, writeFile and appendFile do not report why they failed, so the free space has to tell.
    const freeBytes = await files.getFreeSpace().catch(() => Infinity);
    return isDiskFullError(error) || freeBytes < LOW_SPACE_BYTES ? 'diskFull' : 'saveFailed';
}
