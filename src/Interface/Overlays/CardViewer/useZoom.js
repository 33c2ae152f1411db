import { useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from 'res/themes';

const FITTED_VIEW = { x: 0, y: 0, scale: 1 };
const TOGGLED_SCALE = 2.2;
const MAX_SCALE = 4;

/** Limits the offset so that the content leaves no gap along an axis on which it exceeds the viewport. */
function constrainView({ x, y, scale }, { viewport, content }) {
    'worklet';
    const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
    const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
}

/** Returns `view` at `scale`, with the content under the viewport point `focus` unmoved. */
function scaleView(view, scale, focus, sizes) {
    'worklet';
    const focusX = focus.x - sizes.viewport.width / 2;
    const focusY = focus.y - sizes.viewport.height / 2;
    const ratio = scale / view.scale;
    return constrainView(
        { x: focusX + (view.x - focusX) * ratio, y: focusY + (view.y - focusY) * ratio, scale },
        sizes
    );
}

/** Pinch, pan and double-tap for content of `sizes.content` that is centered in `sizes.viewport`. */
export function useZoom(sizes) {
    const view = useSharedValue(FITTED_VIEW);
    const [isZoomed, setIsZoomed] = useState(false);

    function animateView(targetView) {
        view.set(withTiming(targetView, { duration: durations.normal }));
        setIsZoomed(targetView.scale > 1);
    }

    function toggleZoom(focus = { x: sizes.viewport.width / 2, y: sizes.viewport.height / 2 }) {
        animateView(isZoomed ? FITTED_VIEW : scaleView(FITTED_VIEW, TOGGLED_SCALE, focus, sizes));
    }

    const pinch = usePinchGesture({
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            const scale = clamp(view.get().scale * scaleChange, 1, MAX_SCALE);
            view.set(scaleView(view.get(), scale, { x: focalX, y: focalY }, sizes));
        },
        onDeactivate: () => scheduleOnRN(setIsZoomed, view.get().scale > 1)
    });
    const pan = usePanGesture({
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) => {
            const { x, y, scale } = view.get();
            view.set(constrainView({ x: x + changeX, y: y + changeY, scale }, sizes));
        }
    });
    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        maxDistance: 24,
        onActivate: ({ x, y }) => scheduleOnRN(toggleZoom, { x, y })
    });

    const zoomStyle = useAnimatedStyle(() => {
        const { x, y, scale } = view.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return {
        gesture: useSimultaneousGestures(pinch, pan, doubleTap),
        zoomStyle,
        isZoomed,
        toggleZoom,
        resetZoom: () => animateView(FITTED_VIEW)
    };
}
