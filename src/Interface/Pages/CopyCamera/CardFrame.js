import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import styles from './style';
import { colors } from 'res/themes';

const MARK_LENGTH = 24;

function createOutline({ x, y, width, height }) {
    return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

function createCornerMarks({ x, y, width, height }) {
    const createMark = (cornerX, cornerY, directionX, directionY) =>
        `M${cornerX + directionX * MARK_LENGTH} ${cornerY}H${cornerX}v${directionY * MARK_LENGTH}`;
    return [
        createMark(x, y, 1, 1),
        createMark(x + width, y, -1, 1),
        createMark(x, y + height, 1, -1),
        createMark(x + width, y + height, -1, -1)
    ].join('');
}

function createEdgeMarks({ x, y, width, height }) {
    const horizontalMarks = [y, y + height].map((edgeY) => `M${x + (width - MARK_LENGTH) / 2} ${edgeY}h${MARK_LENGTH}`);
    const verticalMarks = [x, x + width].map((edgeX) => `M${edgeX} ${y + (height - MARK_LENGTH) / 2}v${MARK_LENGTH}`);
    return [...horizontalMarks, ...verticalMarks].join('');
}

/** Outlines `rect` and dims the rest of `bounds`. It fills its parent and ignores touches. */
export function CardFrame({ rect, bounds, hasEdgeMarks = false }) {
    const marks = createCornerMarks(rect) + (hasEdgeMarks ? createEdgeMarks(rect) : '');

    return (
        <View aria-hidden style={styles.cardFrame}>
            <Svg width='100%' height='100%'>
                <Path
                    d={createOutline(bounds) + createOutline(rect)}
                    fill={colors.background}
                    fillOpacity={0.58}
                    fillRule='evenodd'
                />
                <Path d={createOutline(rect)} fill='none' stroke={colors.white} strokeOpacity={0.7} />
                <Path
                    d={marks}
                    fill='none'
                    stroke={colors.highlight}
                    strokeWidth={5}
                    strokeLinecap='round'
                    strokeLinejoin='round'
                />
            </Svg>
        </View>
    );
}
