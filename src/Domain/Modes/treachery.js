import * as v from 'valibot';

import { shuffleItems } from 'Utils/random';

export const MIN_TREACHERY_PLAYER_COUNT = 4;

/** By player count. */
export const ROLE_COUNTS = {
    4: { leader: 1, guardian: 0, assassin: 2, traitor: 1 },
    5: { leader: 1, guardian: 1, assassin: 2, traitor: 1 },
    6: { leader: 1, guardian: 1, assassin: 3, traitor: 1 },
    7: { leader: 1, guardian: 2, assassin: 3, traitor: 1 },
    8: { leader: 1, guardian: 2, assassin: 3, traitor: 2 }
};

/** By role. Each id is a key of res/langs/en/identities.json. */
export const IDENTITY_IDS = {
    leader: ['harvestQueen', 'ironRegent', 'scholarPrince', 'merchantDuke', 'arenaEmpress', 'undyingTsar'],
    guardian: ['gateCaptain', 'courtPhysician', 'swornDuelist', 'sealKeeper', 'royalFalconer', 'cryptChaplain'],
    assassin: ['rooftopArcher', 'banquetPoisoner', 'palaceLocksmith', 'riotSpeaker', 'bellSilencer', 'contractBroker'],
    traitor: [
        'falseHeir',
        'plagueAlchemist',
        'mirrorCourtier',
        'gallowsCollector',
        'whisperingVizier',
        'patientUsurper'
    ]
};

export const ROLES = Object.keys(IDENTITY_IDS);

/** Only Leaders have one, since a life total is public. A stronger ability has a smaller bonus. */
const LIFE_BONUSES = { harvestQueen: 5, ironRegent: 10, scholarPrince: 5, merchantDuke: 10, arenaEmpress: 15 };

/**
 * `identities` is indexed by seat. `identityId` is null in a game of roles only. `isDelivered` is true once the
 * identity has been printed or shown to its player.
 */
export const treacheryStateSchema = v.object({
    identities: v.array(
        v.object({
            role: v.picklist(ROLES),
            identityId: v.nullable(v.picklist(Object.values(IDENTITY_IDS).flat())),
            isUnveiled: v.boolean(),
            isDelivered: v.boolean()
        })
    )
});

export function getLifeBonus({ identityId }) {
    return LIFE_BONUSES[identityId] ?? 0;
}

function dealIdentities({ playerCount, isRolesOnly }, random) {
    const identities = ROLES.flatMap((role) =>
        shuffleItems(IDENTITY_IDS[role], random)
            .slice(0, ROLE_COUNTS[playerCount][role])
            .map((identityId) => ({
                role,
                identityId: isRolesOnly ? null : identityId,
                isUnveiled: role === 'leader',
                isDelivered: false
            }))
    );
    return shuffleItems(identities, random);
}

/** Returns the mode's fields of a game setup. `options.playerCount` is a key of ROLE_COUNTS. */
export function createTreacherySetup(options, random) {
    const identities = dealIdentities(options, random);
    return {
        seatLifeTotals: identities.map((identity) => options.startingLife + getLifeBonus(identity)),
        firstPlayerIndex: identities.findIndex(({ role }) => role === 'leader'),
        modeState: { identities }
    };
}

function setIdentityFlag(state, seatIndex, flagName) {
    if (state.identities[seatIndex][flagName]) return state;
    const identities = state.identities.map((identity, index) =>
        index === seatIndex ? { ...identity, [flagName]: true } : identity
    );
    return { identities };
}

export function deliverIdentity(state, { seatIndex }) {
    return setIdentityFlag(state, seatIndex, 'isDelivered');
}

export function unveilIdentity(state, { seatIndex }) {
    return setIdentityFlag(state, seatIndex, 'isUnveiled');
}

/** Returns the lowest seat index whose identity is not delivered, or null. */
export function findUndeliveredSeat({ identities }) {
    const seatIndex = identities.findIndex(({ isDelivered }) => !isDelivered);
    return seatIndex === -1 ? null : seatIndex;
}
