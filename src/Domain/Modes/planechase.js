import * as v from 'valibot';

import { pickItem, shuffleItems } from 'Utils/random';

/** Rule 901.15a: a shared deck of this size, with this many phenomena, is legal for two or more players. */
const DECK_SIZE = 40;
const MAX_PHENOMENON_COUNT = 4;

/** These cards reorder the deck, put two planes face up or replace the planeswalk face, which no event does. */
const EXCLUDED_CARD_NAMES = [
    'Fixed Point in Time',
    'Interplanar Tunnel',
    "Norn's Seedcore",
    'Pools of Becoming',
    'Spatial Merging',
    'Stairs to Infinity',
    'The Fertile Lands of Saulvinia'
];

export const PLANAR_DIE_FACES = ['planeswalk', 'chaos', 'blank', 'blank', 'blank', 'blank'];

const planarCardSchema = v.object({ cardId: v.string(), name: v.string(), isPhenomenon: v.boolean() });

/** `deck` starts with its top card. `rollCount` counts this turn's rolls, and equals the mana cost of the next. */
export const planechaseStateSchema = v.object({
    currentCard: planarCardSchema,
    deck: v.pipe(v.array(planarCardSchema), v.nonEmpty()),
    rollCount: v.number(),
    dieFace: v.nullable(v.picklist(PLANAR_DIE_FACES))
});

function dealPlanarDeck({ planes, phenomena }, random) {
    const isEligible = ({ name }) => !EXCLUDED_CARD_NAMES.includes(name);
    const dealtPhenomena = shuffleItems(phenomena.filter(isEligible), random).slice(0, MAX_PHENOMENON_COUNT);
    const cards = [...dealtPhenomena, ...shuffleItems(planes.filter(isEligible), random)].slice(0, DECK_SIZE);
    return shuffleItems(cards, random).map((card) => ({
        cardId: card.id,
        name: card.name,
        isPhenomenon: dealtPhenomena.includes(card)
    }));
}

/** Returns the mode's fields of a game setup, or null when `modeCards` cannot fill a legal deck. */
export function createPlanechaseSetup(modeCards, random) {
    const cards = dealPlanarDeck(modeCards, random);
    if (cards.length < DECK_SIZE) return null;

    // Rule 901.5: the phenomena above the first plane go to the bottom.
    const startIndex = cards.findIndex((card) => !card.isPhenomenon);
    const deck = [...cards.slice(startIndex + 1), ...cards.slice(0, startIndex)];
    return { modeState: { currentCard: cards[startIndex], deck, rollCount: 0, dieFace: null } };
}

export function pickPlanarDieFace(random) {
    return pickItem(PLANAR_DIE_FACES, random);
}

export function rollPlanarDie(state, { dieFace }) {
    return isPlaneswalkDue(state) ? state : { ...state, rollCount: state.rollCount + 1, dieFace };
}

export function resetPlanarDie(state) {
    return state.rollCount === 0 ? state : { ...state, rollCount: 0, dieFace: null };
}

export function changePlane(state) {
    const [currentCard, ...deck] = state.deck;
    return { ...state, currentCard, deck: [...deck, state.currentCard], dieFace: null };
}

export function isPlaneswalkDue({ currentCard, dieFace }) {
    return currentCard.isPhenomenon || dieFace === 'planeswalk';
}

export function isChaosAbility(paragraph) {
    return /when(ever)? chaos ensues/i.test(paragraph);
}
