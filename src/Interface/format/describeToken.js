import { classifyRules } from 'Domain/Cards/keywords';
import { getTokenKinds } from 'Domain/Cards/tokenKinds';
import { i18n } from 'Utils/i18n';

const MAX_LISTED_COLOR_COUNT = 3;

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
    const { ownKeywords, hasOtherRules } = classifyRules({ text, keywords });
    return [
        `${power}/${toughness} ${traits.join(' ').trim() || i18n.t('tokens.colorless')}`,
        ...ownKeywords.map((keyword) => keyword.toLowerCase()),
        hasOtherRules && i18n.t('tokens.hasAbility')
    ];
}

/** Returns what distinguishes tokens of one name, such as "1/1 blue, flying" or "Artifact". */
export function describeToken(face) {
    const parts = face.power === null ? describeNoncreature(face) : describeCreature(face);
    return parts.filter(Boolean).join(', ');
}

/** Describes `face`, and quotes its rules when another of `faces` has the same name and description. */
export function describeDistinctly(face, faces, describeFace = describeToken) {
    const description = describeFace(face);
    const isAmbiguous = faces.some(
        (other) => other !== face && other.name === face.name && describeFace(other) === description
    );
    if (!isAmbiguous || face.text === '') return description;
    return `${describeFace({ ...face, text: '', keywords: [] })} · ${face.text.replace(/\n/g, ' ')}`;
}
