import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

const DEVICE = { maxZoom: 8, supportsFocusMetering: true };

/** In sensor orientation. The aspect ratios differ, as they do on many phones. */
const PHOTO_SIZE = { width: 4032, height: 3024 };
export const STREAM_SIZE = { width: 1920, height: 1080 };

const GRAY_PIXEL_PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==';

/**
 * @typedef {object} Scene What the camera is pointed at.
 * @property {() => boolean} isPortrait The orientation of the interface.
 * @property {(size: { width: number, height: number }) => string} encodePhoto Returns an upright image as base64.
 * @property {React.ComponentType} Preview
 */
const BLANK_SCENE = { isPortrait: () => true, encodePhoto: () => GRAY_PIXEL_PNG, Preview: () => null };

/** A stand-in for react-native-vision-camera, which saves photos to the temporary directory of `fileSystem`. */
export function createFakeVisionCamera(fileSystem, scene = BLANK_SCENE) {
    const faults = { isMissing: false, isSessionFailing: false };
    const session = { isRunning: false };
    const undisposedObjects = new Set();
    let fileCount = 0;

    function createNativeObject(members) {
        const nativeObject = { ...members, dispose: () => undisposedObjects.delete(nativeObject) };
        undisposedObjects.add(nativeObject);
        return nativeObject;
    }

    function createImage(width, height) {
        return createNativeObject({
            width,
            height,
            resizeAsync: async (nextWidth, nextHeight) => createImage(nextWidth, nextHeight),
            async saveToTemporaryFileAsync(format) {
                const path = `${fileSystem.TemporaryDirectoryPath}/captured-${fileCount++}.${format}`;
                await fileSystem.writeFile(path, scene.encodePhoto({ width, height }), 'base64');
                return path;
            }
        });
    }

    const photoOutput = {
        async capturePhoto() {
            if (!session.isRunning) throw new Error('capturePhoto requires a running session');
            const { width, height } = PHOTO_SIZE;
            const toImageAsync = async () =>
                scene.isPortrait() ? createImage(height, width) : createImage(width, height);
            return createNativeObject({ width, height, toImageAsync });
        }
    };

    function Camera({ ref, isActive, onStarted, onStopped, onError }) {
        useImperativeHandle(ref, () => ({ preview: { previewOutput: { currentResolution: STREAM_SIZE } } }));

        const startSession = useEffectEvent(() => {
            session.isRunning = !faults.isSessionFailing;
            if (session.isRunning) onStarted();
            else onError(new Error('The camera session failed to start'));
        });
        const stopSession = useEffectEvent(() => {
            session.isRunning = false;
            onStopped();
        });

        useEffect(() => {
            if (!isActive) return undefined;
            startSession();
            return () => stopSession();
        }, [isActive]);

        return isActive ? <scene.Preview /> : null;
    }

    return {
        faults,
        session,
        undisposedObjects,

        Camera,
        CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
        getDefaultCameraDevice: async () => (faults.isMissing ? undefined : DEVICE),
        usePhotoOutput: () => photoOutput
    };
}
