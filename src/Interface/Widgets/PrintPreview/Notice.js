import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Button, Text } from 'Interface/Components';

export function Notice({ message, minHeight, onRetry, children }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.notice, { minHeight }]}>
            {children}
            <Text role='alert' variant='caption' color='textSecondary' isCentered>
                {message}
            </Text>
            <Button variant='plain' label={t('prints.preview.retry')} onPress={onRetry} />
        </View>
    );
}
