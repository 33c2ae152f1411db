/** Every length is in tenths of a millimeter, from the card's top left corner. */
const CARD_SIZE = { width: 630, height: 880 };
const TABLE_EXTENT = 2000;
const PLANK_WIDTH = 500;
const GRAIN_SPACING = 13;
const TILT_RADIANS = -0.012;

const TITLE_FONT = '40px BarlowSemiCondensed-Bold';
const BODY_FONT = '33px BarlowSemiCondensed-Medium';
const INK = '#17130F';
const PAPER = '#F1EAD6';

/** A fill of two colors is a vertical gradient over the illustration. */
const SHAPES = [
    { fill: '#00000055', box: [6, 12, 636, 884, 34] },
    { fill: INK, box: [0, 0, 630, 880, 30] },
    { fill: '#4E8F6C', box: [24, 24, 582, 800, 14] },
    { fill: PAPER, box: [40, 42, 550, 62, 16] },
    { fill: '#9BD3AE', box: [534, 51, 44, 44, 22] },
    { fill: ['#3E6FA8', '#FFE2AC'], box: [48, 114, 534, 380, 0] },
    { fill: '#FFF8E0', box: [390, 150, 130, 130, 65] },
    { fill: ['#30507A', '#9DB9B4'], path: 'M48 380L140 270L215 350L300 290L420 400L500 330L582 390V494H48Z' },
    { fill: '#2F6B4A', path: 'M48 460Q300 400 582 466V494H48Z' },
    {
        fill: '#12291F',
        path: 'M140 400L178 376H400Q420 360 424 326Q440 296 478 312Q500 336 462 350Q456 396 396 412L408 458H364L350 418H250L236 458H192L202 408Z'
    },
    { fill: '#1E4430', path: 'M166 392Q176 256 296 256Q410 256 420 392Z' },
    {
        fill: '#A9DB9A',
        path: 'M270 290H320L342 330L320 372H270L248 330ZM232 334L252 374H192Q198 330 222 306ZM358 334L368 306Q392 330 398 374H338Z'
    },
    { fill: PAPER, box: [40, 504, 550, 56, 16] },
    { fill: PAPER, box: [48, 570, 534, 238, 4] },
    { fill: INK, box: [466, 780, 128, 68, 20] },
    { fill: PAPER, box: [470, 784, 120, 60, 17] },
    { fill: '#00000055', box: [672, 742, 164, 164, 30] },
    { fill: '#B8382F', box: [664, 728, 160, 160, 28] },
    ...[0, 1, 2].map((index) => ({ fill: PAPER, box: [688 + index * 42, 752 + index * 42, 28, 28, 14] }))
];

const TEXTS = [
    { text: 'Mossback Wanderer', font: TITLE_FONT, x: 58, y: 87 },
    { text: 'G', font: TITLE_FONT, x: 545, y: 87 },
    { text: 'Creature — Turtle', font: BODY_FONT, x: 58, y: 544 },
    { text: 'Vigilance', font: BODY_FONT, x: 66, y: 622 },
    { text: 'When this creature enters, you gain', font: BODY_FONT, x: 66, y: 682 },
    { text: '1 life for each land you control.', font: BODY_FONT, x: 66, y: 722 },
    { text: '1/4', font: TITLE_FONT, x: 504, y: 828 }
];

export function loadSceneFonts() {
    return Promise.all([TITLE_FONT, BODY_FONT].map((font) => document.fonts.load(font)));
}

function drawTable(context) {
    context.fillStyle = '#A8743F';
    context.fillRect(-TABLE_EXTENT, -TABLE_EXTENT, 2 * TABLE_EXTENT, 2 * TABLE_EXTENT);
    context.strokeStyle = '#5A341226';
    for (let x = -TABLE_EXTENT; x < TABLE_EXTENT; x += GRAIN_SPACING) {
        const bend = 90 * Math.sin(x / 170);
        context.lineWidth = 4 + 3 * Math.sin(x * x);
        context.stroke(new Path2D(`M${x} ${-TABLE_EXTENT}C${x + bend} 0 ${x - bend} 900 ${x} ${TABLE_EXTENT}`));
    }
    context.fillStyle = '#4A2A10';
    for (let x = -TABLE_EXTENT - 50; x < TABLE_EXTENT; x += PLANK_WIDTH) {
        context.fillRect(x, -TABLE_EXTENT, 5, 2 * TABLE_EXTENT);
    }
}

function createGradient(context, colors) {
    const gradient = context.createLinearGradient(0, 114, 0, 494);
    colors.forEach((color, index) => gradient.addColorStop(index, color));
    return gradient;
}

function drawShape(context, { fill, box, path }) {
    const outline = new Path2D(path);
    if (box) outline.roundRect(...box);
    context.fillStyle = Array.isArray(fill) ? createGradient(context, fill) : fill;
    context.fill(outline);
}

/** Fills `canvas` with a wooden table, a die, and a centered card that is `cardHeightPx` tall. */
export function drawTableScene(canvas, cardHeightPx) {
    const context = canvas.getContext('2d');
    const scale = cardHeightPx / CARD_SIZE.height;
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate(TILT_RADIANS);
    context.scale(scale, scale);
    context.translate(-CARD_SIZE.width / 2, -CARD_SIZE.height / 2);

    drawTable(context);
    SHAPES.forEach((shape) => drawShape(context, shape));
    context.fillStyle = INK;
    for (const { text, font, x, y } of TEXTS) {
        context.font = font;
        context.fillText(text, x, y);
    }
}
