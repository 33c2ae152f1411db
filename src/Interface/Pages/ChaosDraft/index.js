import { DraftPlan } from './DraftPlan';
import { PrintedDraft } from './PrintedDraft';
import { ScreenDraft } from './ScreenDraft';
import { useManagerState } from 'App/AppContext';
import { isDraftInQueue } from 'Domain/Modes/chaosDraft';
import { CardDataGate, ModePage } from 'Interface/Widgets';

export function ChaosDraft() {
    const draft = useManagerState('chaosDraft', (state) => state.draft);
    const isInQueue = useManagerState('printQueue', (queue) => isDraftInQueue(draft, queue));
    const hasCardData = useManagerState('catalog', (state) => state.status === 'ready');

    if (draft.packs) return <ScreenDraft draft={draft} />;
    if (isInQueue) return <PrintedDraft draft={draft} />;
    if (hasCardData) return <DraftPlan draft={draft} />;
    return (
        <ModePage mode='chaosDraft' isScrollable={false}>
            <CardDataGate />
        </ModePage>
    );
}
