import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { ListRow, Page, Text } from 'Interface/Components';
import licenses from 'res/licenses/index.json';

const SECTIONS = Object.entries(licenses).map(([key, data]) => ({ key, data }));

export function Licenses() {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <Page title={t('about.licenses.title')} isScrollable={false}>
            <SectionList
                sections={SECTIONS}
                keyExtractor={({ name }) => name}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={styles.content}
                renderSectionHeader={({ section }) => (
                    <Text role='heading' variant='label' color='textSecondary' style={styles.sectionTitle}>
                        {t(`about.licenses.${section.key}`)}
                    </Text>
                )}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.name}
                        value={item.license}
                        onPress={() => navigation.openPage('LicenseText', item)}
                    />
                )}
            />
        </Page>
    );
}
