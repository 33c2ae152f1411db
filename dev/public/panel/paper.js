const PIXELS_PER_MM = 4;
const MAX_VISIBLE_PIECE_COUNT = 30;

function drawPiece({ width, height, bytes, lengthMm }) {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    const image = context.createImageData(width, height);
    image.data.fill(255);
    for (let dotIndex = 0; dotIndex < width * height; dotIndex++) {
        const isBlack = bytes[dotIndex >> 3] & (0x80 >> (dotIndex & 7));
        if (isBlack) image.data.fill(0, dotIndex * 4, dotIndex * 4 + 3);
    }
    context.putImageData(image, 0, 0);
    canvas.style.width = `${(width / height) * lengthMm * PIXELS_PER_MM}px`;
    return canvas;
}

function createFigure(piece) {
    const { profileId, lengthMm, isCut, strayText } = piece;
    const facts = [profileId, `${lengthMm.toFixed(1)} mm`, isCut && 'cut', strayText && 'stray text'];
    const caption = Object.assign(document.createElement('figcaption'), {
        textContent: facts.filter(Boolean).join(' · ')
    });
    const figure = document.createElement('figure');
    figure.append(drawPiece(piece), caption);
    return figure;
}

export function showPaper(container, pieces) {
    container.replaceChildren(...pieces.slice(-MAX_VISIBLE_PIECE_COUNT).reverse().map(createFigure));
}
