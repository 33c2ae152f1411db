import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from 'res/themes';
import { paperColors } from 'res/themes/prints';

/** A cut piece beside a dimension line that spans its whole length, blank margin included. */
export function PieceDrawing() {
    return (
        <View aria-hidden>
            <Svg width={84} height={74} viewBox='0 0 84 74'>
                <Rect x={0} y={1} width={64} height={72} fill={paperColors.sheet} />
                <Rect
                    x={12}
                    y={12}
                    width={40}
                    height={57}
                    rx={3}
                    fill='none'
                    stroke={paperColors.ink}
                    strokeWidth={1.5}
                />
                <Rect x={17} y={18} width={30} height={22} fill={paperColors.ink} opacity={0.3} />
                <Path d='M17 48h30M17 54h30M17 60h18' stroke={paperColors.ink} strokeWidth={2} />
                <Path
                    d='M69 1h14M69 73h14M76 3v68M72 9l4-6 4 6M72 65l4 6 4-6'
                    fill='none'
                    stroke={colors.highlight}
                    strokeWidth={1.5}
                    strokeLinejoin='round'
                />
            </Svg>
        </View>
    );
}
