import { MAX_UNCONFIRMED_QUANTITY } from 'Constants/cards';
import { openTokenPicksDocument } from 'Data/User/tokenPicks';
import { i18n } from 'Utils/i18n';
import { normalizeText } from 'Utils/text';

/**
 * Prints what a CardIntent names, asks when it is doubtful, and remembers the player's picks. A request is a
 * CardIntent with its `transcript`. `onPrinted` receives a function that repeats the print for a new `transcript`.
 */
export function createCardRequests({ userStorage, notices, navigation, cards, printQueue, toasts, onPrinted }) {
    const picksDocument = openTokenPicksDocument(userStorage);
    let tokenPicks = [];

    async function loadState() {
        tokenPicks = (await picksDocument.loadData()) ?? [];
    }

    function rememberPick(card) {
        if (card.kind === 'card') return;
        const name = normalizeText(card.name);
        tokenPicks = [...tokenPicks.filter((pick) => pick.name !== name), { name, tokenId: card.id }];
        picksDocument.saveData(tokenPicks);
    }

    async function loadCards(cardIds) {
        return (await Promise.all(cardIds.map(cards.loadCard))).filter(Boolean);
    }

    /** Resolves with the fields of the toast, or null when the player declines a large quantity. */
    async function enqueueCopies(card, { quantity: count }) {
        const { name } = card;
        const isConfirmed =
            count <= MAX_UNCONFIRMED_QUANTITY ||
            (await navigation.requestConfirmation({
                title: i18n.t('voice.confirmation.title', { count, name }),
                message: i18n.t('voice.confirmation.message'),
                confirmLabel: i18n.t('voice.confirmation.confirm', { count })
            }));
        if (!isConfirmed) return null;
        const requestId = printQueue.printCard(card, { quantity: count });
        return { card, requestId, title: i18n.t('voice.copies', { count, name }) };
    }

    /** Resolves with the fields of the toast, or null when `card` makes no tokens. */
    async function enqueueMadeTokens({ name, tokenIds }, request) {
        const tokens = await loadCards(tokenIds);
        if (tokens.length === 0) {
            toasts.showRefusal('noTokens', { transcript: request.transcript, values: { name } });
            return null;
        }
        return {
            card: tokens[0],
            requestId: printQueue.printCards(tokens),
            title: i18n.t('voice.madeTokens', { count: tokens.length, name, tokenName: tokens[0].name })
        };
    }

    async function printCard(card, request) {
        const print = await (request.target === 'card' ? enqueueCopies : enqueueMadeTokens)(card, request);
        if (!print) return;
        const correction = {
            label: i18n.t('voice.actions.correct'),
            onPress: () => correctPrint(card, request, print.requestId)
        };
        toasts.showPrintToast({ ...print, transcript: request.transcript, actions: [correction] });
        onPrinted((transcript) => handleRequest({ ...request, action: 'print', transcript }, card.id));
    }

    /** Resolves with the picked Card, null for "None of these", or undefined when the picker is dismissed. */
    async function pickCard({ candidateIds, transcript, quantity }, currentCardId) {
        const candidates = await loadCards(candidateIds);
        const card = await navigation.openOverlay('MatchPicker', { candidates, transcript, quantity, currentCardId });
        if (card) rememberPick(card);
        return card;
    }

    /** The queue waits while the picker is open, so that no more wrong copies print. */
    async function correctPrint(wrongCard, request, requestId) {
        const wasPaused = printQueue.store.getState().isPaused;
        if (!wasPaused) printQueue.pauseQueue();
        const card = await pickCard(request, wrongCard.id);
        const isReplaced = card !== undefined && card?.id !== wrongCard.id;
        if (isReplaced) {
            printQueue.cancelRequest(requestId);
            toasts.dismissToast();
        }
        if (!wasPaused && printQueue.store.getState().errorCode === null) printQueue.resumeQueue();
        if (isReplaced && card) await printCard(card, request);
    }

    async function handleRequest(request, cardId = request.candidateIds[0]) {
        const bestCard = await cards.loadCard(cardId);
        if (!bestCard) return toasts.showRefusal('notFound', { transcript: request.transcript });
        if (request.action === 'print') return printCard(bestCard, request);

        notices.speakFeedback(i18n.t('voice.picker.title'));
        const pickedCard = await pickCard(request);
        return pickedCard && printCard(pickedCard, request);
    }

    return { loadState, handleRequest, getPickedTokenIds: () => tokenPicks.map(({ tokenId }) => tokenId) };
}
