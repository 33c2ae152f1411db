import { PADDING } from './faceBlocks';
import { addFrame, createPiece, getFrameSize } from './frame';
import { layoutText } from './layoutText';
import { centerBlock, createRule, padBlock, stackBlocks } from './shapes';

const DIVIDER_LENGTH = 96;
const ROLL_MARGIN = 24;

/** The divider in front of a pack. It is short on a roll, and the size of a card on a cutter. */
export function layoutHeader({ format, fontSet }, { title, subtitle }) {
    const frame = getFrameSize(format);
    const width = frame.width - 2 * PADDING;
    const content = stackBlocks([
        layoutText(fontSet, title, { font: 'bold', size: 60, minSize: 36, width, isCentered: true }),
        padBlock(createRule(DIVIDER_LENGTH, 5), { left: (width - DIVIDER_LENGTH) / 2, top: 10, bottom: 14 }),
        layoutText(fontSet, subtitle, { font: 'regular', size: 32, minSize: 28, width, isCentered: true })
    ]);
    const height = format.cut ? frame.height : content.height + 2 * ROLL_MARGIN;
    return [createPiece(format, addFrame(centerBlock(padBlock(content, { left: PADDING }), height), frame.width))];
}
