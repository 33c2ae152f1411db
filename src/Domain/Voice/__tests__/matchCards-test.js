import { CARD_ENTRIES, parseUtterance } from 'test/voiceFixtures';

function getBestMatch(hypotheses, pickedTokenIds) {
    const { action, quantity, candidateIds } = parseUtterance(hypotheses, pickedTokenIds);
    return { action, quantity, id: candidateIds?.[0] };
}

function expectPrint(hypotheses, id, quantity = 1) {
    expect(getBestMatch(hypotheses)).toEqual({ action: 'print', quantity, id });
}

describe('names', () => {
    it('prints every card whose exact name follows "print"', () => {
        CARD_ENTRIES.forEach(({ id, name }) => expectPrint(`print ${name} card`, id));
    });

    it.each([
        ['“TREASURE!”', 'Treasure'],
        ['um, can I get a treasure token please', 'Treasure'],
        ['urzas saga', 'Urza’s Saga'],
        ["lim dul's vault", 'Lim-Dûl’s Vault'],
        ['solring', 'Sol Ring'],
        ['the 10th doctor', 'The Tenth Doctor'],
        ['life & death', 'Life // Death'],
        ['death', 'Life // Death'],
        ['1,000 year storm', 'Thousand-Year Storm'],
        ['make mischief', 'Make Mischief']
    ])('reads "%s" as the exact name %s', (text, id) => expectPrint(text, id));

    it.each([
        ['treas', 'Treasure'],
        ['tresure', 'Treasure'],
        ['goblen', '1/1 Goblin'],
        ['golbin', '1/1 Goblin'],
        ['swords 2 plowshares', 'Swords to Plowshares'],
        ['soul ring', 'Sol Ring'],
        ['fairy', '1/1 Faerie'],
        ['shiv and dragon', 'Shivan Dragon']
    ])('prints the near match "%s" as %s', (text, id) => expectPrint(text, id));

    it('prints an obscure exact first hypothesis over a popular later one', () => {
        expectPrint(['sol rang', 'sol ring', 'soul ring'], 'Sol Rang');
    });

    it('combines hypotheses that are each wrong', () => {
        expectPrint(['frank oh mob moss', 'crank oh my boss', 'franco mob bus'], 'Krenko, Mob Boss');
    });

    it('ranks a prefix above a typo for a single hypothesis', () => {
        expect(parseUtterance('gobblin').candidateIds.slice(0, 2)).toEqual(['Gobbling Ooze', '1/1 Goblin']);
    });

    it('ranks a similar token above the prefix of a card when "token" follows', () => {
        expect(getBestMatch('sapling token').id).toBe('1/1 Saproling');
    });

    it('only suggests when several names start with the text', () => {
        expect(parseUtterance('lightning')).toMatchObject({
            action: 'suggest',
            candidateIds: expect.arrayContaining(['Lightning Bolt', 'Lightning Greaves'])
        });
    });

    it('ranks a token above the card of the same name', () => {
        expect(parseUtterance('ornithopter').candidateIds.slice(0, 2)).toEqual(['0/2 Ornithopter', 'Ornithopter card']);
    });

    it('offers five distinct candidates', () => {
        expect(new Set(parseUtterance('sol ring').candidateIds).size).toBe(5);
    });

    it('ranks a full name above the shortened name of a token', () => expectPrint('void', 'Void'));

    it('only suggests a suggestion-only card', () => {
        expect(getBestMatch('knight of the hokey pokey')).toMatchObject({
            action: 'suggest',
            id: 'Knight of the Hokey Pokey'
        });
    });

    it('resolves a shared name to the token that most cards make', () => expectPrint('goblin', '1/1 Goblin'));

    it('resolves a shared name to the token that was last picked', () => {
        expect(getBestMatch('goblin', ['2/1 Goblin']).id).toBe('2/1 Goblin');
    });

    it('resolves a description to the more recent of two picks', () => {
        expect(getBestMatch('red goblin', ['1/1 Goblin', '2/1 Goblin']).id).toBe('2/1 Goblin');
    });

    it('lets stats override the last pick', () => {
        expect(getBestMatch('1/1 goblin', ['2/1 Goblin']).id).toBe('1/1 Goblin');
    });

    it.each(['biscuit', 'biskuit', '3/5 with reach'])('finds a custom token by "%s"', (text) =>
        expectPrint(text, '3/5 Biscuit')
    );
});

