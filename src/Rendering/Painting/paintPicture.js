import { FilterMode, MipmapMode } from './skiaEnums';
import { ditherImage } from 'Domain/Printing/ditherImage';

/** Below this scale a cubic filter skips source pixels, so the image is reduced through mipmaps instead. */
const MIN_CUBIC_SCALE = 0.55;

/** The sharpest cubic filter that Skia accepts. */
const SHARPENING_CUBIC = { B: 0, C: 1 };

/**
 * Returns a surface of `width` × `height` dots that the `crop` fractions of `image` fill. The canvas is transformed,
 * because Skia turns mipmaps off for a draw that has a source rectangle.
 */
function drawScaledImage(scope, { image, crop, isRotated }, width, height) {
    const surface = scope.createSurface(width, height);
    const { canvas } = surface;
    const scaleX = (isRotated ? height : width) / (crop.width * image.width());
    const scaleY = (isRotated ? width : height) / (crop.height * image.height());

    canvas.save();
    if (isRotated) {
        canvas.translate(0, height);
        canvas.rotate(-90, 0, 0);
    }
    canvas.scale(scaleX, scaleY);
    canvas.translate(-crop.x * image.width(), -crop.y * image.height());
    if (scaleX < MIN_CUBIC_SCALE) canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
    else canvas.drawImageCubic(image, 0, 0, SHARPENING_CUBIC.B, SHARPENING_CUBIC.C);
    canvas.restore();
    return surface;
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
    return ditherImage(surface.readBitmap(), toneCurve);
}
