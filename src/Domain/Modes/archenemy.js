import * as v from 'valibot';

import { shuffleItems } from 'Utils/random';

const ARCHENEMY_LIFE = 40;
const TEAM_MEMBER_LIFE = 20;

/** Rule 904.3: at least 20 schemes, with at most two of a name. */
const DECK_SIZE = 20;

/** `key` distinguishes the two copies of a card. */
const schemeSchema = v.object({ key: v.number(), cardId: v.string(), name: v.string(), isOngoing: v.boolean() });

/** `deck` starts with its top card. `currentScheme` is the last one drawn, and is also in one of the two lists. */
export const archenemyStateSchema = v.object({
    archenemyIndex: v.number(),
    deck: v.array(schemeSchema),
    ongoingSchemes: v.array(schemeSchema),
    currentScheme: v.nullable(schemeSchema)
});

/** Uses second copies only when `schemes` has fewer than DECK_SIZE cards. */
function dealSchemeDeck(schemes, random) {
    const candidates = shuffleItems(schemes, random);
    const cards = shuffleItems([...candidates, ...candidates].slice(0, DECK_SIZE), random);
    return cards.map(({ id, name, typeLine }, key) => ({
        key,
        cardId: id,
        name,
        isOngoing: typeLine.includes('Ongoing')
    }));
}

/** Returns the mode's fields of a game setup, or null when `schemes` cannot fill a legal deck. */
export function createArchenemySetup({ playerCount, archenemyIndex }, { schemes }, random) {
    const deck = dealSchemeDeck(schemes, random);
    if (deck.length < DECK_SIZE) return null;
    return {
        startingLife: TEAM_MEMBER_LIFE,
        seatLifeTotals: Array.from({ length: playerCount }, (_, seatIndex) =>
            seatIndex === archenemyIndex ? ARCHENEMY_LIFE : TEAM_MEMBER_LIFE
        ),
        firstPlayerIndex: archenemyIndex,
        modeState: { archenemyIndex, deck, ongoingSchemes: [], currentScheme: null }
    };
}

export function drawScheme(state) {
    const [scheme, ...deck] = state.deck;
    if (!scheme) return state;
    return scheme.isOngoing
        ? { ...state, currentScheme: scheme, deck, ongoingSchemes: [...state.ongoingSchemes, scheme] }
        : { ...state, currentScheme: scheme, deck: [...deck, scheme] };
}

export function abandonScheme(state, { key }) {
    const abandonedScheme = state.ongoingSchemes.find((scheme) => scheme.key === key);
    if (!abandonedScheme) return state;
    return {
        ...state,
        deck: [...state.deck, abandonedScheme],
        ongoingSchemes: state.ongoingSchemes.filter((scheme) => scheme !== abandonedScheme),
        currentScheme: state.currentScheme?.key === key ? null : state.currentScheme
    };
}
