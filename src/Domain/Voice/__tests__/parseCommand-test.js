import fc from 'fast-check';

import { MAX_QUANTITY } from 'Constants/cards';
import { MAX_UTTERANCE_LENGTH } from 'Domain/Voice/parseCommand';
import { parseUtterance } from 'test/voiceFixtures';

describe('commands', () => {
    it.each([
        ['flip a coin', 'flipCoin'],
        ['Calling Mr. Vig', 'openMomirPayphone'],
        ['copy camera', 'openCopyCamera'],
        ['show me the token index', 'openTokenIndex'],
        ['card index', 'openCardIndex'],
        ['my favourites', 'openFavorites'],
        ['game modes', 'openGameModes'],
        ['arch enemy', 'openArchenemy'],
        ['Planechase', 'openPlanechase'],
        ['chaos draft', 'openChaosDraft'],
        ['go to settings', 'openSettings'],
        ['Q', 'openQueue'],
        ['print queue', 'openQueue'],
        ['guide', 'openGuide'],
        ['help', 'openGuide'],
        ['let’s start a new game', 'openNewGame'],
        ['Who goes first?', 'pickFirstPlayer'],
        ['again', 'repeatRequest'],
        ['um, undo please', 'undoEvent'],
        ['re-do', 'redoEvent']
    ])('parses "%s" as %s', (text, command) => {
        expect(parseUtterance(text)).toEqual({ action: 'command', command });
    });

    it.each([
        ['4 players', 'setPlayerCount', 4],
        ['for players', 'setPlayerCount', 4],
        ['we have eight players', 'setPlayerCount', 8],
        ['set player count to 4', 'setPlayerCount', 4],
        ['Roll a D20.', 'rollDie', 20],
        ['role a D 20', 'rollDie', 20],
        ['roll AD20', 'rollDie', 20],
        ['roll 80 20', 'rollDie', 20],
        ['roll a twelve-sided die', 'rollDie', 12],
        ['roll a d one hundred', 'rollDie', 100],
        ['momir zero', 'printMomirCreature', 0],
        ['Momir IV', 'printMomirCreature', 4],
        ['momir for', 'printMomirCreature', 4],
        ['Momir for five', 'printMomirCreature', 5]
    ])('parses "%s" as %s with the argument %d', (text, command, argument) => {
        expect(parseUtterance(text)).toEqual({ action: 'command', command, argument });
    });

    it.each([
        ['mow mirror 5', 'printMomirCreature'],
        ['Calling Mr. Big', 'openMomirPayphone'],
        ['undoo', 'undoEvent'],
        ['coffee camera', 'openCopyCamera']
    ])('recognizes the misheard "%s" as %s', (text, command) => {
        expect(parseUtterance(text)).toMatchObject({ action: 'command', command });
    });

    it('prefers a command to a card of the same name', () => {
        expect(parseUtterance('treachery')).toEqual({ action: 'command', command: 'openTreachery' });
    });

    it('prints the card of that name after "print"', () => {
        const { action, candidateIds } = parseUtterance('print undo');

        expect([action, candidateIds[0]]).toEqual(['print', 'Undo']);
    });

    it('parses "tokens for" as a request for the tokens that a card makes', () => {
        const { action, target, candidateIds } = parseUtterance('make tokens 4 cranko mob boss');

        expect([action, target, candidateIds[0]]).toEqual(['print', 'madeTokens', 'Krenko, Mob Boss']);
    });
});

describe('refusals', () => {
    it.each([
        ['nine players', 'setPlayerCount'],
        ['1 player', 'setPlayerCount'],
        ['roll a d7', 'rollDie'],
        ['roll 2d6', 'rollDie'],
        ['momir 17', 'printMomirCreature'],
        ['momir -1', 'printMomirCreature'],
        ['mo mere seventeen', 'printMomirCreature']
    ])('refuses the argument of "%s"', (text, command) => {
        expect(parseUtterance(text)).toEqual({ action: 'none', reason: 'argumentOutOfRange', command });
    });

    it.each(['101 treasures', '200 zombies', '1,000 goblins', 'a million treasures', 'zero treasures'])(
        'refuses the quantity of "%s"',
        (text) => {
            expect(parseUtterance(text)).toEqual({ action: 'none', reason: 'quantityOutOfRange' });
        }
    );

    it('refuses text above the length limit', () => {
        expect(parseUtterance('a'.repeat(MAX_UTTERANCE_LENGTH + 1))).toEqual({ action: 'none', reason: 'tooLong' });
    });

    it.each([[[]], [['']], [[' ?! ']]])('reports %j as empty', (hypotheses) => {
        expect(parseUtterance(hypotheses)).toEqual({ action: 'none', reason: 'empty' });
    });

    it.each(['xyzzy plugh', 'constructor', '宝物'])('finds nothing for "%s"', (text) => {
        expect(parseUtterance(text)).toEqual({ action: 'none', reason: 'notFound' });
    });

    it.each([
        'what',
        'no',
        'pass the turn',
        'five life',
        'I rolled a six',
        'the players',
        'careful',
        'token',
        'print',
        '22',
        'flying',
        'kill the goblin'
    ])('does not act on the table talk "%s"', (text) => {
        expect(['none', 'suggest']).toContain(parseUtterance(text).action);
    });

    it('keeps the quantity in range for any combination of words and characters', () => {
        const word = fc.oneof(
            fc.constantFrom(
                'print',
                'a',
                'for',
                'hundred',
                'x',
                'with',
                'flying',
                'black',
                'zombies',
                'tokens',
                'momir',
                'd'
            ),
            fc.integer({ min: -5, max: 1200 }).map(String),
            fc.string({ unit: 'binary', maxLength: 4 })
        );
        const hypotheses = fc.array(
            fc.array(word, { maxLength: 6 }).map((words) => words.join(' ')),
            { maxLength: 3 }
        );

        fc.assert(
            fc.property(hypotheses, (texts) => {
                const { quantity = 1 } = parseUtterance(texts);
                return Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY;
            }),
            { numRuns: 500 }
        );
    });
});
