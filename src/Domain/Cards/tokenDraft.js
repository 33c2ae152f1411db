import * as v from 'valibot';

/** @typedef {Omit<import('./customToken').CustomToken, 'id' | 'createdAt'>} TokenDraft */

export const TOKEN_COLORS = ['W', 'U', 'B', 'R', 'G'];
export const MAX_PHOTO_COUNT = 12;
export const MAX_FIELD_LENGTHS = { name: 40, typeLine: 60, text: 400 };

export const EMPTY_TOKEN_DRAFT = {
    name: '',
    typeLine: 'Token Creature',
    power: '',
    toughness: '',
    text: '',
    colors: [],
    photoPaths: []
};

const MAX_STAT_LENGTH = 4;
// Matches '', a number such as 3 or -1, a variable (*, X or ?) and a sum such as 1+*.
const STAT_PATTERN = /^([+-]?\d{1,3}|[*X?]|\d[+-][*X]|[*X][+-]\d)?$/;

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export function countCharacters(text) {
    return Array.from(text.trim()).length;
}

/** Returns an unvalidated `draft` with each text cut to its limit, so that its preview has a bounded size. */
export function truncateDraft(draft) {
    const maxLengths = { ...MAX_FIELD_LENGTHS, power: MAX_STAT_LENGTH, toughness: MAX_STAT_LENGTH };
    const truncateField = ([name, maxLength]) => [name, Array.from(draft[name].trim()).slice(0, maxLength).join('')];
    return { ...draft, ...Object.fromEntries(Object.entries(maxLengths).map(truncateField)) };
}

function createTextSchema(maxLength) {
    return v.pipe(
        v.string(),
        v.trim(),
        v.check((text) => countCharacters(text) <= maxLength, 'tooLong')
    );
}

function createLineSchema(maxLength, emptyErrorCode) {
    return v.pipe(
        createTextSchema(maxLength),
        v.transform((text) => text.replace(/\s+/g, ' ')),
        v.nonEmpty(emptyErrorCode)
    );
}

/** Reports `fieldName` when it is empty and `otherFieldName` is not. */
function requireStatPair(fieldName, otherFieldName) {
    const isComplete = (draft) => draft[fieldName] !== '' || draft[otherFieldName] === '';
    return v.forward(v.partialCheck([[fieldName], [otherFieldName]], isComplete, 'missingStat'), [fieldName]);
}

const statSchema = v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s/g, '').toUpperCase()),
    v.regex(STAT_PATTERN, 'invalidStat')
);

/** Validates and normalizes a TokenDraft. The message of each issue is an error code. */
export const tokenDraftSchema = v.pipe(
    v.object({
        name: createLineSchema(MAX_FIELD_LENGTHS.name, 'missingName'),
        typeLine: createLineSchema(MAX_FIELD_LENGTHS.typeLine, 'missingTypeLine'),
        power: statSchema,
        toughness: statSchema,
        text: createTextSchema(MAX_FIELD_LENGTHS.text),
        colors: v.array(v.picklist(TOKEN_COLORS)),
        photoPaths: v.pipe(v.array(v.string()), v.maxLength(MAX_PHOTO_COUNT))
    }),
    requireStatPair('power', 'toughness'),
    requireStatPair('toughness', 'power')
);
