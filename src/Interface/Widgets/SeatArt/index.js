import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import styles from './style';
import { useManagerState } from 'App/AppContext';
import { useCachedImage } from 'Interface/hooks/useCachedImage';
import { radii, seatColors } from 'res/themes';

/** Covers its parent with the seat's darkened art, inside a rim of the seat's color. Draws nothing without art. */
export const SeatArt = memo(({ seatIndex, borderRadius = radii.seat }) => {
    const source = useManagerState('seatArt', (state) => state.artBySeat[seatIndex]?.source);
    const { uri } = useCachedImage(source);
    if (!uri) return null;

    const { middle } = seatColors[seatIndex];
    return (
        <View aria-hidden testID={`seat-${seatIndex + 1}-art`} style={styles.layer}>
            <Image source={{ uri }} resizeMode='cover' style={StyleSheet.absoluteFill} />
            <View
                style={[styles.scrim, { borderRadius, borderColor: middle, boxShadow: `inset 0 0 22px ${middle}` }]}
            />
        </View>
    );
});
