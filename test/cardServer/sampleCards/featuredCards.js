import { createRecord } from './createRecord';
import { findTokenRecord } from './tokens';

const SHIVAN_DRAGON = {
    name: 'Shivan Dragon',
    cost: '4RR',
    type: 'Creature — Dragon',
    text: 'Flying\n{R}: This creature gets +1/+0 until end of turn.',
    stats: '5/5',
    rarity: 'rare',
    icon: 'origami',
    rank: 900
};

/** One card of each layout, and the well-known names that the Guide and the tests speak. */
export const FEATURED_RECORDS = [
    { ...SHIVAN_DRAGON, set: 'emb' },
    { ...SHIVAN_DRAGON, set: 'cor', icon: 'flame-kindling', palette: 'gold' },
    {
        name: 'Sol Ring',
        cost: '1',
        type: 'Artifact',
        text: '{T}: Add {C}{C}.',
        rarity: 'uncommon',
        icon: 'sun',
        palette: 'gold',
        rank: 1
    },
    { name: 'Lightning Bolt', cost: 'R', type: 'Instant', text: 'Deal 3 damage to any target.', icon: 'zap', rank: 90 },
    {
        name: 'Three Visits',
        cost: '1G',
        type: 'Sorcery',
        text: 'Put a Forest from your library onto the battlefield.',
        icon: 'signpost',
        rank: 40
    },
    {
        name: 'Undo',
        cost: '1UU',
        type: 'Sorcery',
        text: 'Return two creatures to their owners’ hands.',
        icon: 'undo-2'
    },
    {
        name: 'Krenko, Mob Boss',
        cost: '2RR',
        type: 'Legendary Creature — Goblin Warrior',
        text: '{T}: For each Goblin you control, create a 1/1 red Goblin creature token.',
        stats: '3/3',
        set: 'emb',
        rarity: 'rare',
        icon: 'megaphone',
        rank: 700,
        makes: [findTokenRecord('Goblin')]
    },
    {
        name: 'Market Day',
        cost: '2G',
        type: 'Sorcery',
        text: 'Create a Clue token, a Food token and a Treasure token.',
        set: 'tid',
        rarity: 'uncommon',
        icon: 'store',
        makes: ['Clue', 'Food', 'Treasure'].map(findTokenRecord)
    },
    {
        name: 'Séance Gone Wrong',
        cost: '1B',
        type: 'Sorcery',
        text: 'Create a Cursed Role token attached to target creature.',
        icon: 'wand-sparkles',
        makes: [findTokenRecord('Wicked')]
    },
    {
        name: 'Orla, Tide Caller',
        cost: '2UU',
        type: 'Legendary Planeswalker — Orla',
        text: '+1: Scry 2.\n−2: Create a 1/1 blue Bird creature token with flying.\n−7: You get an emblem with “At the beginning of your end step, draw two cards.”',
        loyalty: '4',
        set: 'tid',
        rarity: 'mythic',
        icon: 'shell',
        makes: ['Bird', 'Orla'].map(findTokenRecord)
    },
    {
        layout: 'transform',
        set: 'emb',
        rarity: 'uncommon',
        faces: [
            {
                name: 'Village Lamplighter',
                cost: '1G',
                type: 'Creature — Human Werewolf',
                text: 'At the beginning of each upkeep, if no spells were cast last turn, transform this creature.',
                stats: '2/2',
                icon: 'lamp'
            },
            {
                name: 'Moonlit Prowler',
                colors: 'G',
                type: 'Creature — Werewolf',
                text: 'Trample',
                stats: '4/4',
                icon: 'moon-star'
            }
        ]
    },
    {
        layout: 'transform',
        set: 'emb',
        rarity: 'rare',
        faces: [
            {
                name: 'Siege of Cinder Gate',
                cost: '2R',
                type: 'Battle — Siege',
                text: 'When this Siege enters, it deals 4 damage to target creature.',
                defense: '5',
                icon: 'castle'
            },
            {
                name: 'Gatebreaker Giant',
                colors: 'R',
                type: 'Creature — Giant',
                text: 'Menace',
                stats: '5/4',
                icon: 'hammer'
            }
        ]
    },
    {
        layout: 'split',
        set: 'tid',
        rarity: 'uncommon',
        faces: [
            { name: 'Ebb', cost: '1U', type: 'Instant', text: 'Tap up to two target creatures.', icon: 'sailboat' },
            {
                name: 'Glow',
                cost: '1R',
                type: 'Instant',
                text: 'Creatures you control get +2/+0 until end of turn.',
                icon: 'sunrise'
            }
        ]
    },
    {
        layout: 'adventure',
        set: 'tid',
        makes: [findTokenRecord('Food')],
        faces: [
            {
                name: 'Orchard Keeper',
                cost: '2G',
                type: 'Creature — Treefolk',
                text: 'Reach',
                stats: '2/4',
                icon: 'apple'
            },
            { name: 'Early Harvest Feast', cost: 'G', type: 'Sorcery — Adventure', text: 'Create a Food token.' }
        ]
    },
    {
        name: 'Void Navigator',
        cost: '2U',
        type: 'Creature — Alien Pilot',
        text: 'Flying',
        stats: '2/3',
        set: 'sta',
        icon: 'rocket',
        fields: { flavor_name: 'Captain of the Comet' }
    },
    {
        name: 'Interpretive Dancer',
        cost: '1W',
        type: 'Creature — Clown',
        text: 'This creature can’t be blocked while you are dancing.',
        stats: '2/1',
        set: 'jok',
        icon: 'party-popper'
    },
    {
        name: 'Unrevealed Sphinx',
        cost: '3UU',
        type: 'Creature — Sphinx',
        text: 'Flying\nWhen this creature enters, scry 3.',
        stats: '4/4',
        set: 'sta',
        fields: { image_status: 'missing' }
    }
].map(createRecord);
