import { paintPicture } from './paintPicture';
import { PaintStyle } from './skiaEnums';
import { createRaster, overlayRaster, thresholdImage } from 'Domain/Printing/raster';
import { colors } from 'res/themes';

const TRIM_DASH_PERIOD = 16;
const TRIM_DASH_LENGTH = 12;

/** Converts a rectangle in card units to whole dots on the paper. */
function convertToDots({ paperDotCount, dotsPerUnit, width: cardWidth }, { x, y, width = 0, height = 0 }) {
    return {
        x: Math.round((paperDotCount - cardWidth * dotsPerUnit) / 2 + x * dotsPerUnit),
        y: Math.round(y * dotsPerUnit),
        width: Math.max(1, Math.round(width * dotsPerUnit)),
        height: Math.max(1, Math.round(height * dotsPerUnit))
    };
}

function drawText({ format, fontSet }, canvas, paint, shape) {
    const { x, y } = convertToDots(format, shape);
    const { glyphIds, positions, skiaFont } = fontSet.shapeText(shape.text, shape);
    paint.setStyle(PaintStyle.Fill);
    canvas.drawGlyphs(glyphIds, positions, x, y, skiaFont, paint);
}

function drawBox({ format }, canvas, paint, shape) {
    const { x, y, width, height } = convertToDots(format, shape);
    const strokeWidth = Math.round(shape.strokeWidth * format.dotsPerUnit);
    const inset = strokeWidth / 2;
    const radius = Math.max(0, shape.radius * format.dotsPerUnit - inset);
    const rect = { x: x + inset, y: y + inset, width: width - strokeWidth, height: height - strokeWidth };
    paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(strokeWidth);
    canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
}

function paintLineArt(context, shapes, rowCount) {
    const { scope, format } = context;
    if (shapes.length === 0) return createRaster(format.paperDotCount, rowCount);

    const { canvas, readBitmap } = scope.createSurface(format.paperDotCount, rowCount);
    const paint = scope.trackObject(scope.skia.Paint());
    const white = scope.skia.Color(colors.white);
    const black = scope.skia.Color(colors.black);
    for (const shape of shapes) {
        paint.setColor(shape.isWhite ? white : black);
        if (shape.type === 'text') drawText(context, canvas, paint, shape);
        else drawBox(context, canvas, paint, shape);
    }
    return thresholdImage(readBitmap());
}

/** The cutter sets only the length of a piece, so a dashed line marks each side of the card. */
function addTrimLines(format, raster) {
    const line = createRaster(1, raster.height);
    for (let y = 0; y < line.height; y += TRIM_DASH_PERIOD) line.bytes.fill(0x80, y, y + TRIM_DASH_LENGTH);
    for (const x of [0, format.width]) overlayRaster(raster, line, convertToDots(format, { x, y: 0 }).x, 0);
}

/**
 * Returns the Raster of one piece of paper. Pictures are dithered; text and boxes are thresholded.
 *
 * @param {import('../renderSheet').RenderContext} context
 * @param {import('../Layouts/shapes').Block} piece
 */
export function paintPiece(context, { height, shapes }) {
    const { format } = context;
    const lineArt = shapes.filter(({ type }) => type !== 'picture');
    const raster = paintLineArt(context, lineArt, Math.round(height * format.dotsPerUnit));

    for (const picture of shapes.filter(({ type }) => type === 'picture')) {
        const bounds = convertToDots(format, picture);
        overlayRaster(raster, paintPicture(context, picture, bounds.width, bounds.height), bounds.x, bounds.y);
    }
    if (format.cut) addTrimLines(format, raster);
    return raster;
}
