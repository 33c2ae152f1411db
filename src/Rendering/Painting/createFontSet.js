import { FontHinting } from './skiaEnums';
import { fonts } from 'res/themes';
import { MANA_FONT } from 'res/themes/prints';

const FONT_NAMES = { regular: fonts.numeral, bold: fonts.numeralBold, symbol: MANA_FONT };

/** Advances are measured at this size, where rounding has no effect, so that lines break alike on every platform. */
const REFERENCE_SIZE = 1000;

/** A fraction of the font size. Heated dots spread, and letters that touch are hard to read. */
const LETTER_SPACING = 0.012;

const MISSING_GLYPH_ID = 0;

/** @typedef {{ font: 'regular' | 'bold' | 'symbol', size: number, isWhite?: boolean }} TextStyle */

export async function loadPrintTypefaces(graphics) {
    const loadEntry = async ([font, fontName]) => [font, await graphics.loadTypeface(fontName)];
    return Object.fromEntries(await Promise.all(Object.entries(FONT_NAMES).map(loadEntry)));
}

/**
 * Measures and positions glyphs. Every glyph starts on a whole dot, so that a letter always has the same shape.
 * SkFont's `getTextWidth` is not used, because the native version truncates each advance and CanvasKit's does not.
 */
export function createFontSet({ skia, trackObject }, typefaces, dotsPerUnit) {
    const skiaFonts = new Map();
    const glyphs = new Map();

    function getSkiaFont(font, dotSize) {
        const key = `${font} ${dotSize}`;
        if (!skiaFonts.has(key)) {
            const skiaFont = trackObject(skia.Font(typefaces[font], dotSize));
            // iOS does not hint, so hinting would give Android and the preview different letter shapes.
            skiaFont.setHinting(FontHinting.None);
            skiaFonts.set(key, skiaFont);
        }
        return skiaFonts.get(key);
    }

    function getGlyph(font, character) {
        const key = font + character;
        if (!glyphs.has(key)) {
            const skiaFont = getSkiaFont(font, REFERENCE_SIZE);
            const [id = MISSING_GLYPH_ID] = skiaFont.getGlyphIDs(character);
            glyphs.set(key, { id, advance: skiaFont.getGlyphWidths([id])[0] / REFERENCE_SIZE + LETTER_SPACING });
        }
        return glyphs.get(key);
    }

    /** Returns the arguments of `drawGlyphs`, in dots. */
    function shapeText(text, { font, size }) {
        const dotSize = Math.round(size * dotsPerUnit);
        const glyphIds = [];
        const positions = [];
        let dotWidth = 0;
        for (const character of text) {
            const { id, advance } = getGlyph(font, character);
            glyphIds.push(id);
            positions.push({ x: dotWidth, y: 0 });
            dotWidth += Math.round(advance * dotSize);
        }
        return { glyphIds, positions, dotWidth, skiaFont: getSkiaFont(font, dotSize) };
    }

    return {
        shapeText,
        measureText: (text, style) => shapeText(text, style).dotWidth / dotsPerUnit,
        hasGlyph: (character) => getGlyph('regular', character).id !== MISSING_GLYPH_ID
    };
}
