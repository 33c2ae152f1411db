import { createRecord } from './createRecord';

/** Returns one record per item of `printings`, each of which overrides fields of `token`. */
function createToken(token, printings = [{}]) {
    return printings.map((printing) => createRecord({ set: 'temb', layout: 'token', ...token, ...printing }));
}

function createCreatureToken([name, stats, colors, icon, text], printings) {
    const cardType = colors === '' ? 'Artifact Creature' : 'Creature';
    return createToken({ name, type: `Token ${cardType} — ${name}`, stats, colors, icon, text }, printings);
}

function createArtifactToken([name, icon, palette, text], printings) {
    return createToken({ name, type: `Token Artifact — ${name}`, icon, palette, text }, printings);
}

function describeRole(name, icon, effect) {
    return { name, type: 'Token Enchantment — Aura Role', text: `Enchant creature\n${effect}`, icon };
}

export const TOKEN_RECORDS = [
    // Six artworks in seven printings. The one in 'tsta' is crossover art.
    createArtifactToken(
        ['Treasure', 'gem', 'gold', '{T}, Sacrifice this token: Add one mana of any color.'],
        [
            {},
            { set: 'ttid', icon: 'coins', palette: 'blue' },
            { set: 'ttid', illustration: 'second', icon: 'crown', palette: 'pink' },
            { set: 'tcor', icon: 'key-round', palette: 'green' },
            { set: 'tcor', illustration: 'third', icon: 'trophy', palette: 'red' },
            { set: 'tcor', illustration: 'temb', text: '{T}, Sacrifice this artifact: Add one mana of any color.' },
            { set: 'tsta', icon: 'rocket', palette: 'purple' }
        ]
    ),
    createArtifactToken(
        ['Clue', 'search', 'blue', '{2}, Sacrifice this token: Draw a card.'],
        [{}, { set: 'tcor', icon: 'footprints', palette: 'slate' }]
    ),
    createArtifactToken(
        ['Food', 'cherry', 'pink', '{2}, {T}, Sacrifice this token: You gain 3 life.'],
        [{}, { set: 'tcor', icon: 'croissant', palette: 'gold' }]
    ),
    createArtifactToken(['Blood', 'droplet', 'red', '{1}, {T}, Discard a card, Sacrifice this token: Draw a card.']),

    createCreatureToken(['Goblin', '1/1', 'R', 'flame'], [{}, { set: 'tcor', icon: 'bomb', palette: 'gold' }]),
    createCreatureToken(['Goblin', '2/1', 'R', 'axe', 'Haste']),
    // Exactly three artworks.
    createCreatureToken(
        ['Soldier', '1/1', 'W', 'shield'],
        [{ palette: 'slate' }, { set: 'ttid', icon: 'swords' }, { set: 'tcor', icon: 'flag', palette: 'blue' }]
    ),
    createCreatureToken(['Zombie', '2/2', 'B', 'skull'], [{}, { set: 'tcor', icon: 'bone', palette: 'lime' }]),
    createCreatureToken(['Angel', '4/4', 'W', 'feather', 'Flying']),
    createCreatureToken(['Angel', '3/3', 'W', 'sun', 'Flying, vigilance']),
    createCreatureToken(['Beast', '3/3', 'G', 'paw-print'], [{ palette: 'lime' }]),
    createCreatureToken(['Beast', '4/4', 'G', 'turtle', 'Trample']),
    createCreatureToken(['Bird', '1/1', 'U', 'bird', 'Flying']),
    createCreatureToken(['Cat', '1/1', 'W', 'cat', 'Lifelink']),
    createCreatureToken(['Dragon', '5/5', 'R', 'origami', 'Flying']),
    createCreatureToken(['Elemental', '*/*', 'UR', 'tornado', 'Trample']),
    createCreatureToken(['Elf Warrior', '1/1', 'G', 'bow-arrow']),
    createCreatureToken(['Saproling', '1/1', 'G', 'sprout']),
    createCreatureToken(['Spirit', '1/1', 'W', 'ghost', 'Flying'], [{ palette: 'teal' }]),
    createCreatureToken(['Squirrel', '1/1', 'G', 'squirrel']),
    createCreatureToken(['Thopter', '1/1', '', 'drone', 'Flying']),
    createCreatureToken(['Wolf', '2/2', 'G', 'dog']),

    createToken({
        layout: 'flip',
        palette: 'purple',
        faces: [
            describeRole('Wicked', 'drama', 'Enchanted creature gets +1/+1.'),
            describeRole('Cursed', 'drama', 'Enchanted creature is 1/1.')
        ]
    }),
    createToken({
        layout: 'double_faced_token',
        faces: [
            { name: 'Incubator', type: 'Token Artifact — Incubator', text: '{2}: Transform this token.', icon: 'egg' },
            { name: 'Phyrexian', type: 'Token Artifact Creature — Phyrexian', stats: '0/0', icon: 'bug' }
        ]
    }),
    createToken({
        layout: 'emblem',
        name: 'Orla, Tide Caller Emblem',
        type: 'Emblem — Orla',
        text: 'At the beginning of your end step, draw two cards.',
        icon: 'shell',
        palette: 'teal'
    }),
    createToken({
        name: 'The Monarch',
        type: 'Card',
        text: 'Draw a card at your end step. A player whose creature deals combat damage to you takes the crown.',
        icon: 'crown',
        palette: 'gold'
    })
].flat();

/** Returns the first printing of the token whose name starts with `name`. */
export function findTokenRecord(name) {
    return TOKEN_RECORDS.find((record) => record.name.startsWith(name));
}
