import { applyOpacity, colors } from 'res/themes';
import { placeholderColors } from 'res/themes/cardPlaceholder';

const CORNER_RADIUS = 5;

/** Draws a card that has no card image, around `photo` if there is one. Lengths are in hundredths of its width. */
function drawFrame(painter, box, face, photo) {
    const unit = box.width / 100;
    const { light, middle } = placeholderColors[face.colors.join('')] ?? placeholderColors.multicolored;
    const createRow = (margin, y, height) => ({
        x: margin * unit,
        y: y * unit,
        width: (100 - 2 * margin) * unit,
        height: height * unit
    });
    const drawLabel = (text, y, size, color, maxLineCount) =>
        painter.drawText(text, { ...createRow(8, y, 0), size: size * unit, font: 'bold', color, maxLineCount });
    const artBox = createRow(4, 18, 101);

    painter.fillBox(box, CORNER_RADIUS * unit, colors.black);
    painter.fillBox(artBox, 2 * unit, photo ? colors.white : middle);
    painter.fillBox(createRow(4, 122, 13), 2 * unit, light);
    drawLabel(face.name, 4, 9, light, 1);
    drawLabel(
        face.power === null ? face.typeLine : `${face.power}/${face.toughness} · ${face.typeLine}`,
        124.5,
        6.5,
        colors.black,
        1
    );
    if (photo) painter.drawImage(photo, artBox, 2 * unit);
    else drawLabel(face.name, 52, 17, colors.white, 2);
}

/**
 * Draws one card at the origin, with its credit below.
 *
 * @param {import('./renderStory').StoryCard} card
 * @param {object | null} image The decoded `card.imageBase64`.
 * @param {import('./layoutStory').CardSlot} slot
 */
export function drawStoryCard(painter, card, image, { width, height, creditSize }) {
    const box = { x: 0, y: 0, width, height };

    painter.drawHalo(box, width * 0.05, applyOpacity(colors.accentStart, 0.35));
    if (image && !card.isPhoto) painter.drawImage(image, box, (CORNER_RADIUS * width) / 100);
    else drawFrame(painter, box, card.face, image);

    painter.drawText(card.credit, {
        x: 0,
        y: height + creditSize * 0.35,
        width,
        size: creditSize,
        color: colors.textPrimary,
        maxLineCount: 2
    });
}
