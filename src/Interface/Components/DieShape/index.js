import { View } from 'react-native';
import Svg, { Circle, Polygon, Text as SvgText } from 'react-native-svg';

import { DIE_DRAWINGS } from './facets';
import { colors, fonts } from 'res/themes';
import { coinColors, dieColors } from 'res/themes/dice';

const COIN_DRAWING = { textY: 50, fontSize: 22 };
const HALF_CAP_HEIGHT_EM = 0.35;

function Coin() {
    return (
        <>
            <Circle cx={50} cy={50} r={47} fill={coinColors.rim} stroke={coinColors.edge} strokeWidth={0.8} />
            <Circle cx={50} cy={50} r={43} fill='none' stroke={coinColors.face} strokeWidth={3} strokeDasharray='1 2' />
            <Circle cx={50} cy={50} r={39} fill={coinColors.face} stroke={coinColors.edge} strokeWidth={0.8} />
        </>
    );
}

function Facets({ facetGroups }) {
    return facetGroups.flatMap((polygons, colorIndex) =>
        polygons.map((points) => (
            <Polygon
                key={points}
                points={points}
                fill={dieColors.facets[colorIndex]}
                stroke={dieColors.edge}
                strokeWidth={0.8}
                strokeLinejoin='round'
            />
        ))
    );
}

/** Draws the die with `sideCount` sides, or the coin when it is null, showing `valueText`. */
export function DieShape({ sideCount, valueText, size }) {
    const { facetGroups, textY, fontSize } = DIE_DRAWINGS[sideCount] ?? COIN_DRAWING;
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox='0 0 100 100'>
                {facetGroups ? <Facets facetGroups={facetGroups} /> : <Coin />}
                <SvgText
                    x={50}
                    y={textY + fontSize * HALF_CAP_HEIGHT_EM}
                    textAnchor='middle'
                    fontFamily={fonts.numeralBold}
                    fontSize={fontSize}
                    fill={colors.textOnAccent}
                >
                    {valueText}
                </SvgText>
            </Svg>
        </View>
    );
}
