import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { GameSettings } from './GameSettings';
import { useManagers } from 'App/AppContext';
import { ListPanel, ListRow, Page, Section } from 'Interface/Components';
import { CardDataSettings, PrinterSettings } from 'Interface/Widgets';

const HELP_LINKS = [
    { pageName: 'ShoppingGuide', icon: ShoppingBag, titleKey: 'shopping.link' },
    { pageName: 'Guide', icon: GraduationCap, titleKey: 'settings.tutorials' },
    { pageName: 'About', icon: Info, titleKey: 'about.title' }
];

export function Settings() {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <Page title={t('settings.title')} testID='settings-page'>
            <Section title={t('settings.sections.printer')}>
                <PrinterSettings />
            </Section>
            <Section title={t('settings.sections.game')}>
                <GameSettings />
            </Section>
            <Section title={t('settings.sections.cardData')}>
                <CardDataSettings />
            </Section>
            <Section title={t('settings.sections.help')}>
                <ListPanel>
                    {HELP_LINKS.map(({ pageName, icon, titleKey }) => (
                        <ListRow
                            key={pageName}
                            icon={icon}
                            title={t(titleKey)}
                            onPress={() => navigation.openPage(pageName)}
                        />
                    ))}
                </ListPanel>
            </Section>
        </Page>
    );
}
