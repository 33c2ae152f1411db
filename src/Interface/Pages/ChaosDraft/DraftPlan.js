import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import { DealControls } from './DealControls';
import { PackList } from './PackList';
import { useManagers, useManagerState } from 'App/AppContext';
import { PLAYER_COUNTS } from 'Domain/Game/game';
import { getPackPosition, ROUND_COUNTS } from 'Domain/Modes/chaosDraft';
import { EmptyState, IconButton, LabeledChoice, LoadingState } from 'Interface/Components';
import { MODE_ICONS } from 'Interface/format/modeIcons';
import { useAsyncResult } from 'Interface/hooks/useAsyncResult';
import { ModePage } from 'Interface/Widgets';

const createOptions = (counts) => counts.map((count) => ({ value: count, label: String(count) }));

function NoSets() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    return (
        <EmptyState
            icon={MODE_ICONS.chaosDraft}
            title={t('chaosDraft.noSets.title')}
            message={t('chaosDraft.noSets.message')}
            action={{ label: t('chaosDraft.noSets.action'), onPress: () => navigation.openPage('Settings') }}
        />
    );
}

/** The choice of players, packs and sets. */
export function DraftPlan({ draft }) {
    const { t } = useTranslation();
    const { chaosDraft } = useManagers();
    const dataVersion = useManagerState('catalog', (state) => state.dataVersion);
    const { status } = useAsyncResult(chaosDraft.planDraft, dataVersion);

    if (draft.sets.length === 0) {
        return (
            <ModePage mode='chaosDraft'>
                {status === 'loading' ? <LoadingState label={t('chaosDraft.loading')} /> : <NoSets />}
            </ModePage>
        );
    }

    function renderRedrawButton(packIndex) {
        const { roundIndex, playerIndex } = getPackPosition(draft, packIndex);
        const label = t('chaosDraft.redraw', { packNumber: roundIndex + 1, playerNumber: playerIndex + 1 });
        return <IconButton icon={RefreshCw} size={20} label={label} onPress={() => chaosDraft.redrawSet(packIndex)} />;
    }

    return (
        <ModePage
            mode='chaosDraft'
            actions={<IconButton icon={Shuffle} label={t('chaosDraft.redrawAll')} onPress={chaosDraft.resetDraft} />}
            footer={<DealControls packCount={draft.sets.length} />}
        >
            <LabeledChoice
                label={t('chaosDraft.players')}
                options={createOptions(PLAYER_COUNTS)}
                value={draft.playerCount}
                onChange={(playerCount) => chaosDraft.planDraft({ playerCount })}
            />
            <LabeledChoice
                label={t('chaosDraft.roundCount')}
                options={createOptions(ROUND_COUNTS)}
                value={draft.roundCount}
                onChange={(roundCount) => chaosDraft.planDraft({ roundCount })}
            />
            <PackList draft={draft} renderAccessory={renderRedrawButton} />
        </ModePage>
    );
}
