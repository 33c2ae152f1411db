import { layoutCredit } from './faceBlocks';
import { createPiece, getFrameSize } from './frame';
import { layoutText } from './layoutText';
import { centerBlock, createBox, createPicture, FULL_CROP, padBlock, stackBlocks } from './shapes';
import { readScaledBitmap } from '../Painting/paintPicture';
import { drawSampleScene } from '../Painting/sampleImages';
import { findCardBounds } from 'Domain/Printing/findCardBounds';

const BORDER_SAMPLE_SIZE = 340;

/** On a roll, a picture is at most this many card heights long. */
const MAX_ROLL_LENGTH = 1.25;

function getAspectRatio(image, crop) {
    return (image.width() * crop.width) / (image.height() * crop.height);
}

/** Returns the largest horizontally centered rectangle of `aspectRatio` within `maxWidth` × `maxHeight`. */
function fitBounds(aspectRatio, maxWidth, maxHeight) {
    const width = Math.min(maxWidth, maxHeight * aspectRatio);
    return { x: (maxWidth - width) / 2, width, height: Math.max(1, Math.round(width / aspectRatio)) };
}

/** Prints the `crop` of `image` as large as one card allows. A landscape crop runs along the paper. */
export function layoutPhoto({ format }, { crop }, image) {
    const aspectRatio = getAspectRatio(image, crop);
    const isRotated = aspectRatio > 1;
    const maxHeight = format.cut ? format.height : format.height * MAX_ROLL_LENGTH;
    const bounds = fitBounds(isRotated ? 1 / aspectRatio : aspectRatio, format.width, maxHeight);
    const block = {
        height: bounds.height,
        shapes: [createPicture({ image, crop, isRotated, hasText: true, ...bounds })]
    };
    return [format.cut ? centerBlock(block, format.height) : block];
}

export function layoutCardImage(context, sheet, image) {
    const crop = findCardBounds(readScaledBitmap(context.scope, image, BORDER_SAMPLE_SIZE, BORDER_SAMPLE_SIZE));
    return layoutPhoto(context, { crop }, image);
}

/** The uncropped illustration above the card's name and credit. */
export function layoutArt({ format, fontSet }, sheet, image) {
    const { width, height } = getFrameSize(format);
    const name = sheet.faces.map((face) => face.name).join(' // ');
    const caption = stackBlocks([
        padBlock(layoutText(fontSet, name, { font: 'bold', size: 28, minSize: 22, width }), { top: 6 }),
        layoutCredit(fontSet, sheet, width)
    ]);
    const bounds = fitBounds(getAspectRatio(image, FULL_CROP), width, height - caption.height);
    const shapes = [createPicture({ image, ...bounds }), createBox({ ...bounds, strokeWidth: 2 })];
    const block = stackBlocks([{ height: bounds.height, shapes }, caption]);
    return [createPiece(format, format.cut ? centerBlock(block, height) : block)];
}

export function layoutSample({ scope, format }) {
    const image = drawSampleScene(scope);
    const { width, height } = getFrameSize(format);
    const bounds = fitBounds(getAspectRatio(image, FULL_CROP), width, height);
    return [createPiece(format, { height: bounds.height, shapes: [createPicture({ image, ...bounds })] })];
}
