import { CAP_HEIGHT, layoutSymbol } from './layoutSymbol';
import { createText, moveShapes, stackBlocks } from './shapes';
import { splitManaText } from 'Domain/Printing/manaSymbols';
import { replaceMissingCharacters } from 'Domain/Printing/replaceMissingCharacters';

const LINE_HEIGHT = 1.17;

/** @typedef {{ width: number, shapes: import('./shapes').Shape[] }} Span Inline content, with the baseline at y = 0. */

function joinSpans(spans, gap) {
    const shapes = [];
    let x = 0;
    for (const span of spans) {
        shapes.push(...moveShapes(span.shapes, x, 0));
        x += span.width + gap;
    }
    return { width: Math.max(0, x - gap), shapes };
}

/** Joins `spans`, `gap` apart, into as few spans of at most `maxWidth` as their order allows. */
function wrapSpans(spans, gap, maxWidth) {
    const rows = [];
    let rowWidth = Infinity;
    for (const span of spans) {
        rowWidth += gap + span.width;
        if (rows.length === 0 || rowWidth > maxWidth) {
            rows.push([]);
            rowWidth = span.width;
        }
        rows[rows.length - 1].push(span);
    }
    return rows.map((row) => joinSpans(row, gap));
}

/** Returns one span, or several when `word` is wider than `maxWidth` and has to break between characters. */
function layoutWord(fontSet, word, style, maxWidth) {
    const layoutSegment = ({ text, symbol }) =>
        symbol
            ? layoutSymbol(fontSet, symbol, style.size)
            : { width: fontSet.measureText(text, style), shapes: [createText(text, 0, 0, style)] };

    const segments = splitManaText(word);
    const span = joinSpans(segments.map(layoutSegment), 0);
    if (span.width <= maxWidth) return [span];

    const characters = segments.flatMap((segment) =>
        segment.symbol ? [segment] : [...segment.text].map((text) => ({ text }))
    );
    return wrapSpans(characters.map(layoutSegment), 0, maxWidth);
}

/**
 * Wraps one paragraph, which may hold mana symbols.
 *
 * @param {import('../Painting/createFontSet').TextStyle & { width: number, isCentered?: boolean }} options
 * @returns {(import('./shapes').Block & { width: number })[]} One block per line.
 */
export function layoutLines(fontSet, text, { width, isCentered = false, ...style }) {
    const words = replaceMissingCharacters(text, fontSet.hasGlyph).split(' ').filter(Boolean);
    const spans = words.flatMap((word) => layoutWord(fontSet, word, style, width));
    const height = Math.round(style.size * LINE_HEIGHT);
    const baseline = Math.floor((height + style.size * CAP_HEIGHT) / 2);

    return wrapSpans(spans, fontSet.measureText(' ', style) + 1, width).map((line) => ({
        width: line.width,
        height,
        shapes: moveShapes(line.shapes, isCentered ? (width - line.width) / 2 : 0, baseline)
    }));
}

/** Returns `text` as one block with its `width`. The type shrinks as far as `minSize` before the text wraps. */
export function layoutText(fontSet, text, { size, minSize = size, ...options }) {
    const lines = layoutLines(fontSet, text, { size, ...options });
    if (lines.length > 1 && size > minSize) return layoutText(fontSet, text, { size: size - 2, minSize, ...options });
    return { ...stackBlocks(lines), width: Math.max(0, ...lines.map((line) => line.width)) };
}
