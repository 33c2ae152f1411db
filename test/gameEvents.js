import {
    COUNTER_STATS,
    createDamageStat,
    createStatEvent,
    DESIGNATION_STATS,
    listDamageStats
} from 'Domain/Game/stats';

export { createLifeEvent } from 'Domain/Game/stats';

export const GAME_SETUP = {
    id: 'test-game',
    startedAt: 0,
    playerCount: 4,
    startingLife: 40,
    mode: 'standard',
    modeState: null,
    firstPlayerIndex: null
};

export function createDamageEvent({ seatIndex, sourceIndex, partner = 'A', amount }) {
    return createStatEvent(seatIndex, createDamageStat(sourceIndex, partner), amount);
}

/** `name` is a counter, 'monarch' or 'blessing'. */
export function createCounterEvent(seatIndex, name, amount = 1) {
    return createStatEvent(seatIndex, { name }, amount);
}

export function createPlayerCountEvent(playerCount) {
    return { kind: 'setPlayerCount', payload: { playerCount } };
}

/** Returns the events that give a seat every counter, and damage from both partners of every seat. */
export function listEveryStatEvent(seatIndex, playerCount) {
    const damageStats = Array.from({ length: playerCount }, (_, sourceIndex) => listDamageStats(sourceIndex)).flat();
    return [...damageStats, ...COUNTER_STATS, ...DESIGNATION_STATS].map((stat, index) =>
        createStatEvent(seatIndex, stat, stat.name === 'poison' ? 4 : [2, 14, 6][index % 3])
    );
}
