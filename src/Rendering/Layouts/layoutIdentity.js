import { layoutRules, layoutTitle, layoutTypeLine, PADDING } from './faceBlocks';
import { addFrame, createPiece, getFrameSize } from './frame';
import { layoutText } from './layoutText';
import { layoutTypesetCard } from './layoutTypesetCard';
import { centerBlock, createBox, padBlock, stackBlocks } from './shapes';
import { UNITS_PER_MM } from 'Domain/Printing/printFormat';
import { i18n } from 'Utils/i18n';

/** The length of a hidden identity is fixed, so unusually long text goes below the usual minimum of 20. */
const RULES_SIZES = [28, 26, 24, 22, 20, 18, 16];

const ROLL_FACE_HEIGHT = 420;
const LABEL_HEIGHT = 44;
const FOLD_HEIGHT = 14;
const DASH_LENGTH = 10;
const CHECKER_SIZE = 8;

function layoutFace(fontSet, face, width, height) {
    const heading = [layoutTitle(fontSet, face, width, 30), layoutTypeLine(fontSet, face.typeLine, width)];
    for (const size of RULES_SIZES) {
        const content = stackBlocks([...heading, ...layoutRules(fontSet, face.text, width, size)]);
        if (content.height + PADDING / 2 <= height) return addFrame({ ...content, height }, width);
    }
    throw new RangeError(`face.text of ${face.text.length} characters does not fit a hidden identity`);
}

/** A checkered flap, which keeps the text from showing through the folded paper. */
function layoutFlap(fontSet, width, height) {
    const shapes = [];
    for (let row = 0; (row + 1) * CHECKER_SIZE <= height; row++) {
        for (let x = (row % 2) * CHECKER_SIZE; x + CHECKER_SIZE <= width; x += 2 * CHECKER_SIZE) {
            shapes.push(createBox({ x, y: row * CHECKER_SIZE, width: CHECKER_SIZE, height: CHECKER_SIZE }));
        }
    }

    const hint = layoutText(fontSet, i18n.t('prints.foldHint'), { font: 'bold', size: 22, width, isCentered: true });
    const plateSize = { width: hint.width + 2 * PADDING, height: hint.height + PADDING };
    const plate = createBox({ ...plateSize, x: (width - plateSize.width) / 2, radius: 8, isWhite: true });
    const label = { height: plate.height, shapes: [plate, ...centerBlock(hint, plate.height).shapes] };
    return { height, shapes: [...shapes, ...centerBlock(label, height).shapes] };
}

function layoutFoldLine(width) {
    const dashes = Array.from({ length: Math.round(width / (2 * DASH_LENGTH)) }, (_, index) =>
        createBox({ x: index * 2 * DASH_LENGTH, width: DASH_LENGTH, height: 2 })
    );
    return centerBlock({ height: 2, shapes: dashes }, FOLD_HEIGHT);
}

/**
 * A hidden identity is a flap, a fold line, the face and a label, at a length that depends only on the format. The
 * folded flap covers the face and leaves the label in view. On a cutter, the blank offset is part of the flap.
 */
export function layoutIdentity(context, { face, flapLabel }) {
    if (flapLabel === null)
        return layoutTypesetCard(context, { faces: [face], isCustom: true, hasTypeIcon: true }, null);

    const { format, fontSet } = context;
    const { width } = getFrameSize(format);
    const blankHeight = format.cut ? format.cut.offsetMm * UNITS_PER_MM : 0;
    const faceHeight = format.cut
        ? Math.floor((blankHeight + format.height - FOLD_HEIGHT - LABEL_HEIGHT) / 2)
        : ROLL_FACE_HEIGHT;
    const label = layoutText(fontSet, flapLabel, { font: 'bold', size: 30, minSize: 16, width, isCentered: true });

    const block = stackBlocks([
        layoutFlap(fontSet, width, Math.floor(faceHeight - blankHeight)),
        layoutFoldLine(width),
        layoutFace(fontSet, face, width, faceHeight),
        centerBlock(padBlock(label, { top: 2 }), LABEL_HEIGHT)
    ]);
    return [createPiece(format, block)];
}
