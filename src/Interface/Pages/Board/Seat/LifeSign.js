import { View } from 'react-native';

import { getBoxStyle } from '../style';
import { boardColors } from 'res/themes/board';

/** The plus or minus that marks a half of the seat. */
export function LifeSign({ icon: LucideIcon, box, testID }) {
    return (
        <View aria-hidden testID={testID} style={getBoxStyle(box)}>
            <LucideIcon size={box.width} color={boardColors.sign} strokeWidth={2.5} />
        </View>
    );
}
