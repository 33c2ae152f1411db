import { createBox, createText } from './shapes';

/** Fractions of the font size. */
export const CAP_HEIGHT = 0.7;
const ICON_CENTER_HEIGHT = 0.375;
const DIAMETER = 1.1;

/** A fraction of the diameter. */
const OUTLINE_WIDTH = 0.052;

const MARGIN = 1;

/** Returns one character of the Mana font, centered on a point. */
export function createIcon(fontSet, icon, centerX, centerY, size) {
    const style = { font: 'symbol', size };
    return createText(icon, centerX - fontSet.measureText(icon, style) / 2, centerY + size * ICON_CENTER_HEIGHT, style);
}

function layoutPart(fontSet, { code, icon }, size) {
    if (icon) return { width: size, createShape: (x, y) => createIcon(fontSet, icon, x + size / 2, y, size) };

    const style = { font: 'bold', size: Math.round(size * 1.1) };
    return {
        width: fontSet.measureText(code, style),
        createShape: (x, y) => createText(code, x, y + (style.size * CAP_HEIGHT) / 2, style)
    };
}

/**
 * Lays out a ManaSymbol for text of `fontSize`, with the baseline at y = 0. The parts of a hybrid symbol stand side by
 * side at full size, because half-size icons are not legible at 203 dpi and paper has no color to tell them apart.
 */
export function layoutSymbol(fontSet, { parts, hasCircle }, fontSize) {
    const diameter = 2 * Math.round((fontSize * DIAMETER) / 2);
    const partSize = 2 * Math.round(diameter * (hasCircle ? 0.35 : 0.44));
    const centerY = -Math.round((fontSize * CAP_HEIGHT) / 2);
    const items = parts
        .flatMap((part, index) => (index === 0 ? [part] : [{ code: '/', icon: null }, part]))
        .map((part) => layoutPart(fontSet, part, partSize));
    const contentWidth = items.reduce((sum, item) => sum + item.width, 0);
    const width = hasCircle ? Math.max(diameter, contentWidth + diameter - partSize) : contentWidth;

    const outline = { x: MARGIN, y: centerY - diameter / 2, width, height: diameter, radius: diameter / 2 };
    // As on a card, the untap symbol is white on black, which sets it apart from the tap symbol.
    const isInverted = parts[0].code === 'Q';
    const strokeWidth = isInverted ? 0 : diameter * OUTLINE_WIDTH;
    const shapes = hasCircle ? [createBox({ ...outline, strokeWidth })] : [];
    let x = MARGIN + (width - contentWidth) / 2;
    for (const item of items) {
        shapes.push({ ...item.createShape(x, centerY), isWhite: isInverted });
        x += item.width;
    }
    return { width: width + 2 * MARGIN, shapes };
}
