/**
 * @typedef {object} Graphics
 * @property {() => Promise<object>} loadSkia Resolves with React Native Skia's `Skia` object.
 * @property {(fontName: string) => Promise<object>} loadTypeface Resolves with the SkTypeface of a file in
 *     res/fonts. Typefaces are shared, so callers do not dispose them.
 */

/**
 * @param {object} source
 * @param {() => Promise<object>} source.loadSkia
 * @param {(fileName: string) => Promise<string>} source.readFontFile Resolves with base64.
 * @returns {Graphics}
 */
export function createGraphicsAdapter({ loadSkia, readFontFile }) {
    const typefaces = new Map();

    async function readTypeface(fontName) {
        const [skia, base64] = await Promise.all([loadSkia(), readFontFile(`${fontName}.ttf`)]);
        const data = skia.Data.fromBase64(base64);
        const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
        data.dispose();
        if (!typeface) throw new Error(`fontName "${fontName}" does not name a readable font`);
        return typeface;
    }

    function loadTypeface(fontName) {
        if (!typefaces.has(fontName)) {
            const typeface = readTypeface(fontName);
            typeface.catch(() => typefaces.delete(fontName));
            typefaces.set(fontName, typeface);
        }
        return typefaces.get(fontName);
    }

    return { loadSkia, loadTypeface };
}

/**
 * Returns a `readFontFile` for the fonts that the native projects link for Text. Skia's own `Data.fromURI` would
 * need a second copy of each font as a Metro asset, and never settles on Android when a read fails.
 *
 * @param {object} fileSystem @dr.pogodin/react-native-fs
 * @param {'ios' | 'android'} platformName
 */
export function createLinkedFontReader(fileSystem, platformName) {
    return (fileName) =>
        platformName === 'android'
            ? fileSystem.readFileAssets(`fonts/${fileName}`, 'base64')
            : fileSystem.readFile(`${fileSystem.MainBundlePath}/${fileName}`, 'base64');
}
