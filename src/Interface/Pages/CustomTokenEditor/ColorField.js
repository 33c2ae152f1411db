import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Skull from 'lucide-react-native/icons/skull';
import Sun from 'lucide-react-native/icons/sun';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { TOKEN_COLORS } from 'Domain/Cards/tokenDraft';
import { Icon, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { placeholderColors } from 'res/themes/cardPlaceholder';

const COLOR_ICONS = { W: Sun, U: Droplet, B: Skull, R: Flame, G: TreeDeciduous };

function ColorOption({ color, isSelected, onPress }) {
    const { t } = useTranslation();
    const contentColor = isSelected ? 'textOnAccent' : 'textSecondary';
    return (
        <Touchable
            role='checkbox'
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.colorOption, isSelected && { backgroundColor: placeholderColors[color].light }]}
        >
            <Icon icon={COLOR_ICONS[color]} color={contentColor} />
            <Text variant='caption' color={contentColor} numberOfLines={1} adjustsFontSizeToFit>
                {t(`tokens.colors.${color}`)}
            </Text>
        </Touchable>
    );
}

export function ColorField({ control }) {
    const { t } = useTranslation();
    const { field } = useController({ control, name: 'colors' });
    const isSelected = (color) => field.value.includes(color);

    function toggleColor(toggledColor) {
        field.onChange(
            TOKEN_COLORS.filter((color) => (color === toggledColor ? !isSelected(color) : isSelected(color)))
        );
    }

    return (
        <View style={styles.field}>
            <Text variant='caption' color='textSecondary'>
                {t('tokenEditor.fields.colors')}
            </Text>
            <View style={styles.colorRow}>
                {TOKEN_COLORS.map((color) => (
                    <ColorOption
                        key={color}
                        color={color}
                        isSelected={isSelected(color)}
                        onPress={() => toggleColor(color)}
                    />
                ))}
            </View>
        </View>
    );
}
