import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { GLYPH_PATHS } from 'Domain/Gestures/Glyphs/glyphPaths';
import { colors } from 'res/themes';

/** Draws the stroke of `glyph`, with a dot where it starts. `color` is a color value. */
export function GlyphShape({ glyph, size = 40, color = colors.highlight }) {
    const points = GLYPH_PATHS[glyph];
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox='-10 -10 120 120'>
                <Polyline
                    points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                    fill='none'
                    stroke={color}
                    strokeWidth={8}
                    strokeLinecap='round'
                    strokeLinejoin='round'
                />
                <Circle cx={points[0].x} cy={points[0].y} r={8} fill={color} />
            </Svg>
        </View>
    );
}
