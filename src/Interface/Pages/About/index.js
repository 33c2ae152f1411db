import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Mic from 'lucide-react-native/icons/mic';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { CreditPanel } from './CreditPanel';
import styles from './style';
import { version } from '../../../../package.json';
import { useManagers } from 'App/AppContext';
import { FactRow, ListPanel, ListRow, Page, Panel, Section, Text } from 'Interface/Components';
import appIcon from 'res/logo/icon.png';
import { colors } from 'res/themes';

const SCRYFALL_URL = 'https://scryfall.com';
const FAN_CONTENT_POLICY_URL = 'https://company.wizards.com/en/legal/fancontentpolicy';
const PRIVACY_ICONS = { account: ShieldCheck, voice: Mic, network: CloudDownload };

export function About() {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <Page title={t('about.title')}>
            <View style={styles.identity}>
                <Image aria-hidden source={appIcon} style={styles.appIcon} />
                <Text variant='title'>{t('about.appName')}</Text>
                <Text variant='caption' color='textSecondary'>
                    {t('about.version', { version })}
                </Text>
            </View>
            <Section title={t('about.privacy.title')}>
                <Panel>
                    {Object.entries(PRIVACY_ICONS).map(([name, icon]) => (
                        <FactRow
                            key={name}
                            icon={icon}
                            tint={colors.success}
                            title={t(`about.privacy.${name}.title`)}
                            text={t(`about.privacy.${name}.text`)}
                        />
                    ))}
                </Panel>
            </Section>
            <Section title={t('about.credits.title')}>
                <CreditPanel
                    text={t('about.credits.scryfall')}
                    linkTitle={t('about.credits.scryfallLink')}
                    url={SCRYFALL_URL}
                />
                <CreditPanel
                    text={t('about.credits.fanContent')}
                    linkTitle={t('about.credits.fanContentLink')}
                    url={FAN_CONTENT_POLICY_URL}
                />
                <ListPanel>
                    <ListRow
                        icon={Scale}
                        title={t('about.licenses.link')}
                        onPress={() => navigation.openPage('Licenses')}
                    />
                </ListPanel>
            </Section>
        </Page>
    );
}
