import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Button, Icon, Text } from 'Interface/Components';

/** Replaces a ListRow while its download runs. `children` show the progress. */
export function ProgressRow({ icon, title, onCancel, children }) {
    const { t } = useTranslation();
    return (
        <View style={styles.progressRow}>
            <View style={styles.progressHeader}>
                <Icon icon={icon} size={20} />
                <Text style={styles.progressTitle}>{title}</Text>
                <Button variant='plain' label={t('common.cancel')} onPress={onCancel} style={styles.cancelButton} />
            </View>
            {children}
        </View>
    );
}
