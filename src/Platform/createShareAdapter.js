/** Wraps the default export of react-native-share. */
export function createShareAdapter(shareLibrary) {
    /** Opens the share sheet with a JPEG image, as the file `name`.jpg. Also resolves when the sheet is cancelled. */
    async function shareJpeg(dataUrl, name) {
        await shareLibrary.open({
            url: dataUrl,
            type: 'image/jpeg',
            // Android reads `filename` and appends the extension. iOS reads `filenames` and does not.
            filename: name,
            filenames: [`${name}.jpg`],
            // The library's Android FileProvider covers the internal cache directory, but not the external one.
            useInternalStorage: true,
            failOnCancel: false
        });
    }

    return { shareJpeg };
}
