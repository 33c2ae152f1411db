import { TileMode } from './skiaEnums';

const SCENE_WIDTH = 480;
const SCENE_HEIGHT = 240;

/** A tower among hills at sunrise, from back to front. Each layer fades from its top gray level to its bottom one. */
const SCENE_LAYERS = [
    { top: 0, bottom: 170, levels: [0.3, 0.84], path: 'M0 0H480V240H0Z' },
    { top: 36, bottom: 150, levels: [1, 0.9], path: 'M104 92a56 56 0 1 0 112 0a56 56 0 1 0 -112 0Z' },
    {
        top: 90,
        bottom: 200,
        levels: [0.42, 0.78],
        path: 'M0 140L48 100L84 132L116 116L170 158L236 104L262 124L296 92L372 150L430 108L480 138V240H0Z'
    },
    { top: 150, bottom: 235, levels: [0.24, 0.6], path: 'M0 168Q60 138 130 176T270 172T480 180V240H0Z' },
    {
        top: 20,
        bottom: 240,
        levels: [0.04, 0.22],
        path: 'M0 226Q120 206 200 220Q280 212 322 170L342 164L348 84L338 76V66H344L366 16L388 66H394V76L384 84L388 126H396V112L408 90L420 112V166Q450 176 480 200V240H0Z'
    },
    { top: 88, bottom: 110, levels: [1, 1], path: 'M360 110V96Q366 84 372 96V110Z' },
    {
        top: 30,
        bottom: 70,
        levels: [0, 0],
        path: 'M236 46Q250 38 258 50Q268 36 282 42Q268 44 258 58Q250 46 236 46ZM186 70Q196 64 202 73Q209 63 219 67Q209 69 202 79Q196 70 186 70Z'
    }
];

/** Returns an SkImage with highlights, midtones and shadows, which needs no card data. */
export function drawSampleScene({ skia, trackObject, createSurface }) {
    const { canvas, captureImage } = createSurface(SCENE_WIDTH, SCENE_HEIGHT);
    const paint = trackObject(skia.Paint());

    for (const { top, bottom, levels, path } of SCENE_LAYERS) {
        const grays = levels.map((level) => Float32Array.of(level, level, level, 1));
        const shader = skia.Shader.MakeLinearGradient(
            { x: 0, y: top },
            { x: 0, y: bottom },
            grays,
            null,
            TileMode.Clamp
        );
        paint.setShader(trackObject(shader));
        canvas.drawPath(trackObject(skia.Path.MakeFromSVGString(path)), paint);
    }
    return captureImage();
}

/** Returns an SkImage that runs from black on the left to white on the right. */
export function drawGrayRamp({ createImage }) {
    const pixels = Uint8Array.from({ length: 256 * 4 }, (_, index) => (index % 4 === 3 ? 255 : index >> 2));
    return createImage({ width: 256, height: 1, pixels });
}
