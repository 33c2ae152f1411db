import { createCodedError } from 'Utils/errors';

const MAX_PHOTO_SIDE_PX = 1280;

const PICKER_OPTIONS = {
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
    // Below 1, both platforms re-encode even a small photo, which turns HEIC into JPEG. PNG keeps its alpha channel.
    quality: 0.9,
    assetRepresentationMode: 'compatible'
};

// Every other type holds JPEG data, although Android still reports a converted photo as image/heic.
const EXTENSION_BY_TYPE = { 'image/png': 'png', 'image/gif': 'gif' };

/** Wraps react-native-image-picker. */
export function createPhotoPicker(imagePicker) {
    /**
     * Resolves with temporary files, none when the player cancels. Android's fallback picker ignores `maxCount`.
     * Rejects with the `code` 'permissionDenied' or 'failed'.
     *
     * @returns {Promise<{ uri: string, extension: string, isReadable: boolean }[]>}
     */
    async function pickPhotos(maxCount) {
        const response = await imagePicker.launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
        if (response.errorCode) {
            const code = response.errorCode === 'permission' ? 'permissionDenied' : 'failed';
            throw createCodedError(code, `launchImageLibrary failed: ${response.errorMessage ?? response.errorCode}`);
        }
        if (response.didCancel) return [];

        // A photo that cannot be loaded or decoded is still returned, with a width of 0 on iOS and -1 on Android.
        return response.assets.map(({ uri, type, width }) => ({
            uri,
            extension: EXTENSION_BY_TYPE[type] ?? 'jpg',
            isReadable: width > 0
        }));
    }

    return { pickPhotos };
}
