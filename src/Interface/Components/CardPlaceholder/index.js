import Sparkles from 'lucide-react-native/icons/sparkles';
import { useId, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { createStyles } from './style';
import { ManaText } from '../ManaText';
import { Text } from '../Text';
import { placeholderColors } from 'res/themes/cardPlaceholder';

const MIN_WIDTH_FOR_NAME = 72;
const MIN_WIDTH_FOR_RULES = 180;
const RULES_LINE_LIMIT = 6;
const ICON_WIDTH_FRACTION = 0.36;

function Glow({ palette }) {
    const gradientId = useId();
    return (
        <View style={StyleSheet.absoluteFill}>
            <Svg width='100%' height='100%' viewBox='0 0 1 1' preserveAspectRatio='none'>
                <Defs>
                    <RadialGradient id={gradientId} cx='50%' cy='42%' r='70%'>
                        <Stop offset='0' stopColor={palette.middle} />
                        <Stop offset='1' stopColor={palette.dark} />
                    </RadialGradient>
                </Defs>
                <Rect width='1' height='1' fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

/** A drawn card in the colors of `face`, with as much of its text as is legible at `width`. */
export function CardPlaceholder({
    face,
    cardColors = face?.colors ?? [],
    icon: LucideIcon = Sparkles,
    photoUri,
    width,
    style
}) {
    const styles = useMemo(() => createStyles(width), [width]);
    const palette = placeholderColors[cardColors.join('')] ?? placeholderColors.multicolored;
    const hasName = Boolean(face) && width >= MIN_WIDTH_FOR_NAME;
    const hasRules = Boolean(face) && width >= MIN_WIDTH_FOR_RULES;

    return (
        <View aria-hidden style={[styles.card, style]}>
            <View style={styles.frame}>
                {photoUri ? (
                    <Image source={{ uri: photoUri }} style={[StyleSheet.absoluteFill, styles.photo]} />
                ) : (
                    <Glow palette={palette} />
                )}
                <View style={styles.titlePlate}>
                    {hasName && (
                        <Text isCentered numberOfLines={1} allowFontScaling={false} style={styles.title}>
                            {face.name}
                        </Text>
                    )}
                </View>
                <View style={styles.illustration}>
                    {!photoUri && (
                        <LucideIcon size={width * ICON_WIDTH_FRACTION} color={palette.light} strokeWidth={1.4} />
                    )}
                </View>
                <View style={styles.textPlate}>
                    {hasRules && (
                        <Text numberOfLines={1} allowFontScaling={false} style={styles.typeLine}>
                            {face.typeLine}
                        </Text>
                    )}
                    {hasRules && face.text !== '' && (
                        <ManaText numberOfLines={RULES_LINE_LIMIT} allowFontScaling={false} style={styles.rules}>
                            {face.text}
                        </ManaText>
                    )}
                    {hasName && face.power !== null && (
                        <Text allowFontScaling={false} style={[styles.title, styles.stats]}>
                            {[face.power, face.toughness].join('/')}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
