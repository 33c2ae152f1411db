export const INK_COLOR = '#1B1720';

const SYMBOL_COLORS = { W: '#FFF6CF', U: '#A9DCF7', B: '#BDB2BC', R: '#F8A88C', G: '#9BD5AE' };
const GENERIC_SYMBOL_COLOR = '#D2CBC4';
const SYMBOL_PATTERN = /(\{\w+\})/;
const MAX_FONT_SIZE = 25;
const LINE_HEIGHT = 1.18;

function drawSymbol(painter, symbol, x, y, diameter) {
    const label = symbol.slice(1, -1);
    const centerX = x + diameter / 2;
    painter.drawCircle(centerX, y, 0.45 * diameter, { color: SYMBOL_COLORS[label] ?? GENERIC_SYMBOL_COLOR });
    painter.drawCircle(centerX, y, 0.45 * diameter, { color: INK_COLOR, strokeWidth: 1.2 });
    painter.drawText(label, centerX, y, { font: 'title', size: 0.66 * diameter, color: INK_COLOR, anchor: 0.5 });
}

/** Draws `manaCost` so that it ends at `right`, and returns its width. */
export function drawManaCost(painter, manaCost, right, y, diameter) {
    const symbols = manaCost.split(SYMBOL_PATTERN).filter(Boolean);
    const width = symbols.length * diameter;
    symbols.forEach((symbol, index) => drawSymbol(painter, symbol, right - width + index * diameter, y, diameter));
    return width;
}

/** Returns the position of each run of letters and each symbol, and the total height. */
function layOutText(painter, text, maxWidth, style) {
    const measureRun = (run) => (SYMBOL_PATTERN.test(run) ? style.size : painter.measureText(run, style));
    const lineHeight = LINE_HEIGHT * style.size;
    const runs = [];
    let y = -lineHeight / 2;
    for (const paragraph of text.split('\n')) {
        let x = Infinity;
        for (const word of paragraph.split(' ')) {
            const wordRuns = word.split(SYMBOL_PATTERN).filter(Boolean);
            if (x + wordRuns.reduce((sum, run) => sum + measureRun(run), 0) > maxWidth) {
                x = 0;
                y += lineHeight;
            }
            for (const run of wordRuns) {
                runs.push({ run, x, y });
                x += measureRun(run);
            }
            x += measureRun(' ');
        }
        y += lineHeight / 4;
    }
    return { runs, height: y + lineHeight / 4 };
}

/** Draws `text` vertically centered in `box`, at the largest size that fits. */
export function drawRulesText(painter, text, box, size = MAX_FONT_SIZE) {
    const style = { font: 'body', size, color: INK_COLOR };
    const { runs, height } = layOutText(painter, text, box.width, style);
    if (height > box.height) {
        drawRulesText(painter, text, box, size - 1);
        return;
    }
    const top = box.y + (box.height - height) / 2;
    for (const { run, x, y } of runs) {
        if (SYMBOL_PATTERN.test(run)) drawSymbol(painter, run, box.x + x, top + y, size);
        else painter.drawText(run, box.x + x, top + y, style);
    }
}
