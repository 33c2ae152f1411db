import { readFileSync } from 'node:fs';
import path from 'node:path';

const FONT_DIRECTORY = path.join(__dirname, '../../../res/fonts');
const FONT_FILES = { title: 'BarlowSemiCondensed-Bold.ttf', body: 'BarlowSemiCondensed-Medium.ttf' };
const JPEG_QUALITY = 90;

let graphicsLoad;

async function loadGraphics() {
    const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit.js')();
    const typefaces = {};
    for (const [name, file] of Object.entries(FONT_FILES)) {
        const { buffer } = new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, file)));
        typefaces[name] = canvasKit.Typeface.MakeTypefaceFromData(buffer);
    }
    return { canvasKit, typefaces };
}

/**
 * Returns a small drawing interface on a new CanvasKit surface. A box is `{ x, y, width, height, radius }`. A style
 * has a CSS `color` or a radial `gradient` (`{ x, y, radius, colors }`), and optionally `opacity`, `strokeWidth` and
 * `blur`.
 */
export async function createPainter(surfaceWidth, surfaceHeight) {
    graphicsLoad ??= loadGraphics();
    const { canvasKit, typefaces } = await graphicsLoad;
    const surface = canvasKit.MakeSurface(surfaceWidth, surfaceHeight);
    const canvas = surface.getCanvas();
    const resources = [];

    /** CanvasKit objects are not garbage collected, so `encodeJpeg` deletes them. */
    function trackResource(resource) {
        resources.push(resource);
        return resource;
    }

    function createPaint({ color = '#000000', gradient, opacity = 1, strokeWidth, blur }) {
        const paint = trackResource(new canvasKit.Paint());
        paint.setAntiAlias(true);
        paint.setColor(canvasKit.parseColorString(color));
        paint.setAlphaf(opacity);
        if (gradient) {
            const { x, y, radius } = gradient;
            const stops = gradient.colors.map((stop) => canvasKit.parseColorString(stop));
            const shader = canvasKit.Shader.MakeRadialGradient([x, y], radius, stops, null, canvasKit.TileMode.Clamp);
            paint.setShader(trackResource(shader));
        }
        if (strokeWidth) {
            paint.setStyle(canvasKit.PaintStyle.Stroke);
            paint.setStrokeWidth(strokeWidth);
            paint.setStrokeCap(canvasKit.StrokeCap.Round);
            paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
        }
        if (blur)
            paint.setMaskFilter(trackResource(canvasKit.MaskFilter.MakeBlur(canvasKit.BlurStyle.Normal, blur, true)));
        return paint;
    }

    function createFont({ font: fontName, size }) {
        const font = trackResource(new canvasKit.Font(typefaces[fontName], size));
        font.setSubpixel(true);
        font.setLinearMetrics(true);
        font.setHinting(canvasKit.FontHinting.None);
        return font;
    }

    function createRoundedRect({ x, y, width, height, radius = 0 }) {
        return canvasKit.RRectXY(canvasKit.XYWHRect(x, y, width, height), radius, radius);
    }

    function measureText(text, style) {
        const font = createFont(style);
        return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
    }

    return {
        measureText,
        drawBox: (box, style) => canvas.drawRRect(createRoundedRect(box), createPaint(style)),
        drawCircle: (x, y, radius, style) => canvas.drawCircle(x, y, radius, createPaint(style)),
        drawPath: (svgPath, style) =>
            canvas.drawPath(trackResource(canvasKit.Path.MakeFromSVGString(svgPath)), createPaint(style)),

        /** `y` is the middle of a capital letter. `anchor` is 0 for left-aligned text, 0.5 for centered, 1 for right. */
        drawText(text, x, y, { anchor = 0, maxWidth = Infinity, ...style }) {
            const width = measureText(text, style);
            const size = style.size * Math.min(1, maxWidth / width);
            const left = x - anchor * Math.min(width, maxWidth);
            canvas.drawText(text, left, y + 0.35 * size, createPaint(style), createFont({ ...style, size }));
        },

        /** Calls `drawContent` under a transformation and an optional `clip` box. */
        drawGroup({ x = 0, y = 0, degrees = 0, scale = 1, clip }, drawContent) {
            canvas.save();
            if (clip) canvas.clipRRect(createRoundedRect(clip), canvasKit.ClipOp.Intersect, true);
            canvas.translate(x, y);
            canvas.rotate(degrees, 0, 0);
            canvas.scale(scale, scale);
            drawContent();
            canvas.restore();
        },

        /** Returns the picture and releases the surface. */
        encodeJpeg() {
            const bytes = trackResource(surface.makeImageSnapshot()).encodeToBytes(
                canvasKit.ImageFormat.JPEG,
                JPEG_QUALITY
            );
            resources.forEach((resource) => resource.delete());
            surface.dispose();
            return bytes;
        }
    };
}
