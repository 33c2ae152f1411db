import { COUNTERS, MAX_PLAYER_COUNT, PARTNERS } from './game';

/**
 * @typedef {object} Stat Identifies one value of a seat other than its life. A designation's value is 0 or 1.
 * @property {string} name One of COUNTERS, 'monarch', 'blessing' or 'commanderDamage'.
 * @property {number} [sourceIndex] For commander damage.
 * @property {'A' | 'B'} [partner] For commander damage.
 */

const MAX_STAT_VALUE = 999;
const LETHAL_VALUES = { commanderDamage: 21, poison: 10 };
const STEP_SIZES = { taxA: 2, taxB: 2 };
const DESIGNATIONS = {
    monarch: { seatField: 'isMonarch', eventKind: 'setMonarch' },
    blessing: { seatField: 'hasBlessing', eventKind: 'setBlessing' }
};

export const DESIGNATION_STATS = Object.keys(DESIGNATIONS).map((name) => ({ name }));
export const COUNTER_STATS = COUNTERS.map((name) => ({ name }));

export function createDamageStat(sourceIndex, partner) {
    return { name: 'commanderDamage', sourceIndex, partner };
}

export function listDamageStats(sourceIndex) {
    return PARTNERS.map((partner) => createDamageStat(sourceIndex, partner));
}

export function getStatKey({ name, sourceIndex, partner }) {
    return name === 'commanderDamage' ? `damage-${sourceIndex + 1}${partner}` : name;
}

export function isDesignation(stat) {
    return stat.name in DESIGNATIONS;
}

export function isSameCommander(first, second) {
    return first.sourceIndex === second.sourceIndex && first.partner === second.partner;
}

export function getStatValue(seat, stat) {
    if (isDesignation(stat)) return Number(seat[DESIGNATIONS[stat.name].seatField]);
    if (stat.name !== 'commanderDamage') return seat[stat.name];
    return seat.commanderDamage.find((damage) => isSameCommander(damage, stat))?.amount ?? 0;
}

/** The minimum of every stat is 0. */
export function getStatRange(stat) {
    const stepSize = STEP_SIZES[stat.name] ?? 1;
    return { stepSize, maxValue: isDesignation(stat) ? 1 : MAX_STAT_VALUE - (MAX_STAT_VALUE % stepSize) };
}

export function createLifeEvent(seatIndex, amount) {
    return { kind: 'changeLife', payload: { seatIndex, amount } };
}

/** Returns the game event that adds the signed `amount` to `stat`. */
export function createStatEvent(seatIndex, stat, amount) {
    const { name, sourceIndex, partner } = stat;
    if (isDesignation(stat)) {
        return { kind: DESIGNATIONS[name].eventKind, payload: { seatIndex, isActive: amount > 0 } };
    }
    if (name === 'commanderDamage') {
        return { kind: 'changeCommanderDamage', payload: { seatIndex, sourceIndex, partner, amount } };
    }
    return { kind: 'changeCounter', payload: { seatIndex, counter: name, amount } };
}

/** Returns `{ stat, value }` for every stat of `seat` above zero, in display order. */
export function listActiveStats(seat) {
    const damageStats = seat.commanderDamage.map(({ sourceIndex, partner }) => createDamageStat(sourceIndex, partner));
    return [...DESIGNATION_STATS, ...damageStats, ...COUNTER_STATS]
        .map((stat) => ({ stat, value: getStatValue(seat, stat) }))
        .filter(({ value }) => value > 0);
}

/** Returns the index of every seat in the game, and of every removed seat whose damage `seat` still holds. */
export function listDamageSources(seat, playerCount) {
    return Array.from({ length: MAX_PLAYER_COUNT }, (_, sourceIndex) => sourceIndex).filter(
        (sourceIndex) =>
            sourceIndex < playerCount || seat.commanderDamage.some((damage) => damage.sourceIndex === sourceIndex)
    );
}

/** Returns `value` as a fraction of the stat's lethal value, or 0 for a stat that cannot defeat a player. */
export function getLethalFraction({ stat, value }) {
    return value / (LETHAL_VALUES[stat.name] ?? Infinity);
}

export function isLethal(statValue) {
    return getLethalFraction(statValue) >= 1;
}

/**
 * Returns the first defeat condition that `seat` meets, or null. Each commander counts separately.
 *
 * @returns {{ cause: 'commanderDamage' | 'poison' | 'life', value: number } | null}
 */
export function findDefeat(seat) {
    const lethalStat = listActiveStats(seat).find(isLethal);
    if (lethalStat) return { cause: lethalStat.stat.name, value: lethalStat.value };
    return seat.life <= 0 ? { cause: 'life', value: seat.life } : null;
}
