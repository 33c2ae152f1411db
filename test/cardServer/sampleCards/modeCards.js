import { createRecord } from './createRecord';

const SCHEMES = [
    ['All According to Plan', 'chess-queen', 'draw three cards.'],
    ['Bow Before the Storm', 'cloud-lightning', 'it deals 3 damage to each opponent.'],
    ['Empty Your Pockets', 'hand-coins', 'create four Treasure tokens.'],
    ['I Saw That Coming', 'eye', 'each opponent discards a card.'],
    ['My Legions Never Sleep', 'skull', 'create three 2/2 black Zombie creature tokens.'],
    ['Release the Hounds', 'dog', 'create two 2/2 green Wolf creature tokens.'],
    ['The Floor Was a Trap', 'bomb', 'each opponent sacrifices a creature.'],
    ['Time Answers to Me', 'hourglass', 'untap all permanents you control.'],
    ['Your Hope Sustains Me', 'heart-crack', 'you gain 8 life.']
];

const ONGOING_SCHEMES = [
    ['Behold My Fortress', 'castle', 'Creatures can’t attack you unless their controller pays {2}.'],
    ['Darkness at Noon', 'eclipse', 'Creatures your opponents control get -1/-1.'],
    ['The Engine Turns', 'cog', 'Spells you cast cost {2} less to cast.']
];

// Eight landmarks in five worlds give the 40 planes that a shared deck needs.
const LANDMARKS = [
    ['Spires', 'castle', 'Creatures with flying get +2/+0.'],
    ['Groves', 'trees', 'Each player may play an additional land on each of their turns.'],
    ['Harbor', 'ship', 'Players have no maximum hand size.'],
    ['Forges', 'anvil', 'Artifact spells cost {1} less to cast.'],
    ['Peaks', 'mountain-snow', 'All creatures have haste.'],
    ['Library', 'library', 'At the beginning of your upkeep, scry 2.'],
    ['Bazaar', 'tent', 'At the beginning of your end step, create a Treasure token.'],
    ['Observatory', 'telescope', 'Players play with the top card of their libraries revealed.']
];

const WORLDS = [
    ['Aurel', 'gold', 'you gain 5 life.'],
    ['Brume', 'blue', 'draw two cards.'],
    ['Cindra', 'red', 'this plane deals 3 damage to any target.'],
    ['Nocturne', 'purple', 'each opponent discards a card.'],
    ['Verdance', 'green', 'create a 3/3 green Beast creature token.']
];

const PHENOMENA = [
    ['Aether Tide', 'tornado', 'each player draws three cards.'],
    ['Colliding Worlds', 'orbit', 'each player sacrifices a creature.'],
    ['Rain of Stars', 'sparkles', 'each player creates two Treasure tokens.'],
    ['Stopped Clock', 'hourglass', 'untap all permanents.']
];

const SCHEME_FIELDS = { set: 'arx', layout: 'scheme' };
const PLANAR_FIELDS = { set: 'pla', layout: 'planar' };

export const MODE_RECORDS = [
    ...SCHEMES.map(([name, icon, effect], index) => ({
        ...SCHEME_FIELDS,
        name,
        icon,
        palette: ['red', 'purple', 'gold'][index % 3],
        type: 'Scheme',
        text: `When you set this scheme in motion, ${effect}`
    })),
    ...ONGOING_SCHEMES.map(([name, icon, effect]) => ({
        ...SCHEME_FIELDS,
        name,
        icon,
        palette: 'pink',
        type: 'Ongoing Scheme',
        text: `${effect}\nWhen you are dealt combat damage, abandon this scheme.`
    })),
    ...WORLDS.flatMap(([world, palette, chaosEffect]) =>
        LANDMARKS.map(([landmark, icon, effect]) => ({
            ...PLANAR_FIELDS,
            name: `${landmark} of ${world}`,
            icon,
            palette,
            type: `Plane — ${world}`,
            text: `${effect}\nWhenever chaos ensues, ${chaosEffect}`
        }))
    ),
    ...PHENOMENA.map(([name, icon, effect]) => ({
        ...PLANAR_FIELDS,
        name,
        icon,
        palette: 'teal',
        type: 'Phenomenon',
        text: `When you encounter ${name}, ${effect} Then planeswalk.`
    }))
].map(createRecord);
