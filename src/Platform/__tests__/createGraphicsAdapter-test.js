import { readFileSync } from 'node:fs';

import { createGraphicsAdapter, createLinkedFontReader } from '../createGraphicsAdapter';
import { nodeGraphics } from 'test/fakes/nodeGraphics';

const createFontReader = () => jest.fn(async (fileName) => readFileSync(`res/fonts/${fileName}`, 'base64'));

it('reads a font file once', async () => {
    const readFontFile = createFontReader();
    const graphics = createGraphicsAdapter({ loadSkia: nodeGraphics.loadSkia, readFontFile });

    await Promise.all([graphics.loadTypeface('Mana'), graphics.loadTypeface('Mana')]);

    expect(readFontFile).toHaveBeenCalledTimes(1);
});

it('reads a font file again after a failed read', async () => {
    const readFontFile = createFontReader().mockRejectedValueOnce(new Error('EIO'));
    const graphics = createGraphicsAdapter({ loadSkia: nodeGraphics.loadSkia, readFontFile });

    await expect(graphics.loadTypeface('Mana')).rejects.toThrow('EIO');

    expect((await graphics.loadTypeface('Mana')).__typename__).toBe('Typeface');
});

it.each([
    ['android', 'asset fonts/Mana.ttf'],
    ['ios', 'file /Spellslip.app/Mana.ttf']
])('reads a linked font on %s', async (platformName, expectedSource) => {
    const fileSystem = {
        MainBundlePath: '/Spellslip.app',
        readFile: async (path) => `file ${path}`,
        readFileAssets: async (path) => `asset ${path}`
    };

    expect(await createLinkedFontReader(fileSystem, platformName)('Mana.ttf')).toBe(expectedSource);
});
