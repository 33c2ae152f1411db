import { BlendMode, FilterMode, MipmapMode } from './skiaEnums';
import { ditherImage } from 'Domain/Printing/ditherImage';
import { computeLocalLevels } from 'Domain/Printing/Levels/computeLocalLevels';

/** Below this scale a cubic filter skips source pixels, so the image is reduced through mipmaps instead. */
const MIN_CUBIC_SCALE = 0.55;

const CATMULL_ROM = { B: 0, C: 0.5 };

const LUMINANCE_ROW = [0.3, 0.59, 0.11, 0, 0];
const GRAYSCALE_MATRIX = [...LUMINANCE_ROW, ...LUMINANCE_ROW, ...LUMINANCE_ROW, 0, 0, 0, 1, 0];

/**
 * Returns a gray surface of `width` × `height` dots that the `crop` fractions of `image` fill. The canvas is transformed,
 * because Skia turns mipmaps off for a draw that has a source rectangle.
 */
function drawScaledImage(scope, { image, crop, isRotated }, width, height) {
    const surface = scope.createSurface(width, height);
    const { canvas } = surface;
    const scaleX = (isRotated ? height : width) / (crop.width * image.width());
    const scaleY = (isRotated ? width : height) / (crop.height * image.height());
    const paint = scope.trackObject(scope.skia.Paint());
    paint.setColorFilter(scope.trackObject(scope.skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX)));

    canvas.save();
    if (isRotated) {
        canvas.translate(0, height);
        canvas.rotate(-90, 0, 0);
    }
    canvas.scale(scaleX, scaleY);
    canvas.translate(-crop.x * image.width(), -crop.y * image.height());
    if (scaleX < MIN_CUBIC_SCALE) canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
    else canvas.drawImageCubic(image, 0, 0, CATMULL_ROM.B, CATMULL_ROM.C, paint);
    canvas.restore();
    return surface;
}

/** Blends an image of one gray pixel per cell over `canvas`. Each of `grays` is in the range 0 to 1. */
function blendCells(scope, canvas, { columnCount, rowCount }, grays, blendMode) {
    const pixels = new Uint8Array(grays.length * 4).fill(255);
    grays.forEach((gray, index) => pixels.fill(Math.round(gray * 255), index * 4, index * 4 + 3));
    const image = scope.createImage({ width: columnCount, height: rowCount, pixels });
    const paint = scope.trackObject(scope.skia.Paint());
    paint.setBlendMode(blendMode);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
}

/**
 * Maps each pixel to (luminance - blackPoint) / (whitePoint - blackPoint), with the levels interpolated between cells.
 * A color dodge divides by the white point and a color burn removes the black point, so Skia does the work per pixel.
 */
function applyLocalLevels(scope, { canvas, readBitmap }, hasText) {
    const bitmap = readBitmap();
    const grid = computeLocalLevels(bitmap, hasText);
    const dodgeGrays = grid.levels.map(({ whitePoint }) => 1 - whitePoint / 255);
    const burnGrays = grid.levels.map(({ blackPoint, whitePoint }) => 1 - blackPoint / whitePoint);

    canvas.scale(bitmap.width / grid.columnCount, bitmap.height / grid.rowCount);
    blendCells(scope, canvas, grid, dodgeGrays, BlendMode.ColorDodge);
    blendCells(scope, canvas, grid, burnGrays, BlendMode.ColorBurn);
}

/** Returns an unfiltered Bitmap of `image` at `width` × `height`, for analysis. */
export function sampleImage(scope, image, width, height) {
    const { canvas, readBitmap } = scope.createSurface(width, height);
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
    return readBitmap();
}

/** Returns the dithered Raster of a picture shape at `width` × `height` dots. */
export function paintPicture({ scope, toneCurve }, picture, width, height) {
    const surface = drawScaledImage(scope, picture, width, height);
    if (!picture.hasExactTones) applyLocalLevels(scope, surface, picture.hasText);
    return ditherImage(surface.readBitmap(), toneCurve);
}
