import { createPainter } from './createPainter';
import { drawIllustration } from './drawIllustration';
import { drawManaCost, drawRulesText, INK_COLOR } from './drawRulesText';
import { seatColors } from 'res/themes/main';
import { hashText } from 'Utils/hash';

const PORTRAIT = { width: 488, height: 680 };
const LANDSCAPE = { width: 680, height: 488 };
const IMAGE_SIZES = {
    small: { width: 146, height: 204 },
    normal: PORTRAIT,
    large: { width: 672, height: 936 },
    art_crop: { width: 626, height: 457 }
};
const BORDER = 19;
const FOOTER_HEIGHT = 48;
const MARGIN = 34;
const BORDER_COLOR = '#0A0A0D';
const PAPER_COLOR = '#F5EFE0';

const [red, blue, green, purple, gold, pink, slate, lime] = seatColors;
const ivory = { light: '#FFF6D8', middle: '#BE9F5C', dark: '#43341F' };
const teal = { light: '#A5F6F0', middle: '#12899B', dark: '#0A2A45' };
const PALETTES = { red, blue, green, purple, gold, pink, slate, lime, ivory, teal };
const PALETTES_BY_COLORS = { '': slate, W: ivory, U: blue, B: purple, R: red, G: green };

function describeIllustration(record, face) {
    return {
        icon: face.sample_icon,
        palette: PALETTES[record.sample_palette] ?? PALETTES_BY_COLORS[face.colors.join('')] ?? gold,
        seed: hashText(face.name + (face.illustration_id ?? record.illustration_id))
    };
}

function getFrameBox({ width, height }) {
    return { x: BORDER, y: BORDER, width: width - 2 * BORDER, height: height - BORDER - FOOTER_HEIGHT, radius: 12 };
}

function getRowBox({ width }, y, height) {
    return { x: MARGIN, y, width: width - 2 * MARGIN, height, radius: 10 };
}

function drawPanel(painter, box) {
    painter.drawBox(box, { color: PAPER_COLOR });
    painter.drawBox(box, { color: INK_COLOR, strokeWidth: 2 });
}

function drawTextPanel(painter, face, box, palette) {
    const typeBox = { ...box, height: 44, radius: 0 };
    drawPanel(painter, box);
    painter.drawGroup({ clip: box }, () => painter.drawBox(typeBox, { color: palette.middle, opacity: 0.2 }));
    const [x, width] = [box.x + 16, box.width - 32];
    painter.drawText(face.type_line, x, box.y + 22, { font: 'title', size: 24, color: INK_COLOR, maxWidth: width });
    if (face.oracle_text)
        drawRulesText(painter, face.oracle_text, { x, y: box.y + 50, width, height: box.height - 64 });
}

function drawStats(painter, face, { width, height }) {
    const stats = face.power ? `${face.power}/${face.toughness}` : (face.loyalty ?? face.defense);
    if (!stats) return;
    const box = { x: width - 122, y: height - 78, width: 96, height: 48, radius: 14 };
    drawPanel(painter, box);
    const style = { font: 'title', size: 36, color: INK_COLOR, anchor: 0.5, maxWidth: 80 };
    painter.drawText(stats, box.x + box.width / 2, box.y + box.height / 2, style);
}

/** The layout of tokens, schemes and planes, whose illustration fills the frame. */
function drawFullArtFace(painter, face, illustration, size) {
    const panelHeight = face.oracle_text ? 104 + 24 * Math.min(2, Math.floor(face.oracle_text.length / 36)) : 44;
    const panel = getRowBox(size, size.height - (face.oracle_text ? 62 : 92) - panelHeight, panelHeight);
    const title = { ...getRowBox(size, MARGIN, 56), radius: 28 };
    const artTop = title.y + title.height;
    const focus = { x: size.width / 2, y: (artTop + panel.y) / 2, size: Math.min(216, 0.58 * (panel.y - artTop)) };

    drawIllustration(painter, getFrameBox(size), focus, illustration);
    painter.drawBox(title, { color: BORDER_COLOR, opacity: 0.78 });
    const titleStyle = { font: 'title', size: 38, color: '#FFFFFF', anchor: 0.5, maxWidth: title.width - 40 };
    painter.drawText(face.name, size.width / 2, title.y + title.height / 2, titleStyle);
    drawTextPanel(painter, face, panel, illustration.palette);
    drawStats(painter, face, size);
}

