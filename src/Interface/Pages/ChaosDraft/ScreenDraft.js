import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { DraftPools } from './DraftPools';
import { DraftTurn } from './DraftTurn';
import { useEndDraft } from './useEndDraft';
import { replayPicks } from 'Domain/Modes/draftPicks';
import { IconButton } from 'Interface/Components';
import { ModePage } from 'Interface/Widgets';

/** A draft that the players make by passing the device. */
export function ScreenDraft({ draft }) {
    const { t } = useTranslation();
    const endDraft = useEndDraft(t('chaosDraft.end.screenMessage'));
    const { pools, turn } = replayPicks(draft);
    if (!turn) return <DraftPools pools={pools} onEndDraft={endDraft} />;

    return (
        <ModePage
            mode='chaosDraft'
            isWide
            isScrollable={false}
            actions={<IconButton icon={Trash2} size={22} label={t('chaosDraft.end.label')} onPress={endDraft} />}
        >
            <DraftTurn key={draft.picks.length} turn={turn} pool={pools[turn.playerIndex]} />
        </ModePage>
    );
}
