import { useImperativeHandle, useRef, useState } from 'react';

import { clampValue } from 'Utils/clampValue';

/** A card in the guide then has more pixels than the widest print has dots. */
const MAX_PHOTO_SIDE_PX = 1920;
const JPEG_QUALITY_PERCENT = 90;

/** Unzoomed, a card fills the guide at about 10 cm, which is closer than many cameras can focus. */
const ZOOM_FACTOR = 2;

/**
 * @typedef {object} CapturedPhoto
 * @property {string} uri The absolute path of a temporary JPEG whose pixels are upright.
 * @property {import('Domain/Camera/cropGeometry').Size} photoSize
 * @property {import('Domain/Camera/cropGeometry').Size} streamSize The preview stream, in sensor orientation.
 */

/**
 * A Photo has the sensor's orientation. Android rotates the pixels in `toImageAsync` and iOS in `resizeAsync`, so no
 * reader of the file depends on an EXIF orientation.
 */
async function saveUprightPhoto(photo) {
    let image;
    let resizedImage;
    try {
        image = await photo.toImageAsync();
        const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));
        const photoSize = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
        resizedImage = await image.resizeAsync(photoSize.width, photoSize.height);
        return { uri: await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT), photoSize };
    } finally {
        // At a scale of 1 both images share one Android bitmap, so neither is disposed before the file is written.
        [resizedImage, image, photo].forEach((nativeObject) => nativeObject?.dispose());
    }
}

/**
 * Wraps react-native-vision-camera, which `loadLibrary` returns. It is not called at launch, because importing the
 * library connects to the system's camera service.
 */
export function createCameraAdapter(loadLibrary) {
    /**
     * A preview of `device` that covers the view. It requires the camera permission. While the session is running,
     * `ref.current.capturePhoto()` resolves with a CapturedPhoto.
     */
    function CameraView({ ref, device, isActive, onRunningChange, onError, style }) {
        const { Camera, CommonResolutions, usePhotoOutput } = loadLibrary();
        const cameraRef = useRef(null);
        const [isRunning, setIsRunning] = useState(false);
        const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg' });

        useImperativeHandle(ref, () => ({
            async capturePhoto() {
                const streamSize = cameraRef.current.preview.previewOutput.currentResolution;
                const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
                const { uri, photoSize } = await saveUprightPhoto(photo);
                // `currentResolution` is undefined on iOS when the connection has no format description.
                return { uri, photoSize, streamSize: streamSize ?? photoSize };
            }
        }));

        function reportRunning(isNowRunning) {
            setIsRunning(isNowRunning);
            onRunningChange(isNowRunning);
        }

        return (
            <Camera
                ref={cameraRef}
                device={device}
                outputs={[photoOutput]}
                isActive={isActive}
                // The device orientation is arbitrary while a phone is held flat above a table.
                orientationSource='interface'
                resizeMode='cover'
                // Android's default SurfaceView ignores rounded corners and page transitions.
                implementationMode='compatible'
                // Android rejects a zoom request while the camera is closed, and reports an unknown maxZoom as 0.
                zoom={isRunning ? clampValue(device.maxZoom, 1, ZOOM_FACTOR) : undefined}
                enableNativeTapToFocusGesture={device.supportsFocusMetering}
                onStarted={() => reportRunning(true)}
                onStopped={() => reportRunning(false)}
                onError={onError}
                style={style}
            />
        );
    }

    return {
        CameraView,
        /** Resolves with the `device` for CameraView, or undefined when there is no back camera. */
        findDevice: () => loadLibrary().getDefaultCameraDevice('back')
    };
}
