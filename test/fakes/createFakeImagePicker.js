/**
 * @typedef {{ base64: string, type: string, width: number, height: number }} LibraryPhoto An already converted photo.
 */

/**
 * A stand-in for react-native-image-picker, which leaves each photo in the temporary directory of `fileSystem`.
 * A launch uses the oldest queued result, else the result of `choosePhotos`. An empty selection is a cancellation.
 *
 * @param {(options: object) => Promise<LibraryPhoto[]>} [choosePhotos]
 */
export function createFakeImagePicker(fileSystem, choosePhotos = async () => []) {
    const queuedResults = [];
    let fileCount = 0;

    async function createAsset({ base64, type, width, height }) {
        const fileName = `picked-${fileCount++}.${type.replace('image/', '')}`;
        const path = `${fileSystem.TemporaryDirectoryPath}/${fileName}`;
        await fileSystem.writeFile(path, base64, 'base64');
        return { uri: `file://${path}`, fileName, type, width, height };
    }

    return {
        queuePhotos: (photos) => queuedResults.push({ photos }),
        queueError: (errorCode) => queuedResults.push({ errorCode }),

        async launchImageLibrary(options) {
            const { photos, errorCode } = queuedResults.shift() ?? { photos: await choosePhotos(options) };
            if (errorCode) return { errorCode };
            if (photos.length === 0) return { didCancel: true };
            return { assets: await Promise.all(photos.map(createAsset)) };
        }
    };
}
