import { createDamageStat, getStatRange, getStatValue } from 'Domain/Game/stats';

export function findStrip(strips, seatIndex) {
    return strips.find((strip) => strip.seatIndex === seatIndex);
}

export function isStripHeld(strips, seatIndex) {
    return strips.some((strip) => strip.seatIndex === seatIndex && strip.pointerId !== null);
}

/** Returns whether a strip or the glyph help is open on any of `seatIndexes`. */
export function hasPanel({ strips, glyphHelpSeatIndex }, seatIndexes) {
    return seatIndexes.includes(glyphHelpSeatIndex) || strips.some((strip) => seatIndexes.includes(strip.seatIndex));
}

export function removeStrip(strips, seatIndex) {
    return strips.filter((strip) => strip.seatIndex !== seatIndex);
}

/** Replaces the seat's strip, if any. The last strip is drawn on top. */
export function addStrip(strips, { seatIndex, stat, isAttack = false, pointerId = null }) {
    return [...removeStrip(strips, seatIndex), { seatIndex, stat, isAttack, amount: 0, pointerId }];
}

/** Returns `strips` itself when `changes` equal the strip's values. */
export function updateStrip(strips, changedStrip, changes) {
    if (Object.keys(changes).every((field) => changes[field] === changedStrip[field])) return strips;
    return strips.map((strip) => (strip === changedStrip ? { ...strip, ...changes } : strip));
}

/** Returns the damage stat of `strip` for `partner`, with the same reference when it is already selected. */
export function selectPartner({ stat }, partner) {
    return stat.partner === partner ? stat : createDamageStat(stat.sourceIndex, partner);
}

/** Describes the scale in the strip's lane, which shows `baseValue + strip.amount` at `selectedStep`. */
export function getStripScale(strip, seat) {
    const { stepSize, maxValue } = getStatRange(strip.stat);
    const baseValue = strip.isAttack ? 0 : getStatValue(seat, strip.stat);
    return { baseValue, stepSize, maxValue, selectedStep: Math.round((baseValue + strip.amount) / stepSize) };
}
