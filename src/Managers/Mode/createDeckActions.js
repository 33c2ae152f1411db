import { pickPlanarDieFace } from 'Domain/Modes/planechase';
import { i18n } from 'Utils/i18n';

/** The actions of Archenemy and Planechase. Each requires a game of its mode. */
export function createDeckActions({ adapters, game, notices, catalog, images }) {
    const getModeState = () => game.store.getState().game.modeState;

    async function prefetchTopCard() {
        const [topCard] = getModeState().deck;
        const card = topCard && (await catalog.loadCard(topCard.cardId));
        card?.artworks[0].images.forEach(({ normal }) => images.prefetchImage(normal));
    }

    function announceResult(text) {
        adapters.haptics.triggerHaptic('impact');
        notices.speakFeedback(text);
    }

    /** Dispatches the event `kind`, which turns the top card of the deck face up. */
    function revealTopCard(kind, payload) {
        const [topCard] = getModeState().deck;
        if (!topCard) return;
        game.dispatchEvent({ kind, payload: { ...payload, name: topCard.name } });
        announceResult(topCard.name);
        prefetchTopCard();
    }

    function abandonScheme({ key, name }) {
        game.dispatchEvent({ kind: 'abandonScheme', payload: { seatIndex: getModeState().archenemyIndex, key, name } });
    }

    function dispatchRoll() {
        return game.dispatchEvent({ kind: 'rollPlanarDie', payload: { dieFace: pickPlanarDieFace(adapters.random) } });
    }

    /** An undone roll is redone instead of replaced, so that undo is not a free reroll. */
    function rollPlanarDie() {
        const hasUndoneRoll = game.store.getState().history.redoStack?.event.kind === 'rollPlanarDie';
        const hasRolled = hasUndoneRoll ? game.redoEvent() : dispatchRoll();
        if (hasRolled) announceResult(i18n.t(`planechase.dieFaces.${getModeState().dieFace}`));
    }

    return {
        prefetchTopCard,
        abandonScheme,
        rollPlanarDie,
        drawScheme: () => revealTopCard('drawScheme', { seatIndex: getModeState().archenemyIndex }),
        changePlane: () => revealTopCard('changePlane'),
        resetPlanarDie: () => game.dispatchEvent({ kind: 'resetPlanarDie', payload: {} })
    };
}
