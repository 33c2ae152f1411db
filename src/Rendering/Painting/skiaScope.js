import { AlphaType, ColorType } from './skiaEnums';
import { colors } from 'res/themes';

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

function createScope(skia, trackObject) {
    /** Returns a white CPU surface, so that whatever is transparent prints as blank paper. */
    function createSurface(width, height) {
        const surface = trackObject(skia.Surface.Make(width, height));
        const canvas = surface.getCanvas();
        canvas.clear(skia.Color(colors.white));
        return {
            canvas,
            readBitmap: () => ({ width, height, pixels: canvas.readPixels(0, 0, { width, height, ...PIXEL_FORMAT }) }),
            captureImage: () => trackObject(surface.makeImageSnapshot())
        };
    }

    /** Returns an upright SkImage, or null when `base64` is not an image. */
    function decodeImage(base64) {
        return trackObject(skia.Image.MakeImageFromEncoded(trackObject(skia.Data.fromBase64(base64))));
    }

    /** `pixels` must span its whole buffer: the native `fromBytes` ignores a view's offset and length. */
    function createImage({ width, height, pixels }) {
        const data = trackObject(skia.Data.fromBytes(pixels));
        return trackObject(skia.Image.MakeImage({ width, height, ...PIXEL_FORMAT }, data, width * 4));
    }

    return { skia, trackObject, createSurface, decodeImage, createImage };
}

/** Returns the result of the synchronous `draw(scope)`, and disposes every Skia object that the scope tracked. */
export function runInSkiaScope(skia, draw) {
    const objects = [];

    function trackObject(object) {
        if (object) objects.push(object);
        return object;
    }

    try {
        return draw(createScope(skia, trackObject));
    } finally {
        objects.reverse().forEach((object) => object.dispose());
    }
}
