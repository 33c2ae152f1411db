import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { IconButton } from 'Interface/Components';

export function Board() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    return (
        <View testID='board' style={styles.board}>
            <IconButton icon={Info} label={t('guide.title')} onPress={() => navigation.openPage('Guide')} />
        </View>
    );
}
