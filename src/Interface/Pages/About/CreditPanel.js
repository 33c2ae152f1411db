import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import styles from './style';
import { useAdapters, useManagers } from 'App/AppContext';
import { ListPanel, ListRow, Text } from 'Interface/Components';

export function CreditPanel({ text, linkTitle, url }) {
    const { t } = useTranslation();
    const { linking } = useAdapters();
    const { notices } = useManagers();

    function openLink() {
        linking
            .openURL(url)
            .catch(() => notices.showNotice({ message: t('about.linkFailed', { url }), tone: 'warning' }));
    }

    return (
        <ListPanel>
            <Text variant='caption' color='textSecondary' style={styles.creditText}>
                {text}
            </Text>
            <ListRow role='link' title={linkTitle} trailingIcon={ExternalLink} onPress={openLink} />
        </ListPanel>
    );
}
