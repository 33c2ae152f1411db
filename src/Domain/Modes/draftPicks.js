import { getPassDirection } from './chaosDraft';
import { BOOSTER_CARD_COUNT } from 'Domain/Cards/booster';

/** Players pick in seat order. The packs move one seat after everyone has picked. */
function getTurn({ playerCount }, turnIndex) {
    const playerIndex = turnIndex % playerCount;
    const passCount = Math.floor(turnIndex / playerCount);
    const roundIndex = Math.floor(passCount / BOOSTER_CARD_COUNT);
    const pickIndex = passCount % BOOSTER_CARD_COUNT;
    const seatOffset = (getPassDirection(roundIndex) === 'left' ? pickIndex : -pickIndex) % playerCount;
    const openerIndex = (playerIndex - seatOffset + playerCount) % playerCount;
    return { playerIndex, roundIndex, pickIndex, packIndex: roundIndex * playerCount + openerIndex };
}

/**
 * Applies the `picks` of an on-screen Draft to its `packs`. Returns each player's picked cards as `pools`, and the
 * next `turn` with the `cards` on offer. `turn` is null when every card is picked.
 */
export function replayPicks(draft) {
    const packs = draft.packs.map((pack) => [...pack]);
    const pools = Array.from({ length: draft.playerCount }, () => []);
    draft.picks.forEach((cardIndex, turnIndex) => {
        const { playerIndex, packIndex } = getTurn(draft, turnIndex);
        pools[playerIndex].push(...packs[packIndex].splice(cardIndex, 1));
    });

    const turn = getTurn(draft, draft.picks.length);
    return { pools, turn: turn.roundIndex < draft.roundCount ? { ...turn, cards: packs[turn.packIndex] } : null };
}
