import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from 'res/themes';

const SIZE = 76;
const CENTER = SIZE / 2;
const BODY_TOP = 42;
const PAPER_BOTTOM = 48;
const TOOTH_WIDTH = 4;
const PRINT_MARGIN = 4;

const DESK_SHAPE = { bodyWidth: 52, bodyHeight: 27, radius: 5, paperWidth: 32, paperTop: 9 };
const POCKET_SHAPE = { bodyWidth: 42, bodyHeight: 23, radius: 10, paperWidth: 24, paperTop: 15 };

function getPaperPath({ paperWidth, paperTop }, hasCutter) {
    const tooth = `l${TOOTH_WIDTH / 2} -2 l${TOOTH_WIDTH / 2} 2 `;
    const topEdge = hasCutter ? `h${paperWidth}` : tooth.repeat(paperWidth / TOOTH_WIDTH);
    return `M${CENTER - paperWidth / 2} ${PAPER_BOTTOM} V${paperTop} ${topEdge} V${PAPER_BOTTOM} Z`;
}

function CenteredRect({ width, ...rectProps }) {
    return <Rect x={CENTER - width / 2} width={width} {...rectProps} />;
}

/** A printer with a card coming out, in the three shades of `palette`. */
export function PrinterDrawing({ palette, isDeskModel, hasCutter }) {
    const shape = isDeskModel ? DESK_SHAPE : POCKET_SHAPE;
    const { bodyWidth, bodyHeight, radius, paperWidth, paperTop } = shape;
    const printWidth = paperWidth - 2 * PRINT_MARGIN;
    const artHeight = printWidth * 0.65;

    return (
        <View aria-hidden>
            <Svg width={SIZE} height={SIZE}>
                <Rect width={SIZE} height={SIZE} rx={20} fill={palette.dark} />
                <CenteredRect y={BODY_TOP} width={bodyWidth} height={bodyHeight} rx={radius} fill={palette.middle} />
                <CenteredRect y={PAPER_BOTTOM - 2} width={paperWidth + 6} height={4} rx={2} fill={palette.dark} />
                <Path d={getPaperPath(shape, hasCutter)} fill={colors.textPrimary} />
                <CenteredRect y={paperTop + 4} width={printWidth} height={2.5} rx={1} fill={palette.dark} />
                <CenteredRect y={paperTop + 9} width={printWidth} height={artHeight} rx={1.5} fill={palette.dark} />
                <CenteredRect y={paperTop + artHeight + 12} width={printWidth} height={1.5} fill={palette.dark} />
                <CenteredRect y={paperTop + artHeight + 16} width={printWidth} height={1.5} fill={palette.dark} />
                <Circle cx={CENTER} cy={paperTop + 9 + artHeight / 2} r={artHeight / 4} fill={colors.textPrimary} />
                <Circle cx={CENTER} cy={BODY_TOP + bodyHeight - 8} r={2.5} fill={palette.light} />
            </Svg>
        </View>
    );
}
