import { createBox, padBlock } from './shapes';

/** On a cutter the frame stays clear of the blade and the trim lines. The cutter offset is the top margin. */
const CUT_MARGIN = 12;

/** Returns the outer size of a frame that fills one card. */
export function getFrameSize({ width, height, cut }) {
    return cut ? { width: width - 2 * CUT_MARGIN, height: height - CUT_MARGIN } : { width, height };
}

/** Positions `block`, which has the width of the frame, on a piece of paper. */
export function createPiece(format, block) {
    return format.cut ? { ...padBlock(block, { left: CUT_MARGIN }), height: format.height } : block;
}

export function addFrame({ height, shapes }, width) {
    return { height, shapes: [...shapes, createBox({ width, height, radius: 18, strokeWidth: 3 })] };
}
