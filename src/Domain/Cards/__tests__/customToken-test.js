import { summarizeCustomToken } from '../customToken';
import { EMPTY_TOKEN_DRAFT } from '../tokenDraft';

const summarizeDraft = (changes) => summarizeCustomToken({ ...EMPTY_TOKEN_DRAFT, ...changes });

it.each([
    ['Flying, first strike', ['Flying', 'First strike']],
    ['Flying, trample, and haste.', ['Flying', 'Trample', 'Haste']],
    ['Vigilance, ward {2}', ['Vigilance', 'Ward']],
    ['Reach (It can block creatures with flying.)', ['Reach']],
    ['Defender\nWhen this token dies, create a Dragon with flying.', ['Defender']],
    ['flying & life link', ['Flying', 'Lifelink']],
    ['toxic 1 haste', ['Toxic', 'Haste']],
    ['Menace. Other Cats have flying, haste and reach.', ['Menace']],
    ['Good boy', []],
    ['', []]
])('reads the keywords of "%s"', (text, expectedKeywords) => {
    expect(summarizeDraft({ text }).face.keywords).toEqual(expectedKeywords);
});

it.each([
    ['artifact CREATURE - Golem', ['creature', 'artifact']],
    ['Snack', ['other']]
])('reads the kinds of the type line "%s"', (typeLine, expectedKinds) => {
    expect(summarizeDraft({ typeLine }).kinds).toEqual(expectedKinds);
});
