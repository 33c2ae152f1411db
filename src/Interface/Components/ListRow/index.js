import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { RowLabel } from './RowLabel';
import styles from './style';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MAX_COMPACT_FONT_SCALE } from '../Text/fontScales';
import { Touchable } from 'Interface/Primitives';

export function ListRow({ icon, title, subtitle, value, trailingIcon = ChevronRight, ...touchableProps }) {
    return (
        <Touchable style={styles.row} {...touchableProps}>
            <RowLabel icon={icon} title={title} subtitle={subtitle} />
            {value !== undefined && (
                <Text
                    variant='caption'
                    color='textSecondary'
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                    style={styles.value}
                >
                    {value}
                </Text>
            )}
            {trailingIcon && <Icon icon={trailingIcon} size={18} color='textSecondary' />}
        </Touchable>
    );
}
