import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { applyOpacity, colors } from 'res/themes';

const TONES = {
    info: { icon: Info, color: 'link', background: colors.surface },
    success: { icon: CircleCheck, color: 'success', background: colors.successSurface },
    warning: { icon: TriangleAlert, color: 'warning', background: colors.warningSurface },
    danger: { icon: TriangleAlert, color: 'danger', background: colors.dangerSurface }
};

/** @param {{ tone?: keyof TONES, action?: { label: string, onPress: () => void } }} props */
export function Banner({ tone = 'info', title, message, action, onDismiss, testID }) {
    const { t } = useTranslation();
    const { icon, color, background } = TONES[tone];

    return (
        <View
            role='alert'
            testID={testID}
            style={[styles.banner, { backgroundColor: background, borderColor: applyOpacity(colors[color], 0.35) }]}
        >
            <Icon icon={icon} size={24} color={color} />
            <View style={styles.texts}>
                {Boolean(title) && <Text variant='strong'>{title}</Text>}
                {Boolean(message) && <Text variant={title ? 'caption' : 'body'}>{message}</Text>}
                {action && (
                    <Button variant='plain' label={action.label} onPress={action.onPress} style={styles.action} />
                )}
            </View>
            {onDismiss && (
                <IconButton
                    icon={X}
                    size={18}
                    label={t('common.close')}
                    onPress={onDismiss}
                    style={styles.dismissButton}
                />
            )}
        </View>
    );
}
