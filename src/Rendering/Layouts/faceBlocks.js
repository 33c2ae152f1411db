import { layoutLines, layoutText } from './layoutText';
import { centerBlock, createBox, createRule, createSpacer, moveShapes, padBlock, stackBlocks } from './shapes';
import { i18n } from 'Utils/i18n';

/** The distance from the outer edge of the frame to the text. */
export const PADDING = 14;
export const RULE_WIDTH = 2;

const GAP = 10;
const STATS_HEIGHT = 54;

/** A face without a mana cost names its colors, which the paper cannot show. */
function describeColors({ colors }) {
    if (colors.length === 1) return i18n.t(`prints.symbols.${colors[0]}`).toUpperCase();
    return colors.join('/');
}

/** The name with the mana cost on its right, or below it when the cost takes over half of the line. */
export function layoutTitle(fontSet, face, frameWidth, size = 36) {
    const width = frameWidth - 2 * PADDING;
    const cost = face.manaCost
        ? layoutText(fontSet, face.manaCost, { font: 'bold', size: 26, width })
        : layoutText(fontSet, describeColors(face), { font: 'bold', size: 20, width });
    const isCostBelow = cost.width > width / 2;
    const nameWidth = isCostBelow || cost.width === 0 ? width : width - cost.width - GAP;
    const name = layoutText(fontSet, face.name, { font: 'bold', size, minSize: 26, width: nameWidth });

    const nameRow = centerBlock(name, Math.max(name.height, size + 6));
    const costRow = padBlock(cost, { left: width - cost.width });
    const title = isCostBelow
        ? stackBlocks([nameRow, costRow])
        : { height: nameRow.height, shapes: [...nameRow.shapes, ...centerBlock(costRow, nameRow.height).shapes] };
    return stackBlocks([padBlock(title, { left: PADDING, top: 7, bottom: 5 }), createRule(frameWidth, RULE_WIDTH)]);
}

export function layoutTypeLine(fontSet, typeLine, frameWidth) {
    const text = layoutText(fontSet, typeLine, {
        font: 'bold',
        size: 24,
        minSize: 20,
        width: frameWidth - 2 * PADDING
    });
    if (text.height === 0) return text;
    return stackBlocks([padBlock(text, { left: PADDING, top: 5, bottom: 6 }), createRule(frameWidth, RULE_WIDTH)]);
}

/** Returns one block per line, so that a piece of paper can end after any of them. */
export function layoutRules(fontSet, text, frameWidth, size) {
    const options = { font: 'regular', size, width: frameWidth - 2 * PADDING };
    const paragraphGap = Math.round(size / 3);
    return text
        .split('\n')
        .flatMap((paragraph) =>
            layoutLines(fontSet, paragraph, options).map((line, index) =>
                padBlock(line, { left: PADDING, top: index === 0 ? paragraphGap : 0 })
            )
        );
}

/** The artist and the copyright line. A custom token has neither. */
export function layoutCredit(fontSet, { artist, isCustom }, width) {
    const lines = [artist && i18n.t('prints.artist', { artist }), !isCustom && i18n.t('prints.copyright')];
    const options = { font: 'regular', size: 18, minSize: 16, width };
    return stackBlocks(lines.filter(Boolean).map((line) => layoutText(fontSet, line, options)));
}

/** Power and toughness in a box, or loyalty or defense in a rounder one. */
function layoutStats(fontSet, { power, toughness, loyalty }, maxWidth) {
    const hasPower = Boolean(power || toughness);
    const value = hasPower ? `${power ?? ''}/${toughness ?? ''}` : loyalty;
    if (!value) return { ...createSpacer(0), width: 0 };

    const text = layoutText(fontSet, value, { font: 'bold', size: 44, minSize: 24, width: maxWidth - 2 * PADDING });
    const width = Math.max(STATS_HEIGHT, text.width + 2 * PADDING);
    const height = Math.max(STATS_HEIGHT, text.height);
    const box = createBox({ width, height, radius: hasPower ? 10 : STATS_HEIGHT / 2, strokeWidth: 3 });
    return {
        width,
        height,
        shapes: [box, ...moveShapes(centerBlock(text, height).shapes, (width - text.width) / 2, 0)]
    };
}

/** The stats of `face` on the right, with the credit of `creditedSheet`, if any, on the left. */
export function layoutFooter(fontSet, face, frameWidth, creditedSheet) {
    const stats = layoutStats(fontSet, face, frameWidth / 2);
    const statsLeft = frameWidth - GAP - stats.width;
    const credit = creditedSheet ? layoutCredit(fontSet, creditedSheet, statsLeft - PADDING - GAP) : createSpacer(0);
    const height = Math.max(stats.height, credit.height);
    const shapes = [
        ...moveShapes(credit.shapes, PADDING, height - credit.height),
        ...moveShapes(stats.shapes, statsLeft, height - stats.height)
    ];
    return padBlock({ height, shapes }, { top: height > 0 ? 6 : 0, bottom: GAP });
}
