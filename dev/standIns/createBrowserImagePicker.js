import { createFakeImagePicker } from 'test/fakes/createFakeImagePicker';

function chooseFiles({ selectionLimit }) {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        Object.assign(input, { type: 'file', accept: 'image/*', multiple: selectionLimit !== 1 });
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

/** Downscales and re-encodes `file` as the library does on iOS, where an undecodable file has a size of 0. */
async function convertFile(file, { maxWidth, maxHeight, quality }) {
    const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
    const bitmap = await createImageBitmap(file).catch(() => null);
    if (!bitmap) return { base64: '', type, width: 0, height: 0 };

    const scale = Math.min(1, maxWidth / bitmap.width, maxHeight / bitmap.height);
    const size = { width: Math.floor(bitmap.width * scale), height: Math.floor(bitmap.height * scale) };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, size.width, size.height);
    const [, base64] = canvas.toDataURL(type, quality).split(',');
    return { base64, type, ...size };
}

/** A stand-in for react-native-image-picker that opens the browser's file chooser. */
export function createBrowserImagePicker(fileSystem) {
    return createFakeImagePicker(fileSystem, async (options) => {
        const files = await chooseFiles(options);
        return Promise.all(files.map((file) => convertFile(file, options)));
    });
}
