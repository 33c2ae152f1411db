import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { getEventMode } from 'Domain/Modes/modeEvents';
import { IconButton, Page } from 'Interface/Components';
import { describeModeEvent } from 'Interface/format/describeModeEvent';

/** A Page for playing `mode`. It keeps the screen on, offers the rules, and undoes the mode's own latest event. */
export function ModePage({ mode, actions, ...pageProps }) {
    const { t } = useTranslation();
    const { game, navigation, wakeLock } = useManagers();
    const latestEvent = useManagerState('game', (state) => state.history.undoStack?.event);
    const lockOwnerId = useId();

    useEffect(() => {
        wakeLock.setWakeLock(lockOwnerId, true);
        return () => wakeLock.setWakeLock(lockOwnerId, false);
    }, [wakeLock, lockOwnerId]);

    const headerActions = (
        <>
            {latestEvent && getEventMode(latestEvent) === mode && (
                <IconButton
                    icon={Undo2}
                    label={t('modes.undo', { description: describeModeEvent(latestEvent) })}
                    onPress={game.undoEvent}
                />
            )}
            {actions}
            <IconButton
                icon={CircleQuestionMark}
                label={t('modes.howToPlay')}
                onPress={() => navigation.openOverlay('HowToPlay', { mode })}
            />
        </>
    );

    return <Page title={t(`modes.names.${mode}`)} testID={`${mode}-page`} actions={headerActions} {...pageProps} />;
}
