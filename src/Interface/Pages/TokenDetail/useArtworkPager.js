import { useEffect } from 'react';
import { useCompetingGestures, useLongPressGesture, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSlideIndex } from './pagerLayout';
import { durations } from 'res/themes';

const TOUCH_SLOP_DP = 10;
const LONG_PRESS_DURATION_MS = 450;
const FLING_PROJECTION_SECONDS = 0.2;
const MAX_OVERSCROLL_SLIDES = 0.2;
const SNAP_ANIMATION = { duration: durations.normal, easing: Easing.out(Easing.cubic) };

/** Returns the pager's gesture and `position`, the fractional index of the centered slide. */
export function useArtworkPager({ slides, index, layout, actions }) {
    const { selectIndex, toggleExclusion, togglePin } = actions;
    const { stride } = layout;
    const lastIndex = slides.length - 1;
    const position = useSharedValue(index);

    useEffect(() => {
        position.set(withTiming(index, SNAP_ANIMATION));
    }, [position, index]);

    /** A press on a neighboring slide centers it instead of changing its preference. */
    function handlePress(x, isLongPress) {
        const pressedIndex = getSlideIndex(x, index, layout);
        if (!slides[pressedIndex]?.artwork) return;
        if (pressedIndex !== index) selectIndex(pressedIndex);
        else if (isLongPress) togglePin();
        else toggleExclusion();
    }

    const pan = usePanGesture({
        activeOffsetX: [-TOUCH_SLOP_DP, TOUCH_SLOP_DP],
        failOffsetY: [-2 * TOUCH_SLOP_DP, 2 * TOUCH_SLOP_DP],
        onUpdate: ({ changeX }) => {
            position.set(
                clamp(position.get() - changeX / stride, -MAX_OVERSCROLL_SLIDES, lastIndex + MAX_OVERSCROLL_SLIDES)
            );
        },
        onDeactivate: ({ velocityX }) => {
            const flingSlides = clamp((-velocityX * FLING_PROJECTION_SECONDS) / stride, -0.5, 0.5);
            const targetIndex = clamp(Math.round(position.get() + flingSlides), 0, lastIndex);
            position.set(withTiming(targetIndex, SNAP_ANIMATION));
            scheduleOnRN(selectIndex, targetIndex);
        }
    });
    const longPress = useLongPressGesture({
        minDuration: LONG_PRESS_DURATION_MS,
        maxDistance: TOUCH_SLOP_DP,
        onActivate: ({ x }) => scheduleOnRN(handlePress, x, true)
    });
    const tap = useTapGesture({
        maxDistance: TOUCH_SLOP_DP,
        onActivate: ({ x }) => scheduleOnRN(handlePress, x, false)
    });

    return { position, gesture: useCompetingGestures(pan, longPress, tap) };
}
