import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { DEMO_BOARD } from './demonstrations';
import { colors, fonts, seatColors } from 'res/themes';

const { width, height, dialRadius } = DEMO_BOARD;
const SEAT_WIDTH = width / 2 - 2;
const SEAT_HEIGHT = height / 2 - 2;
const LIFE_TOTAL = 40;
const ATTACKER_SEAT_INDEX = 3;
const STRIP_AMOUNTS = [1, 2, 3, 4, 5];
/** A plus sign above the life total and a minus sign below it. */
const LIFE_SIGNS_PATH = `M${SEAT_WIDTH / 2},8 v8 m-4,-4 h8 m-8,${SEAT_HEIGHT - 24} h8`;
const NUMERAL_PROPS = { textAnchor: 'middle', fontFamily: fonts.numeralBold, fill: colors.white };

const SEATS = [
    { x: 0, y: 0, rotation: 180 },
    { x: width - SEAT_WIDTH, y: 0, rotation: 180 },
    { x: width - SEAT_WIDTH, y: height - SEAT_HEIGHT, rotation: 0 },
    { x: 0, y: height - SEAT_HEIGHT, rotation: 0 }
];

function DamageStrip() {
    return (
        <G transform='translate(172 92)'>
            <Rect width={138} height={72} rx={10} fill={seatColors[ATTACKER_SEAT_INDEX].middle} />
            {STRIP_AMOUNTS.map((amount, index) => (
                <SvgText key={amount} x={20 + index * 23.5} y={30} fontSize={18} {...NUMERAL_PROPS}>
                    {amount}
                </SvgText>
            ))}
        </G>
    );
}

export function MiniatureBoard({ hasStrip }) {
    const center = { cx: width / 2, cy: height / 2 };
    return (
        <>
            {SEATS.map(({ x, y, rotation }, seatIndex) => (
                <G
                    key={seatIndex}
                    transform={`translate(${x} ${y}) rotate(${rotation} ${SEAT_WIDTH / 2} ${SEAT_HEIGHT / 2})`}
                >
                    <Rect
                        width={SEAT_WIDTH}
                        height={SEAT_HEIGHT}
                        rx={14}
                        fill={seatColors[seatIndex].middle}
                        opacity={0.6}
                    />
                    <SvgText x={SEAT_WIDTH / 2} y={57} fontSize={44} opacity={0.85} {...NUMERAL_PROPS}>
                        {LIFE_TOTAL}
                    </SvgText>
                    <Path d={LIFE_SIGNS_PATH} stroke={colors.white} strokeWidth={1.5} strokeLinecap='round' />
                </G>
            ))}
            {hasStrip && <DamageStrip />}
            <Circle {...center} r={dialRadius} fill={colors.surface} stroke={colors.background} strokeWidth={3} />
            <Circle
                {...center}
                r={dialRadius - 6}
                fill='none'
                stroke={colors.link}
                strokeWidth={4}
                strokeDasharray='1 5.28'
            />
            <Circle {...center} r={dialRadius / 2} fill={colors.accentStart} />
        </>
    );
}
