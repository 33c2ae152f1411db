import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { MODE_PAGE_NAMES } from 'Constants/modes';
import { Page, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { ModeBanner } from 'Interface/Widgets';

export function GameModes() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const currentMode = useManagerState('game', (state) => state.game.mode);

    return (
        <Page title={t('modes.title')}>
            {Object.entries(MODE_PAGE_NAMES).map(([mode, pageName]) => (
                <Touchable key={mode} onPress={() => navigation.openPage(pageName)}>
                    <ModeBanner mode={mode} badge={mode === currentMode ? t('modes.inProgress') : null} />
                </Touchable>
            ))}
            <Text variant='caption' color='textSecondary' isCentered>
                {t('modes.voiceHint')}
            </Text>
        </Page>
    );
}