function drawRegularFace(painter, face, illustration, size) {
    const { palette } = illustration;
    const title = getRowBox(size, MARGIN, 50);
    const art = { ...getRowBox(size, 92, 0.46 * size.height - 12), radius: 6 };
    const panelTop = art.y + art.height + 8;

    const gradient = { x: 0, y: 0, radius: 1.6 * size.height, colors: [palette.middle, palette.dark] };
    painter.drawBox(getFrameBox(size), { gradient });
    drawIllustration(
        painter,
        art,
        { x: size.width / 2, y: art.y + art.height / 2, size: 0.56 * art.height },
        illustration
    );
    painter.drawBox(art, { color: INK_COLOR, strokeWidth: 2 });

    drawPanel(painter, title);
    const titleY = title.y + title.height / 2;
    const costWidth = drawManaCost(painter, face.mana_cost, title.x + title.width - 10, titleY, 32);
    const titleStyle = { font: 'title', size: 30, color: INK_COLOR, maxWidth: title.width - costWidth - 34 };
    painter.drawText(face.name, title.x + 16, titleY, titleStyle);
    drawTextPanel(painter, face, getRowBox(size, panelTop, size.height - 62 - panelTop), palette);
    drawStats(painter, face, size);
}

function drawFace(painter, record, face, size) {
    const isFullArt = record.set_type === 'token' || ['scheme', 'planar'].includes(record.layout);
    (isFullArt ? drawFullArtFace : drawRegularFace)(painter, face, describeIllustration(record, face), size);
    const credit = `${record.collector_number.padStart(3, '0')} · ${record.set.toUpperCase()} · ${record.artist}`;
    painter.drawText(credit, MARGIN, size.height - 33, { font: 'body', size: 17, color: '#FFFFFF' });
}

/** As on Scryfall, split cards, battles and planes are portrait files whose content reads from the bottom up. */
function drawCard(painter, record, face) {
    const drawSideways = (drawContent) => painter.drawGroup({ y: PORTRAIT.height, degrees: -90 }, drawContent);
    if (record.layout === 'split') {
        const scale = LANDSCAPE.width / 2 / PORTRAIT.width;
        const size = { width: PORTRAIT.width, height: LANDSCAPE.height / scale };
        const drawHalf = (half, index) =>
            painter.drawGroup({ x: (index * LANDSCAPE.width) / 2, scale }, () => drawFace(painter, record, half, size));
        drawSideways(() => record.card_faces.forEach(drawHalf));
    } else if (record.layout === 'planar' || face.type_line.startsWith('Battle')) {
        drawSideways(() => drawFace(painter, record, face, LANDSCAPE));
    } else {
        drawFace(painter, record, face, PORTRAIT);
    }
}

/** Returns the face on `side`. The second half of an adventure or flip card is set below the rules of the first. */
function getPrintedFace(record, side) {
    const [front, back] = record.card_faces ?? [record];
    if (!['adventure', 'flip'].includes(record.layout)) return side === 'back' ? back : front;
    const secondHalf = `${back.name} ${back.mana_cost} — ${back.oracle_text.split('\n').pop()}`;
    return { ...front, oracle_text: `${front.oracle_text}\n${secondHalf}` };
}

/** Resolves the JPEG picture of a sample record. `sizeName` is a key of Scryfall's `image_uris`. */
export async function drawCardImage(record, side, sizeName) {
    const { width, height } = IMAGE_SIZES[sizeName];
    const face = getPrintedFace(record, side);
    const painter = await createPainter(width, height);
    const bounds = { x: 0, y: 0, width, height };

    if (sizeName === 'art_crop') {
        const focus = { x: width / 2, y: 0.47 * height, size: height / 2 };
        drawIllustration(painter, bounds, focus, describeIllustration(record, face));
    } else {
        painter.drawBox(bounds, { color: BORDER_COLOR });
        painter.drawGroup({ scale: width / PORTRAIT.width }, () => drawCard(painter, record, face));
    }
    return painter.encodeJpeg();
}
