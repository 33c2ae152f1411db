import {
    changePlane,
    createPlanechaseSetup,
    isChaosAbility,
    isPlaneswalkDue,
    pickPlanarDieFace,
    resetPlanarDie,
    rollPlanarDie
} from '../planechase';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

function createCards(prefix, count) {
    return Array.from({ length: count }, (_, index) => ({ id: `${prefix}-${index}`, name: `${prefix} ${index}` }));
}

const MODE_CARDS = { planes: createCards('plane', 139), phenomena: createCards('phenomenon', 12) };

const createState = (modeCards = MODE_CARDS, seed = 1) =>
    createPlanechaseSetup(modeCards, createSeededRandom(seed)).modeState;
const listCards = ({ currentCard, deck }) => [currentCard, ...deck];

it('deals 40 different cards', () => {
    expect(new Set(listCards(createState()).map(({ cardId }) => cardId)).size).toBe(40);
});

it('deals four phenomena', () => {
    expect(listCards(createState()).filter(({ isPhenomenon }) => isPhenomenon)).toHaveLength(4);
});

it('does not deal a card that reorders the planar deck', () => {
    const state = createState({ ...MODE_CARDS, phenomena: [{ id: 'tunnel', name: 'Interplanar Tunnel' }] });

    expect(listCards(state).map(({ cardId }) => cardId)).not.toContain('tunnel');
});

it('never starts on a phenomenon', () => {
    const startingCards = Array.from({ length: 200 }, (_, seed) => createState(MODE_CARDS, seed).currentCard);

    expect(startingCards.filter(({ name }) => !name.startsWith('plane'))).toEqual([]);
});

it('returns no setup when there are too few planes', () => {
    expect(createPlanechaseSetup({ ...MODE_CARDS, planes: createCards('plane', 35) }, createSeededRandom())).toBeNull();
});

it('moves the previous plane to the bottom of the deck', () => {
    const state = createState();

    expect(listCards(changePlane(state))).toEqual([...state.deck, state.currentCard]);
});

it('has one planeswalk face, one chaos face and four blank faces', () => {
    const faces = [0, 1, 2, 3, 4, 5].map((faceIndex) => pickPlanarDieFace(() => (faceIndex + 0.5) / 6));

    expect(faces.sort()).toEqual(['blank', 'blank', 'blank', 'blank', 'chaos', 'planeswalk']);
});

it('keeps the rising roll cost across a planeswalk', () => {
    const state = rollPlanarDie(rollPlanarDie(createState(), { dieFace: 'blank' }), { dieFace: 'planeswalk' });

    expect(changePlane(state).rollCount).toBe(2);
});

it('ignores a roll while a planeswalk is due', () => {
    const state = rollPlanarDie(createState(), { dieFace: 'planeswalk' });

    expect(rollPlanarDie(state, { dieFace: 'blank' })).toBe(state);
});

it('makes the first roll of a new turn free', () => {
    expect(resetPlanarDie(rollPlanarDie(createState(), { dieFace: 'chaos' }))).toEqual(createState());
});

it.each([
    [true, { currentCard: { isPhenomenon: true }, dieFace: null }],
    [true, { currentCard: { isPhenomenon: false }, dieFace: 'planeswalk' }],
    [false, { currentCard: { isPhenomenon: false }, dieFace: 'chaos' }]
])('isPlaneswalkDue returns %s for %j', (isExpected, state) => {
    expect(isPlaneswalkDue(state)).toBe(isExpected);
});

it.each([
    [true, 'Whenever chaos ensues, draw a card.'],
    [true, 'Red Alert — Whenever chaos ensues, draw a card.'],
    [false, 'When you planeswalk here, chaos ensues.']
])('isChaosAbility returns %s for "%s"', (isExpected, paragraph) => {
    expect(isChaosAbility(paragraph)).toBe(isExpected);
});
