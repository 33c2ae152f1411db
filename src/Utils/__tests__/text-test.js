import { normalizeText } from 'Utils/text';

describe('normalizeText', () => {
    it.each([
        ['case', 'SOL Ring', 'sol ring'],
        ['accents', 'Éomer, Marshal of Rohan', 'eomer marshal of rohan'],
        ['ligatures', 'Æther Vial', 'aether vial'],
        ['straight apostrophes', "Urza's Saga", 'urzas saga'],
        ['curly quotes', '“Urza’s Saga”', 'urzas saga'],
        ['hyphens', 'Lim-Dûl', 'lim dul'],
        ['spacing', '  sol \t ring\u00a0', 'sol ring']
    ])('ignores %s', (_, text, expectedText) => {
        expect(normalizeText(text)).toBe(expectedText);
    });

    it('keeps the letters of other scripts', () => {
        expect(normalizeText('Дракон 宝物')).toBe('дракон 宝物');
    });
});
