import { layoutLines } from '../Layouts/layoutText';
import { createFontSet } from '../Painting/createFontSet';
import { BlurStyle, ClipOp, FilterMode, MipmapMode, TileMode } from '../Painting/skiaEnums';
import { applyOpacity } from 'res/themes';

/** The drawing operations of the story. A `box` is `{ x, y, width, height }` in pixels. */
export function createStoryPainter(scope, canvas, typefaces) {
    const { skia, trackObject } = scope;
    const fontSet = createFontSet(scope, typefaces, 1);
    const createRoundedRect = (box, radius) => ({ rect: box, rx: radius, ry: radius });

    function createPaint(color) {
        const paint = trackObject(skia.Paint());
        paint.setColor(skia.Color(color));
        return paint;
    }

    function drawGlow({ x, y, radius, color, opacity }) {
        const stops = [opacity, 0].map((stopOpacity) => skia.Color(applyOpacity(color, stopOpacity)));
        const paint = createPaint(color);
        paint.setShader(trackObject(skia.Shader.MakeRadialGradient({ x, y }, radius, stops, [0, 1], TileMode.Clamp)));
        canvas.drawCircle(x, y, radius, paint);
    }

    function fillBox(box, radius, color) {
        canvas.drawRRect(createRoundedRect(box, radius), createPaint(color));
    }

    function drawHalo(box, blurSigma, color) {
        const paint = createPaint(color);
        paint.setMaskFilter(trackObject(skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true)));
        canvas.drawRect(box, paint);
    }

    /** Fills `box` with the center of `image`, without distortion. */
    function drawImage(image, box, radius) {
        const scale = Math.max(box.width / image.width(), box.height / image.height());
        canvas.save();
        canvas.clipRRect(createRoundedRect(box, radius), ClipOp.Intersect, true);
        canvas.translate(box.x + box.width / 2, box.y + box.height / 2);
        canvas.scale(scale, scale);
        canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, FilterMode.Linear, MipmapMode.Linear);
        canvas.restore();
    }

    /** Reduces the font size until `text` takes at most `maxLineCount` lines. */
    function fitLines(text, options, maxLineCount) {
        const lines = layoutLines(fontSet, text, options);
        return lines.length > maxLineCount
            ? fitLines(text, { ...options, size: options.size - 1 }, maxLineCount)
            : lines;
    }

    /** Draws centered `text` downward from `y`. Braces are dropped, since the story draws no mana symbols. */
    function drawText(text, { x, y, width, size, color, font = 'regular', maxLineCount = 1 }) {
        const paint = createPaint(color);
        const lines = fitLines(
            text.replace(/[{}]/g, ''),
            { width, font, size: Math.round(size), isCentered: true },
            maxLineCount
        );
        lines.forEach(({ shapes, height }, lineIndex) => {
            for (const word of shapes) {
                const { glyphIds, positions, skiaFont } = fontSet.shapeText(word.text, word);
                canvas.drawGlyphs(glyphIds, positions, x + word.x, y + lineIndex * height + word.y, skiaFont, paint);
            }
        });
    }

    /** Runs `drawContent` with the origin at the top left corner of `box`, rotated about the center of `box`. */
    function drawRotated({ x, y, width, height }, degrees, drawContent) {
        canvas.save();
        canvas.translate(x, y);
        canvas.rotate(degrees, width / 2, height / 2);
        drawContent();
        canvas.restore();
    }

    return { drawGlow, fillBox, drawHalo, drawImage, drawText, drawRotated };
}
