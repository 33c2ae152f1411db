import { useRef } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { CardFrame } from './CardFrame';
import { useCropHandles } from './useCropHandles';
import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { fitRect, getCropRect } from 'Domain/Camera/cropGeometry';
import { sizes } from 'res/themes';

const getRectStyle = ({ x, y, width, height }) => ({ position: 'absolute', left: x, top: y, width, height });

/** An invisible drag area. See `useCropHandles` for `handle`. */
function CropHandle({ handle, crop, photoRect }) {
    const { haptics } = useAdapters();
    const { copyCamera } = useManagers();
    const startCrop = useRef(crop);
    const pan = usePanGesture({
        runOnJS: true,
        minDistance: 0,
        onBegin: () => {
            startCrop.current = crop;
            haptics.triggerHaptic('tick');
        },
        onUpdate: ({ translationX, translationY }) => {
            const offset = { x: translationX / photoRect.width, y: translationY / photoRect.height };
            copyCamera.setCrop(handle.adjustCrop(startCrop.current, offset));
        }
    });

    return (
        <GestureDetector gesture={pan}>
            <View
                testID={`crop-${handle.name}`}
                collapsable={false}
                style={getRectStyle(handle.rect)}
                {...handle.accessibilityProps}
            />
        </GestureDetector>
    );
}

/** The photo and its crop, within a parent of `size`. The margin keeps every handle inside the parent. */
export function CropEditor({ size }) {
    const { files } = useAdapters();
    const photo = useManagerState('copyCamera', (state) => state.photo);
    const crop = useManagerState('copyCamera', (state) => state.crop);
    const photoRect = fitRect(photo.aspectRatio, size, sizes.pagePadding);
    const cropRect = getCropRect(crop, photoRect);
    const handles = useCropHandles(crop, cropRect);

    return (
        <>
            <Image
                aria-hidden
                source={{ uri: files.getFileUri(photo.path) }}
                fadeDuration={0}
                style={getRectStyle(photoRect)}
            />
            <CardFrame rect={cropRect} bounds={photoRect} hasEdgeMarks />
            {handles.map((handle) => (
                <CropHandle key={handle.name} handle={handle} crop={crop} photoRect={photoRect} />
            ))}
        </>
    );
}
