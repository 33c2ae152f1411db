import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { listProfileIds } from 'Domain/Printing/profiles';
import { Icon, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';

/** A radio group of the printer profiles that support `transport`. `value` is a profile id or null. */
export function PrinterModelList({ transport, value, onChange }) {
    const { t } = useTranslation();

    function renderOption(profileId) {
        const isSelected = profileId === value;
        return (
            <Touchable
                key={profileId}
                role='radio'
                aria-checked={isSelected}
                onPress={() => onChange(profileId)}
                style={[styles.option, isSelected && styles.selectedOption]}
            >
                <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={20}
                    color={isSelected ? 'highlight' : 'textSecondary'}
                />
                <View style={styles.texts}>
                    <Text variant={isSelected ? 'strong' : 'body'}>{t(`printer.profiles.${profileId}.name`)}</Text>
                    <Text variant='caption' color={isSelected ? 'link' : 'textSecondary'}>
                        {t(`printer.profiles.${profileId}.detail`)}
                    </Text>
                </View>
            </Touchable>
        );
    }

    return (
        <View role='radiogroup' aria-label={t('printer.setup.model')} style={styles.group}>
            {listProfileIds(transport).map(renderOption)}
        </View>
    );
}
