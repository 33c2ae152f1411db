import { describeModeEvent } from './describeModeEvent';
import { getEventMode } from 'Domain/Modes/modeEvents';
import { i18n } from 'Utils/i18n';

const UPSIDE_DOWN_DIGITS = { 0: '0', 6: '9', 8: '8', 9: '6' };

/** Uses the typographic minus sign, which is as wide as a digit. */
export function formatInteger(value) {
    return String(value).replace('-', '−');
}

export function formatSignedInteger(value) {
    return value > 0 ? `+${value}` : formatInteger(value);
}

/** Returns whether `value` reads as another number from across the table, as 6 and 68 do. */
export function isAmbiguousUpsideDown(value) {
    const rotatedDigits = [...String(value)].reverse().map((digit) => UPSIDE_DOWN_DIGITS[digit]);
    return rotatedDigits.every(Boolean) && rotatedDigits[0] !== '0' && rotatedDigits.join('') !== String(value);
}

export function describeStat({ name, sourceIndex, partner }) {
    if (name === 'commanderDamage') return i18n.t('game.damageSource', { seatNumber: sourceIndex + 1, partner });
    return i18n.t(`game.stats.${name}`);
}

function describeChange(name, amount) {
    return i18n.t('game.events.change', { name, amount: formatSignedInteger(amount) });
}

function describeDesignation(statName, isActive) {
    const name = describeStat({ name: statName });
    return isActive ? name : i18n.t('game.events.designationRemoved', { name });
}

const EVENT_FORMATTERS = {
    changeLife: ({ amount }) => describeChange(i18n.t('game.life'), amount),
    changeCounter: ({ counter, amount }) => describeChange(describeStat({ name: counter }), amount),
    changeCommanderDamage: ({ amount }) => i18n.t('game.events.commanderDamage', { amount: formatInteger(amount) }),
    setMonarch: ({ isActive }) => describeDesignation('monarch', isActive),
    setBlessing: ({ isActive }) => describeDesignation('blessing', isActive),
    setFirstPlayer: () => i18n.t('game.events.firstPlayer'),
    setPlayerCount: ({ playerCount }) => i18n.t('game.playerCount', { playerCount })
};

/** Returns a short name for a game event, without its seat: "Poison +1". */
export function describeGameEvent(event) {
    return getEventMode(event) ? describeModeEvent(event) : EVENT_FORMATTERS[event.kind](event.payload);
}
