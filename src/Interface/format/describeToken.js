import { i18n } from 'Utils/i18n';

const MAX_LISTED_COLOR_COUNT = 3;

function describeColors(colors) {
    if (colors.length === 0) return i18n.t('tokens.colorless');
    if (colors.length > MAX_LISTED_COLOR_COUNT) return i18n.t('tokens.multicolored');
    return colors.map((color) => i18n.t(`tokens.colors.${color}`).toLowerCase()).join('-');
}

function describeCardTypes(typeLine) {
    const [cardTypes] = typeLine.split(/ [—–-] /);
    return cardTypes.replace(/^Token /i, '');
}

/** Returns what distinguishes tokens of one name, such as "1/1 blue, flying" or "Artifact". */
export function describeToken({ typeLine, power, toughness, colors, keywords }) {
    if (power === null) return describeCardTypes(typeLine);
    const statsAndColors = `${power}/${toughness} ${describeColors(colors)}`;
    return [statsAndColors, ...keywords.map((keyword) => keyword.toLowerCase())].join(', ');
}
