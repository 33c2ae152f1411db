import { replayPicks } from '../draftPicks';

/** Returns a two-round draft in which each of `pickCount` turns took the first card on offer. */
function createDraft(playerCount, pickCount) {
    const packs = Array.from({ length: playerCount * 2 }, (_, packIndex) =>
        Array.from({ length: 15 }, (__, cardIndex) => `pack ${packIndex} card ${cardIndex}`)
    );
    return { playerCount, roundCount: 2, packs, picks: Array(pickCount).fill(0) };
}

it('passes the first pack to the next player, without the picked card', () => {
    const draft = createDraft(4, 5);

    expect(replayPicks(draft).turn).toMatchObject({ playerIndex: 1, cards: draft.packs[0].slice(1) });
});

it('passes the second pack to the previous player', () => {
    const draft = createDraft(4, 60 + 5);

    expect(replayPicks(draft).turn).toMatchObject({ playerIndex: 1, cards: draft.packs[4 + 2].slice(1) });
});

it('adds the picked card to the pool of the player whose turn it is', () => {
    const { pools } = replayPicks({ ...createDraft(3, 0), picks: [4, 9] });

    expect(pools).toEqual([['pack 0 card 4'], ['pack 1 card 9'], []]);
});

it.each([2, 3, 5, 7, 8])('ends with 30 cards for each of %i players', (playerCount) => {
    const { pools, turn } = replayPicks(createDraft(playerCount, playerCount * 30));

    expect(turn).toBeNull();
    expect(pools.map((pool) => pool.length)).toEqual(Array(playerCount).fill(30));
});
