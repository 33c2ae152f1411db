import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { MODE_PAGE_NAMES } from 'Constants/modes';
import { isDraftInProgress } from 'Domain/Modes/chaosDraft';
import { Page, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { ModeBanner } from 'Interface/Widgets';

export function GameModes() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const currentMode = useManagerState('game', (state) => state.game.mode);
    const draft = useManagerState('chaosDraft', (state) => state.draft);
    const isDrafting = useManagerState('printQueue', (queue) => isDraftInProgress(draft, queue.jobs));
    const isInProgress = (mode) => (mode === 'chaosDraft' ? isDrafting : mode === currentMode);

    return (
        <Page title={t('modes.title')}>
            {Object.entries(MODE_PAGE_NAMES).map(([mode, pageName]) => (
                <Touchable key={mode} onPress={() => navigation.openPage(pageName)}>
                    <ModeBanner mode={mode} badge={isInProgress(mode) ? t('modes.inProgress') : null} />
                </Touchable>
            ))}
            <Text variant='caption' color='textSecondary' isCentered>
                {t('modes.voiceHint')}
            </Text>
        </Page>
    );
}
