import { COMMAND_EXAMPLES } from '../guide';
import { COMMAND_PHRASES } from 'Domain/Voice/Grammar/commands';
import { parseCommand } from 'Domain/Voice/parseCommand';
import { buildVocabulary } from 'Domain/Voice/vocabulary';
import { createTestApp } from 'test/createTestApp';
import { runAllSteps } from 'test/runAllSteps';

const phrases = Object.values(COMMAND_EXAMPLES).flatMap(Object.values);
let vocabulary;

beforeAll(async () => {
    const { catalog } = (await createTestApp()).managers;
    await catalog.updateCardData();
    vocabulary = runAllSteps(buildVocabulary(catalog.getNameIndex(), catalog.store.getState().tokens));
});

it.each(phrases)('parses the example "%s" as a print or a command', (phrase) => {
    expect(['print', 'command']).toContain(parseCommand([phrase], vocabulary).action);
});

it('has an example for every command of the grammar', () => {
    const exampleCommands = phrases.map((phrase) => parseCommand([phrase], vocabulary).command);
    const grammarCommands = [...new Set(COMMAND_PHRASES.map(({ command }) => command))];

    expect(grammarCommands.filter((command) => !exampleCommands.includes(command))).toEqual([]);
});
