import { createTreacherySetup, deliverIdentity, findUndeliveredSeat, getLifeBonus, ROLES } from '../treachery';
import { createSeededRandom } from 'test/fakes/createSeededRandom';

function createSetups(options, setupCount = 1) {
    const random = createSeededRandom();
    return Array.from({ length: setupCount }, () =>
        createTreacherySetup({ playerCount: 8, startingLife: 40, ...options }, random)
    );
}

it.each([
    [4, [1, 0, 2, 1]],
    [5, [1, 1, 2, 1]],
    [6, [1, 1, 3, 1]],
    [7, [1, 2, 3, 1]],
    [8, [1, 2, 3, 2]]
])('deals %i players %j Leaders, Guardians, Assassins and Traitors', (playerCount, expectedCounts) => {
    const [{ modeState }] = createSetups({ playerCount });
    const countRole = (role) => modeState.identities.filter((identity) => identity.role === role).length;

    expect(ROLES.map(countRole)).toEqual(expectedCounts);
});

it('deals every player a different identity', () => {
    for (const { modeState } of createSetups({}, 50)) {
        expect(new Set(modeState.identities.map(({ identityId }) => identityId)).size).toBe(8);
    }
});

it('unveils only the Leader, who goes first', () => {
    const [{ modeState, firstPlayerIndex }] = createSetups();

    expect(modeState.identities.filter(({ isUnveiled }) => isUnveiled)).toEqual([
        { ...modeState.identities[firstPlayerIndex], role: 'leader' }
    ]);
});

it('adds the Leader’s life bonus', () => {
    for (const { modeState, firstPlayerIndex, seatLifeTotals } of createSetups({}, 50)) {
        expect(seatLifeTotals[firstPlayerIndex]).toBe(40 + getLifeBonus(modeState.identities[firstPlayerIndex]));
    }
});

it('gives every hidden role the same life total', () => {
    for (const { firstPlayerIndex, seatLifeTotals } of createSetups({}, 50)) {
        expect(seatLifeTotals.filter((_, seatIndex) => seatIndex !== firstPlayerIndex)).toEqual(Array(7).fill(40));
    }
});

it('makes each seat the Traitor equally often', () => {
    const traitorCounts = [0, 0, 0, 0];
    for (const { modeState } of createSetups({ playerCount: 4 }, 4000)) {
        traitorCounts[modeState.identities.findIndex(({ role }) => role === 'traitor')]++;
    }

    // The standard deviation of each count is 27.
    expect(traitorCounts.filter((count) => Math.abs(count - 1000) > 90)).toEqual([]);
});

it('deals no abilities in a game of roles only', () => {
    const [{ modeState }] = createSetups({ isRolesOnly: true });

    expect(modeState.identities.map(({ identityId }) => identityId)).toEqual(Array(8).fill(null));
});

it('delivers in seat order, skipping seats that already have their identity', () => {
    const [{ modeState }] = createSetups();
    const state = [{ seatIndex: 1 }, { seatIndex: 0 }, { seatIndex: 5 }].reduce(deliverIdentity, modeState);

    expect(findUndeliveredSeat(state)).toBe(2);
});
