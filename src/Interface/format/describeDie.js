import { i18n } from 'Utils/i18n';

/** Returns 'd20', or 'Coin' for a null `sideCount`. */
export function describeDie(sideCount) {
    return sideCount === null ? i18n.t('dice.coin') : i18n.t('dice.die', { sideCount });
}

export function describeDiceResult({ sideCount, valueText }) {
    return i18n.t('dice.result', { name: describeDie(sideCount), valueText });
}
