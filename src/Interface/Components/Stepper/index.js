import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** `label` names the value for screen readers, and `valueText` is how it is shown. */
export function Stepper({ label, value, valueText = String(value), min, max, step = 1, onChange }) {
    const { t } = useTranslation();
    return (
        <View style={styles.stepper}>
            <IconButton
                icon={Minus}
                size={18}
                label={t('common.decrease', { label })}
                isDisabled={value <= min}
                onPress={() => onChange(Math.max(min, value - step))}
            />
            <Text aria-live='polite' variant='numeral' isCentered style={styles.value}>
                {valueText}
            </Text>
            <IconButton
                icon={Plus}
                size={18}
                label={t('common.increase', { label })}
                isDisabled={value >= max}
                onPress={() => onChange(Math.min(max, value + step))}
            />
        </View>
    );
}
