import { createStore } from 'zustand/vanilla';

import { openDraftDocument } from 'Data/User/chaosDraft';
import { createSetCardRequest, drawBooster } from 'Domain/Cards/booster';
import { getPackPosition, listDraftSets, replaceSet, resizeSets } from 'Domain/Modes/chaosDraft';
import { replayPicks } from 'Domain/Modes/draftPicks';
import { i18n } from 'Utils/i18n';

const UNDEALT_FIELDS = { sets: [], requestId: null, packs: null, picks: [] };
const INITIAL_DRAFT = { playerCount: 4, roundCount: 3, ...UNDEALT_FIELDS };

/** Returns the job requests for a header and the `setCards` below it. */
function createPackRequests({ title, subtitle }, setCards) {
    const headerRequest = {
        title: i18n.t('chaosDraft.headers.jobTitle', { title, subtitle }),
        content: { type: 'header', title, subtitle }
    };
    return [headerRequest, ...setCards.map(createSetCardRequest)];
}

function createPackHeader(draft, packIndex) {
    const { roundIndex, playerIndex } = getPackPosition(draft, packIndex);
    return {
        title: i18n.t('chaosDraft.player', { playerNumber: playerIndex + 1 }),
        subtitle: i18n.t('chaosDraft.headers.pack', { packNumber: roundIndex + 1, setName: draft.sets[packIndex].name })
    };
}

/** Holds one Draft (see Domain/Modes/chaosDraft), which is independent of the current game. */
export function createChaosDraftManager({ adapters, userStorage, notices, catalog, printQueue }) {
    const { clock, random } = adapters;
    const draftDocument = openDraftDocument(userStorage);
    const store = createStore(() => ({ draft: INITIAL_DRAFT, isDealing: false }));
    const getDraft = () => store.getState().draft;

    async function loadState() {
        store.setState({ draft: (await draftDocument.loadData()) ?? INITIAL_DRAFT });
    }

    function updateDraft(changes) {
        store.setState({ draft: { ...getDraft(), ...changes } });
        draftDocument.saveData(getDraft());
    }

    async function loadDraftSets() {
        const [currentDate] = new Date(clock.getTime()).toISOString().split('T');
        return listDraftSets(await catalog.loadSets(), currentDate);
    }

    /** Applies `changes`, then draws a set for each pack that has none. `sets` is empty without a booster set. */
    async function planDraft(changes) {
        const draftSets = await loadDraftSets();
        const draft = { ...getDraft(), ...changes };
        updateDraft({ ...draft, sets: draftSets.length > 0 ? resizeSets(draft, draftSets, random) : [] });
    }

    async function redrawSet(packIndex) {
        const draftSets = await loadDraftSets();
        updateDraft({ sets: replaceSet(getDraft().sets, packIndex, draftSets, random) });
    }

    /** Resolves null, after a notice, when the card data no longer holds one of `sets`. */
    async function drawPacks(sets) {
        store.setState({ isDealing: true });
        try {
            const cardsBySet = await Promise.all(sets.map(({ code }) => catalog.loadSetCards(code)));
            return cardsBySet.map((setCards) => drawBooster(setCards, random));
        } catch {
            notices.showNotice({ message: i18n.t('chaosDraft.dealFailed'), tone: 'danger' });
            return null;
        } finally {
            store.setState({ isDealing: false });
        }
    }

    /** Enqueues every pack as one batch request, which spoken requests overtake. */
    async function printDraft() {
        const { draft, isDealing } = store.getState();
        const packs = isDealing ? null : await drawPacks(draft.sets);
        if (!packs) return;
        const requests = packs.flatMap((pack, index) => createPackRequests(createPackHeader(draft, index), pack));
        updateDraft({ ...draft, requestId: printQueue.enqueueJobs(requests, { priority: 'batch' }) });
    }

    async function startScreenDraft() {
        const draft = getDraft();
        updateDraft({ ...draft, packs: await drawPacks(draft.sets) });
    }

    function pickCard(cardIndex) {
        updateDraft({ picks: [...getDraft().picks, cardIndex] });
    }

    /** Enqueues the cards that a player picked on screen, and returns the request id. */
    function printPool(playerIndex) {
        const header = {
            title: i18n.t('chaosDraft.player', { playerNumber: playerIndex + 1 }),
            subtitle: i18n.t('chaosDraft.headers.pool')
        };
        const pool = replayPicks(getDraft()).pools[playerIndex];
        return printQueue.enqueueJobs(createPackRequests(header, pool), { priority: 'batch' });
    }

    /** Removes the draft's unprinted jobs and its picks, and draws new sets. */
    function resetDraft() {
        const { requestId } = getDraft();
        if (requestId !== null) printQueue.cancelRequest(requestId);
        return planDraft(UNDEALT_FIELDS);
    }

    return { store, loadState, planDraft, redrawSet, printDraft, startScreenDraft, pickCard, printPool, resetDraft };
}
