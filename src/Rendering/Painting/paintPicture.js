import { BlendMode, FilterMode, MipmapMode } from './skiaEnums';
import { FULL_CROP } from '../Layouts/shapes';
import { ditherImage } from 'Domain/Printing/ditherImage';
import { computeLocalLevels } from 'Domain/Printing/Levels/computeLocalLevels';

/** Below this scale a cubic filter skips source pixels. */
const MIN_CUBIC_SCALE = 0.55;

const CATMULL_ROM = { B: 0, C: 0.5 };

const LUMINANCE_ROW = [0.3, 0.59, 0.11, 0, 0];
const GRAYSCALE_MATRIX = [...LUMINANCE_ROW, ...LUMINANCE_ROW, ...LUMINANCE_ROW, 0, 0, 0, 1, 0];

function getScale({ image, crop, isRotated }, width, height) {
    return {
        x: (isRotated ? height : width) / (crop.width * image.width()),
        y: (isRotated ? width : height) / (crop.height * image.height())
    };
}

/** Makes the picture's crop fill `width` × `height`. A source rectangle would do the same, but turns mipmaps off. */
function transformCanvas(canvas, picture, width, height) {
    const { image, crop, isRotated } = picture;
    const scale = getScale(picture, width, height);
    if (isRotated) {
        canvas.translate(0, height);
        canvas.rotate(-90, 0, 0);
    }
    canvas.scale(scale.x, scale.y);
    canvas.translate(-crop.x * image.width(), -crop.y * image.height());
}

/** Returns `picture`, reduced through mipmaps when it is too large for the cubic filter. */
function reducePicture(scope, picture, width, height) {
    if (getScale(picture, width, height).x >= MIN_CUBIC_SCALE) return picture;

    const [reducedWidth, reducedHeight] = [width, height].map((length) => Math.floor(length / MIN_CUBIC_SCALE));
    const { canvas, captureImage } = scope.createSurface(reducedWidth, reducedHeight);
    transformCanvas(canvas, picture, reducedWidth, reducedHeight);
    canvas.drawImageOptions(picture.image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    return { image: captureImage(), crop: FULL_CROP, isRotated: false };
}

/** Returns a surface of `width` × `height` dots that `picture` fills in gray. */
function drawGrayPicture(scope, picture, width, height) {
    const surface = scope.createSurface(width, height);
    const paint = scope.trackObject(scope.skia.Paint());
    paint.setColorFilter(scope.trackObject(scope.skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX)));

    surface.canvas.save();
    transformCanvas(surface.canvas, picture, width, height);
    surface.canvas.drawImageCubic(picture.image, 0, 0, CATMULL_ROM.B, CATMULL_ROM.C, paint);
    surface.canvas.restore();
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
export function readScaledBitmap(scope, image, width, height) {
    const { canvas, readBitmap } = scope.createSurface(width, height);
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
    return readBitmap();
}

/** Returns the dithered Raster of a picture shape at `width` × `height` dots. */
export function paintPicture({ scope, toneCurve }, picture, width, height) {
    const surface = drawGrayPicture(scope, reducePicture(scope, picture, width, height), width, height);
    if (!picture.hasExactTones) applyLocalLevels(scope, surface, picture.hasText);
    return ditherImage(surface.readBitmap(), toneCurve);
}
