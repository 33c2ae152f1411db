import { getTokenKinds } from 'Domain/Cards/tokenKinds';
import { i18n } from 'Utils/i18n';

const MAX_LISTED_COLOR_COUNT = 3;
const REMINDER_TEXT_PATTERN = /\(.*?\)/g;

function describeColors(colors) {
    if (colors.length > MAX_LISTED_COLOR_COUNT) return i18n.t('tokens.multicolored');
    return colors.map((color) => i18n.t(`tokens.colors.${color}`).toLowerCase()).join('-');
}

function describeNoncreature({ typeLine, colors }) {
    const [cardTypes] = typeLine.split(/ [—–-] /);
    return [cardTypes.replace(/^Token /i, ''), describeColors(colors)];
}

function describeCreature({ typeLine, text, power, toughness, colors, keywords }) {
    const otherKinds = getTokenKinds(typeLine).filter((kind) => kind === 'artifact' || kind === 'enchantment');
    const traits = [describeColors(colors), ...otherKinds.map((kind) => i18n.t(`tokens.kinds.${kind}`).toLowerCase())];
    // Keywords are listed without a full stop, and every other ability is a sentence.
    const hasAbility = text.replace(REMINDER_TEXT_PATTERN, '').includes('.');
    return [
        `${power}/${toughness} ${traits.join(' ').trim() || i18n.t('tokens.colorless')}`,
        ...keywords.map((keyword) => keyword.toLowerCase()),
        hasAbility && i18n.t('tokens.hasAbility')
    ];
}

/** Returns what distinguishes tokens of one name, such as "1/1 blue, flying" or "Artifact". */
export function describeToken(face) {
    const parts = face.power === null ? describeNoncreature(face) : describeCreature(face);
    return parts.filter(Boolean).join(', ');
}
