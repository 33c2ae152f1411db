import { useTranslation } from 'react-i18next';

import { Launcher } from './Launcher';
import { Page, Section } from 'Interface/Components';

export function Guide() {
    const { t } = useTranslation();
    return (
        <Page title={t('guide.title')}>
            <Section title={t('guide.launcherTitle')}>
                <Launcher />
            </Section>
        </Page>
    );
}
