import { useTranslation } from 'react-i18next';

import { CardDataGate } from '../CardDataGate';
import { ModeBanner } from '../ModeBanner';
import { ModeRules } from '../ModeRules';
import { useManagers, useManagerState } from 'App/AppContext';
import { requiresCardData } from 'Domain/Modes/modeState';
import { Button, Page, Section } from 'Interface/Components';

/** The page of `mode` while the current game is in another mode. */
export function ModeIntro({ mode }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const hasCardData = useManagerState('catalog', (state) => state.status === 'ready');
    const title = t(`modes.names.${mode}`);
    const openSetup = () => navigation.openOverlay('NewGame', { initialSetup: { mode } });

    if (requiresCardData(mode) && !hasCardData) {
        return (
            <Page title={title} isScrollable={false}>
                <CardDataGate />
            </Page>
        );
    }
    return (
        <Page title={title} footer={<Button label={t('modes.setUp')} onPress={openSetup} />}>
            <ModeBanner mode={mode} hasName={false} />
            <Section title={t('modes.howToPlay')}>
                <ModeRules mode={mode} />
            </Section>
        </Page>
    );
}
