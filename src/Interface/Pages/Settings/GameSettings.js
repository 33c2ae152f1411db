import Heart from 'lucide-react-native/icons/heart';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { NumberChoice } from './NumberChoice';
import { useManagers, useManagerState } from 'App/AppContext';
import { STARTING_LIFE_TOTALS } from 'Constants/settings';
import { getMaxPlayerCount, PLAYER_COUNTS } from 'Domain/Game/game';
import { ListPanel, SwitchRow } from 'Interface/Components';

export function GameSettings() {
    const { t } = useTranslation();
    const { game, settings } = useManagers();
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const playerCount = useManagerState('game', (state) => state.game.playerCount);
    const startingLife = useManagerState('settings', (state) => state.startingLife);
    const isVoiceFeedbackEnabled = useManagerState('settings', (state) => state.isVoiceFeedbackEnabled);

    return (
        <ListPanel>
            <NumberChoice
                icon={Users}
                title={t('settings.players')}
                subtitle={isTablet ? undefined : t('game.tabletRequired')}
                numbers={PLAYER_COUNTS.filter((count) => count <= getMaxPlayerCount(isTablet))}
                value={playerCount}
                onChange={game.setPlayerCount}
            />
            <NumberChoice
                icon={Heart}
                title={t('settings.startingLife')}
                subtitle={t('settings.nextGame')}
                numbers={STARTING_LIFE_TOTALS}
                value={startingLife}
                onChange={(value) => settings.updateSettings({ startingLife: value })}
            />
            <SwitchRow
                icon={Volume2}
                title={t('settings.speakResults.title')}
                subtitle={t('settings.speakResults.subtitle')}
                value={isVoiceFeedbackEnabled}
                onChange={(value) => settings.updateSettings({ isVoiceFeedbackEnabled: value })}
            />
        </ListPanel>
    );
}
