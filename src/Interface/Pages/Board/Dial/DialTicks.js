import { memo } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { DIAL_STEP_DEGREES } from 'Domain/Gestures/Pointers/dial';
import { colors } from 'res/themes';
import { boardColors } from 'res/themes/board';

const TICK_ANGLES = Array.from({ length: 36 }, (_, index) => index * 10);
const STEP_TICK_PROPS = { y2: -34, stroke: colors.link, strokeWidth: 2 };
const MINOR_TICK_PROPS = { y2: -39, stroke: boardColors.dialTick, strokeWidth: 1.2 };

export const DialTicks = memo(({ radius }) => (
    <Svg width={2 * radius} height={2 * radius} viewBox='-50 -50 100 100'>
        <Circle r={49.5} fill={colors.surface} stroke={colors.selected} />
        {TICK_ANGLES.map((angle) => (
            <Line
                key={angle}
                y1={-43}
                strokeLinecap='round'
                transform={`rotate(${angle})`}
                {...(angle % DIAL_STEP_DEGREES === 0 ? STEP_TICK_PROPS : MINOR_TICK_PROPS)}
            />
        ))}
    </Svg>
));