describe('nicknames', () => {
    it.each([
        ['krenko', 'Krenko, Mob Boss'],
        ['cranko', 'Krenko, Mob Boss'],
        ['chatter fang', 'Chatterfang, Squirrel General'],
        ['greaves', 'Lightning Greaves']
    ])('answers the bare nickname "%s" by suggesting %s', (text, id) => {
        expect(getBestMatch(text)).toMatchObject({ action: 'suggest', id });
    });

    it.each([
        ['print chatterfang', 'Chatterfang, Squirrel General', 1],
        ['tokens for chatterfang', 'Chatterfang, Squirrel General', 1],
        ['scion token', '1/1 Eldrazi Scion', 1],
        ['three scions', '1/1 Eldrazi Scion', 3]
    ])('prints the explicit request "%s" as %s', (text, id, quantity) => expectPrint(text, id, quantity));

    it('only suggests a first name that two cards share', () => {
        expect(parseUtterance('print krenko').action).toBe('suggest');
    });

    it('ranks a prefix above the last word of a card', () => {
        expect(parseUtterance('bolt').candidateIds.slice(0, 2)).toEqual(['Bolt Bend', 'Lightning Bolt']);
    });

    it('only suggests the last word of a card', () => {
        expect(parseUtterance('print bolt').action).toBe('suggest');
    });
});

describe('quantities', () => {
    it.each([
        ['five treasures', 5, 'Treasure'],
        ['5 treasure tokens', 5, 'Treasure'],
        ['treasure x5', 5, 'Treasure'],
        ['treasure ×5', 5, 'Treasure'],
        ['treasure 5', 5, 'Treasure'],
        ['5:00 treasures', 5, 'Treasure'],
        ['create five tapped treasure tokens', 5, 'Treasure'],
        ['122/2 zombies', 12, '2/2 Zombie'],
        ['five tresures', 5, 'Treasure'],
        ['a dozen treasures', 12, 'Treasure'],
        ['one hundred treasures', 100, 'Treasure'],
        ['for goblins', 4, '1/1 Goblin'],
        ['twenty-five goblins', 25, '1/1 Goblin'],
        ['11 soldiers', 11, '1/1 Soldier'],
        ['three wolves', 3, '2/2 Wolf'],
        ['two nights', 2, '2/2 Knight'],
        ['two wraths of god', 2, 'Wrath of God'],
        ['two copies of three visits', 2, 'Three Visits']
    ])('reads "%s" as %d of %s', (text, quantity, id) => expectPrint(text, id, quantity));

    it('does not read a number after a card as a quantity', () => {
        expect(getBestMatch('sol ring two').quantity).not.toBe(2);
    });

    it.each([
        ['3 visits', 'Three Visits'],
        ['one ring', 'The One Ring']
    ])('reads "%s" as the name %s', (text, id) => expectPrint(text, id));
});

describe('descriptions', () => {
    it.each([
        '4/4 zombie',
        '44 zombie',
        '4-4 zombie',
        '4x4 zombie',
        'for for zombie',
        'forty-four zombie',
        'zombie 4/4'
    ])('reads the stats of "%s"', (text) => expectPrint(text, '4/4 Zombie'));

    it.each([
        'three 2/2 zombies',
        'three tutu zombies',
        '322 zombies',
        '32/2 zombies',
        '3:22 zombies',
        'three black 2/2 zombie creature tokens'
    ])('separates the quantity from the stats of "%s"', (text) => expectPrint(text, '2/2 Zombie', 3));

    it.each([
        ['10:10 Eldrazi', '10/10 Eldrazi'],
        ['oh one plant', '0/1 Plant'],
        ['4/4 with flying', '4/4 Angel'],
        ['1/1 flyer', '1/1 Faerie'],
        ['1/1 with life link', '1/1 Vampire'],
        ['2/2 with 1st strike', '2/2 Soldier'],
        ['goblin with haste', '2/1 Goblin'],
        ['blue and black zombie', '4/4 Zombie'],
        ['colorless soldier', '2/2 Soldier'],
        ['0/0 army', '0/0 Orc Army'],
        ['elspeth emblem', 'Elspeth, Sun’s Champion Emblem'],
        ['X/X ooze', '*/* Ooze'],
        ['*/* ooze', '*/* Ooze'],
        ['Elspeth’s emblem', 'Elspeth, Sun’s Champion Emblem'],
        ['emblem for elspeth', 'Elspeth, Sun’s Champion Emblem'],
        ['rat that can’t block', '2/1 Rat'],
        ['goblin tapped and attacking', '1/1 Goblin'],
        ['lifelinking vampire', '1/1 Vampire'],
        ['night with vigilance', '2/2 Knight'],
        ['artifact golem', 'Golem'],
        ['66 worm', '6/6 Wurm'],
        ['2/2 white night with vigilance', '2/2 Knight']
    ])('finds "%s" as %s', (text, id) => expectPrint(text, id));

    it('suggests the token with variable stats when no token has the spoken ones', () => {
        expect(getBestMatch('7/7 ooze')).toMatchObject({ action: 'suggest', id: '*/* Ooze' });
    });

    it.each(['7/7 zombie', '9/9 with lifelink', 'red 2/2 zombie'])(
        'does not print "%s", which no token matches',
        (text) => {
            expect(parseUtterance(text).action).not.toBe('print');
        }
    );
});
