import { createStoryPainter } from './createStoryPainter';
import { drawStoryCard } from './drawStoryCard';
import { layoutStory, STORY_SIZE } from './layoutStory';
import { loadPrintTypefaces } from '../Painting/createFontSet';
import { ImageFormat } from '../Painting/skiaEnums';
import { runInSkiaScope } from '../Painting/skiaScope';
import { colors } from 'res/themes';

/**
 * @typedef {object} StoryCard
 * @property {import('Domain/Cards/types').Face} face
 * @property {string} credit
 * @property {string | null} imageBase64
 * @property {boolean} isPhoto True when the image is an illustration without a card frame.
 */

const JPEG_QUALITY = 92;
const TEXT_MARGIN = 60;

const GLOWS = [
    { x: 60, y: 0, radius: 1150, color: colors.accentStart, opacity: 0.5 },
    { x: 1130, y: 1150, radius: 1000, color: colors.accentEnd, opacity: 0.32 },
    { x: 0, y: 1920, radius: 800, color: colors.favorite, opacity: 0.26 }
];

const TEXT_STYLES = {
    heading: { y: 165, size: 100, font: 'bold', color: colors.textPrimary },
    subheading: { y: 285, size: 42, color: colors.link },
    footer: { y: 1716, size: 40, font: 'bold', color: colors.textPrimary },
    copyright: { y: 1768, size: 26, color: colors.link }
};

/**
 * Draws the story as a JPEG image.
 *
 * @param {{ cards: StoryCard[], texts: Record<keyof TEXT_STYLES, string> }} story
 * @returns {Promise<{ dataUrl: string, width: number, height: number }>}
 */
export async function renderStory(graphics, { cards, texts }) {
    const [skia, typefaces] = await Promise.all([graphics.loadSkia(), loadPrintTypefaces(graphics)]);
    const { width, height } = STORY_SIZE;

    return runInSkiaScope(skia, (scope) => {
        const { canvas, captureImage } = scope.createSurface(width, height);
        const painter = createStoryPainter(scope, canvas, typefaces);

        painter.fillBox({ x: 0, y: 0, width, height }, 0, colors.background);
        GLOWS.forEach(painter.drawGlow);
        for (const [name, style] of Object.entries(TEXT_STYLES)) {
            painter.drawText(texts[name], { x: TEXT_MARGIN, width: width - 2 * TEXT_MARGIN, ...style });
        }

        layoutStory(cards.length).forEach((slot, index) => {
            // One scope per card keeps a single decoded image in memory.
            runInSkiaScope(skia, ({ decodeImage }) => {
                const card = cards[index];
                const image = card.imageBase64 ? decodeImage(card.imageBase64) : null;
                painter.drawRotated(slot, slot.tiltDegrees, () => drawStoryCard(painter, card, image, slot));
            });
        });

        const base64 = captureImage().encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
        return { dataUrl: `data:image/jpeg;base64,${base64}`, width, height };
    });
}
