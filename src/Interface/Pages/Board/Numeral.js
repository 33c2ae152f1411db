import { Text } from 'Interface/Components';
import { colors } from 'res/themes';

/** The numeral font's digits sit this far below the middle of their line. */
const BASELINE_OFFSET_EM = 0.05;

/** Text that the board layout sizes, so the system font scale does not apply. `color` is a color value. */
export function Numeral({ fontSize, color = colors.white, style, ...textProps }) {
    return (
        <Text
            variant='numeral'
            allowFontScaling={false}
            numberOfLines={1}
            style={[{ fontSize, color, top: -fontSize * BASELINE_OFFSET_EM }, style]}
            {...textProps}
        />
    );
}
