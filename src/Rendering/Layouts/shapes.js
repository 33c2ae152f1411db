/**
 * Layouts describe a print as shapes in card units, and Painting turns the shapes into dots.
 *
 * @typedef {{ type: 'text' | 'box' | 'picture', x: number, y: number }} Shape
 * @typedef {{ height: number, shapes: Shape[] }} Block A horizontal band. A piece of paper is one Block.
 */

export const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };

/** `y` is the baseline. */
export function createText(text, x, y, style) {
    return { type: 'text', text, x, y, ...style };
}

/** A box is filled, unless it has a `strokeWidth`. The stroke lies inside the bounds. */
export function createBox(fields) {
    return { type: 'box', x: 0, y: 0, radius: 0, strokeWidth: 0, ...fields };
}

/**
 * `crop` is in fractions of `image`. `hasText` marks the picture of a whole card, and `hasExactTones` one whose local
 * contrast must not be adjusted.
 */
export function createPicture(fields) {
    return {
        type: 'picture',
        x: 0,
        y: 0,
        crop: FULL_CROP,
        isRotated: false,
        hasText: false,
        hasExactTones: false,
        ...fields
    };
}

export function moveShapes(shapes, offsetX, offsetY) {
    return shapes.map((shape) => ({ ...shape, x: shape.x + offsetX, y: shape.y + offsetY }));
}

export function createSpacer(height) {
    return { height, shapes: [] };
}

export function createRule(width, height) {
    return { height, shapes: [createBox({ width, height })] };
}

export function padBlock({ height, shapes }, { left = 0, top = 0, bottom = 0 }) {
    return { height: top + height + bottom, shapes: moveShapes(shapes, left, top) };
}

/** Centers `block` vertically in `height`. */
export function centerBlock(block, height) {
    return { height, shapes: moveShapes(block.shapes, 0, Math.floor((height - block.height) / 2)) };
}

export function sumHeights(blocks) {
    return blocks.reduce((sum, { height }) => sum + height, 0);
}

export function stackBlocks(blocks) {
    const stack = { height: 0, shapes: [] };
    for (const { height, shapes } of blocks) {
        stack.shapes.push(...moveShapes(shapes, 0, stack.height));
        stack.height += height;
    }
    return stack;
}
