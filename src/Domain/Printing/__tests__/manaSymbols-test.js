import { splitManaText } from '../manaSymbols';

const getCodes = (text) => splitManaText(text)[0].symbol.parts.map(({ code }) => code);

it('separates symbols from the text around them', () => {
    const segments = splitManaText('{T}: Add {G}.');

    expect(segments.map(({ text, symbol }) => (symbol ? [text] : text))).toEqual([['{T}'], ': Add ', ['{G}'], '.']);
});

it.each([
    ['{t}', ['T']],
    ['{16}', ['16']],
    ['{2/W}', ['2', 'W']],
    ['{G/U/P}', ['G', 'U', 'H']],
    ['{P}', ['P']],
    ['{HW}', ['½', 'W']]
])('parses %s as %j', (text, expectedCodes) => {
    expect(getCodes(text)).toEqual(expectedCodes);
});

it.each(['{smile}', '{constructor}', '{W/}', '{T', '{}'])('leaves %s as text', (text) => {
    expect(splitManaText(text)).toEqual([{ text, symbol: null }]);
});
