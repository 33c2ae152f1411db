import { createRecord } from './createRecord';
import { findTokenRecord } from './tokens';

const RARITIES = { C: 'common', U: 'uncommon', R: 'rare', M: 'mythic' };
const TOKEN_NAME_PATTERN = /[A-Z]\w+(?= token)/g;

// Columns: rarity, name, mana cost, type or creature type, power and toughness, icon, rules.
// Creatures cover every mana value from 0 to 16 except 14, as the real cards do.
const TABLES_BY_SET = {
    emb: `
        C | Clockwork Scout     | 0     | Construct  | 0/2   | bot            | Defender
        C | Cinder Runner       | R     | Goblin     | 1/1   | flame          | Haste
        C | Tunnel Prospector   | 1R    | Dwarf      | 2/1   | pickaxe        | When it dies, create a Treasure token.
        C | Ridge Sentry        | 1W    | Soldier    | 2/2   | tower-control  | Vigilance
        C | Ash Rat             | 1B    | Rat        | 1/1   | rat            | Deathtouch
        C | Summit Hawk         | 2W    | Bird       | 2/2   | bird           | Flying
        C | Pinewood Tracker    | 3G    | Elf Scout  | 4/3   | trees          | When it enters, create a Wolf token.
        C | Sound the Horn      | 1W    | Instant    |       | bell-ring      | Create two Soldier tokens.
        C | Rowdy Recruits      | 1R    | Sorcery    |       | drum           | Create two Goblin tokens.
        C | Lucky Strike        | 2R    | Sorcery    |       | gem            | Create two Treasure tokens.
        C | Thin Air            | 1U    | Instant    |       | wind           | Counter target creature spell.
        C | Shallow Graves      | 3B    | Sorcery    |       | shovel         | Create two Zombie tokens.
        U | Forge Warden        | 3RW   | Giant      | 4/5   | anvil          | First strike, vigilance
        U | Toll Collector      | 2B    | Rogue      | 2/3   | hand-coins     | When it attacks, create a Treasure token.
        U | Avalanche Herald    | 5GG   | Elemental  | 7/7   | mountain-snow  | Trample
        R | Hoard Mother        | 6RR   | Dragon     | 7/7   | egg            | When it attacks, create a Dragon token.
        R | Walking Citadel     | 10    | Golem      | 10/10 | castle         | Vigilance, trample
        M | Dawn Sovereign      | 6WWW  | Angel      | 8/8   | sunrise        | When it enters, create two Angel tokens.
        M | Heart of the Peak   | 12    | Avatar     | 12/12 | heart          | Trample, haste
        M | The Last Eruption   | 16    | Dragon     | 9/9   | flame-kindling | Flying`,
    tid: `
        C | Reef Darter         | U     | Fish       | 1/1   | fish           | When it enters, scry 1.
        C | Garden Snail        | G     | Snail      | 0/4   | snail          | When it dies, create a Food token.
        C | Harbor Cat          | 1W    | Cat        | 2/1   | cat            | Lifelink
        C | Dune Hare           | 1G    | Rabbit     | 2/2   | rabbit         | Haste
        C | Dock Inspector      | 2U    | Detective  | 1/4   | search         | When it enters, create a Clue token.
        C | Wreck Diver         | 2B    | Pirate     | 3/2   | anchor         | When it dies, create a Treasure token.
        C | Ancient Shellback   | 4U    | Turtle     | 3/7   | turtle         | Vigilance
        C | Message in a Bottle | U     | Sorcery    |       | scroll-text    | Create two Clue tokens.
        C | Sudden Squall       | 2U    | Instant    |       | cloud-lightning | Tap all attacking creatures.
        C | Mangrove Bloom      | 2G    | Sorcery    |       | flower         | Create three Saproling tokens.
        C | Drowned Crew        | 2B    | Sorcery    |       | ship           | Mill two cards. Create a Zombie token.
        C | Signal Fire         | R     | Instant    |       | flame-kindling | Deal 2 damage to target creature.
        U | Marsh Stalker       | 4GG   | Beast      | 5/5   | paw-print      | When it dies, create a Beast token.
        U | Beacon Keeper       | 3W    | Cleric     | 2/4   | lamp           | When it dies, create a Spirit token.
        R | Maelstrom Serpent   | 9UU   | Serpent    | 11/11 | worm           | Menace
        R | Sunken Colossus     | 13    | Golem      | 13/13 | landmark       | Trample
        M | The Endless Deep    | 15    | Leviathan  | 15/15 | eye            | Menace, trample`
};

const BASIC_LANDS = [
    { name: 'Plains', symbol: 'W', icon: 'sun', palette: 'ivory' },
    { name: 'Island', symbol: 'U', icon: 'droplet', palette: 'blue' },
    { name: 'Swamp', symbol: 'B', icon: 'skull', palette: 'purple' },
    { name: 'Mountain', symbol: 'R', icon: 'mountain', palette: 'red' },
    { name: 'Forest', symbol: 'G', icon: 'tree-pine', palette: 'green' }
];

function parseRow(row) {
    const [rarity, name, cost, type, stats, icon, text] = row.split('|').map((cell) => cell.trim());
    const creatureType = /^\d+$/.test(cost) ? 'Artifact Creature' : 'Creature';
    return {
        name,
        cost,
        icon,
        text,
        rarity: RARITIES[rarity],
        makes: text.match(TOKEN_NAME_PATTERN)?.map(findTokenRecord),
        ...(stats ? { type: `${creatureType} — ${type}`, stats } : { type })
    };
}

function describeBasicLand({ symbol, ...land }) {
    return { ...land, type: `Basic Land — ${land.name}`, text: `({T}: Add {${symbol}}.)` };
}

/** The bulk of two sets that can each fill a booster. */
export const BOOSTER_RECORDS = Object.entries(TABLES_BY_SET).flatMap(([set, table]) =>
    [...table.trim().split('\n').map(parseRow), ...BASIC_LANDS.map(describeBasicLand)].map((card) =>
        createRecord({ ...card, set })
    )
);
