import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import styles from './style';
import { paperColors } from 'res/themes/prints';

const TOOTH_WIDTH = 8;
const TOOTH_HEIGHT = 4;

function createOutline(width, height) {
    const toothCount = Math.max(1, Math.round(width / TOOTH_WIDTH));
    const step = width / toothCount / 2;
    const topEdge = `l${step} ${-TOOTH_HEIGHT}l${step} ${TOOTH_HEIGHT}`.repeat(toothCount);
    const bottomEdge = `l${-step} ${TOOTH_HEIGHT}l${-step} ${-TOOTH_HEIGHT}`.repeat(toothCount);
    return `M0 ${TOOTH_HEIGHT}${topEdge}V${height - TOOTH_HEIGHT}${bottomEdge}Z`;
}

/** A slip of receipt paper with torn ends, around centered `children`. */
export function Paper({ width, innerHeight, children }) {
    const height = innerHeight + 2 * TOOTH_HEIGHT;
    return (
        <View style={{ width, height }}>
            <Svg width={width} height={height}>
                <Path d={createOutline(width, height)} fill={paperColors.sheet} />
            </Svg>
            <View style={styles.paperContent}>{children}</View>
        </View>
    );
}
