import { abandonScheme, createArchenemySetup, drawScheme } from '../archenemy';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

function createSetup(schemeCount, typeLine = 'Scheme') {
    const schemes = Array.from({ length: schemeCount }, (_, index) => ({ id: `${index}`, name: `${index}`, typeLine }));
    return createArchenemySetup({ playerCount: 4, archenemyIndex: 2 }, { schemes }, createSeededRandom());
}

function listCopyCounts(deck) {
    return deck.map(({ name }) => deck.filter((scheme) => scheme.name === name).length);
}

it('starts the archenemy first at 40 life and the others at 20', () => {
    expect(createSetup(102)).toMatchObject({ seatLifeTotals: [20, 20, 40, 20], firstPlayerIndex: 2 });
});

it('deals 20 different schemes from a large catalog', () => {
    expect(listCopyCounts(createSetup(102).modeState.deck)).toEqual(Array(20).fill(1));
});

it('deals two copies of each scheme from a catalog of ten', () => {
    expect(listCopyCounts(createSetup(10).modeState.deck)).toEqual(Array(20).fill(2));
});

it('returns no setup when a deck would need a third copy', () => {
    expect(createSetup(9)).toBeNull();
});

it('moves a drawn scheme to the bottom of the deck', () => {
    const { modeState } = createSetup(102);
    const [topScheme, ...otherSchemes] = modeState.deck;

    expect(drawScheme(modeState)).toMatchObject({ currentScheme: topScheme, deck: [...otherSchemes, topScheme] });
});

it('keeps ongoing schemes out of the deck after later draws', () => {
    const { modeState } = createSetup(102, 'Ongoing Scheme');

    expect(drawScheme(drawScheme(modeState))).toMatchObject({
        ongoingSchemes: modeState.deck.slice(0, 2),
        deck: modeState.deck.slice(2)
    });
});

it('moves an abandoned scheme to the bottom of the deck', () => {
    const state = drawScheme(createSetup(102, 'Ongoing Scheme').modeState);

    expect(abandonScheme(state, state.currentScheme)).toMatchObject({
        currentScheme: null,
        ongoingSchemes: [],
        deck: [...state.deck, state.currentScheme]
    });
});

it('abandons only one of two copies of a scheme', () => {
    const { modeState } = createSetup(10, 'Ongoing Scheme');
    const state = modeState.deck.reduce(drawScheme, modeState);

    expect(abandonScheme(state, state.ongoingSchemes[0]).ongoingSchemes).toHaveLength(19);
});

it('draws nothing from an empty deck', () => {
    const state = { ...createSetup(102).modeState, deck: [] };

    expect(drawScheme(state)).toBe(state);
});
