import { runAllSteps } from './runAllSteps';
import { buildNameIndex } from 'Domain/Voice/buildNameIndex';
import { openNameIndex } from 'Domain/Voice/openNameIndex';
import { parseCommand } from 'Domain/Voice/parseCommand';
import { buildVocabulary } from 'Domain/Voice/vocabulary';

/** The id of a creature token is its stats and name, such as '2/2 Zombie'. Any other id is the name. */
function createToken(
    id,
    makerCount,
    { colors = '', keywords = [], text = '', kind = 'artifact', isCustom = false } = {}
) {
    const [, power = null, toughness = null, name] = /^(?:([\d*]+)\/([\d*]+) )?(.+)/.exec(id);
    const kinds = [power === null ? kind : 'creature'];
    const face = {
        name,
        typeLine: `Token ${kinds[0]} — ${name}`,
        power,
        toughness,
        colors: [...colors],
        keywords,
        text
    };
    return { id, face, kinds, makerCount, isCustom };
}

function createCardEntry(name, edhrecRank, fields) {
    return { id: name, kind: 'card', name, aliases: [], edhrecRank, makerCount: 0, isSuggestionOnly: false, ...fields };
}

const TOKENS = [
    createToken('Treasure', 350),
    createToken('2/2 Zombie', 100, { colors: 'B' }),
    createToken('4/4 Zombie', 3, { colors: 'UB', keywords: ['Menace'] }),
    createToken('1/1 Soldier', 80, { colors: 'W' }),
    createToken('2/2 Soldier', 4, { keywords: ['First strike'] }),
    createToken('1/1 Goblin', 70, { colors: 'R' }),
    createToken('2/1 Goblin', 2, { colors: 'R', keywords: ['Haste'] }),
    createToken('Night', 48, { kind: 'other' }),
    createToken('2/2 Wolf', 45, { colors: 'G' }),
    createToken('0/0 Orc Army', 35, { colors: 'B' }),
    createToken('1/1 Saproling', 90, { colors: 'G' }),
    createToken('1/1 Eldrazi Scion', 30),
    createToken('Phyrexian Golem', 15),
    createToken('Golem', 5),
    createToken('1/1 Rat', 12, { colors: 'B' }),
    createToken('2/1 Rat', 6, { colors: 'B', text: "This creature can't block." }),
    createToken('2/2 Knight', 25, { colors: 'W', keywords: ['Vigilance'] }),
    createToken('4/4 Angel', 20, { colors: 'W', keywords: ['Flying'] }),
    createToken('1/1 Vampire', 10, { colors: 'W', keywords: ['Lifelink'] }),
    createToken('0/1 Plant', 9, { colors: 'G' }),
    createToken('1/1 Faerie', 8, { colors: 'U', keywords: ['Flying'] }),
    createToken('6/6 Wurm', 4, { colors: 'G' }),
    createToken('1/1 Worm', 3, { colors: 'BG' }),
    createToken('10/10 Eldrazi', 3),
    createToken('2/2 Ooze', 3, { colors: 'G' }),
    createToken('*/* Ooze', 2, { colors: 'G' }),
    createToken('5/5 The Void', 1, { colors: 'B' }),
    createToken('0/2 Ornithopter', 1, { keywords: ['Flying'] }),
    createToken('Elspeth, Sun’s Champion Emblem', 1, { kind: 'emblem' }),
    createToken('3/5 Biscuit', 0, { colors: 'G', keywords: ['Reach'], isCustom: true })
];

export const CARD_ENTRIES = [
    createCardEntry('Sol Ring', 1),
    createCardEntry('Three Visits', 40),
    createCardEntry('The One Ring', 90),
    createCardEntry('Urza’s Saga', 120),
    createCardEntry('Lightning Bolt', 150),
    createCardEntry('Lightning Greaves', 15),
    createCardEntry('Bolt Bend', 900),
    createCardEntry('Wrath of God', 500),
    createCardEntry('Krenko, Mob Boss', 1000),
    createCardEntry('Krenko, Tin Street Kingpin', 1200),
    createCardEntry('Krenko’s Command', 800),
    createCardEntry('Chatterfang, Squirrel General', 1300),
    createCardEntry('Sapling Nursery', 3000),
    createCardEntry('Swords to Plowshares', 10),
    createCardEntry('Thousand-Year Storm', 1500),
    createCardEntry('Careful Study', 2000),
    createCardEntry('Lim-Dûl’s Vault', 4000),
    createCardEntry('Life // Death', 9000, { aliases: ['Life', 'Death'] }),
    createCardEntry('The Tenth Doctor', 5000),
    createCardEntry('Shivan Dragon', 10000),
    createCardEntry('Make Mischief', 20000),
    createCardEntry('Gobbling Ooze', 25000),
    createCardEntry('Sol Rang', null),
    createCardEntry('Void', 21000),
    createCardEntry('Undo', 22000),
    createCardEntry('Treachery', 8000),
    createCardEntry('Ornithopter', 900, { id: 'Ornithopter card' }),
    createCardEntry('Knight of the Hokey Pokey', null, { isSuggestionOnly: true })
];

const tokenEntries = TOKENS.filter(({ isCustom }) => !isCustom).map(({ id, face, makerCount }) =>
    createCardEntry(face.name, null, { id, kind: 'token', makerCount })
);
const storedIndex = JSON.stringify(runAllSteps(buildNameIndex([...CARD_ENTRIES, ...tokenEntries])));
const vocabulary = runAllSteps(buildVocabulary(openNameIndex(JSON.parse(storedIndex)), TOKENS));

/** Parses one text, or a list of hypotheses, against the names above. */
export function parseUtterance(hypotheses, pickedTokenIds) {
    return parseCommand([hypotheses].flat(), vocabulary, pickedTokenIds);
}
