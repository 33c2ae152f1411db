import { layoutArtWindow, layoutTypeIcon } from './artBlocks';
import { layoutFooter, layoutRules, layoutTitle, layoutTypeLine } from './faceBlocks';
import { addFrame, createPiece, getFrameSize } from './frame';
import { createRule, createSpacer, padBlock, stackBlocks, sumHeights } from './shapes';
import { clampValue } from 'Utils/clampValue';
import { i18n } from 'Utils/i18n';

/** Rules text sizes in order of preference. A roll grows instead of using the sizes below 24. */
const ROLL_RULES_SIZES = [30, 28, 26, 24];
const CUT_RULES_SIZES = [32, 30, 28, 26, 24, 22, 20];

/** Fractions of the frame width. */
const ART_HEIGHT = { min: 0.3, preferred: 0.52, max: 0.95 };
const MIN_TEXT_CARD_HEIGHT = 0.7;

const FACE_DIVIDER_WIDTH = 5;

/** Returns the blocks between the art and the last footer. A further face starts with its own title. */
function layoutBody(fontSet, faces, width, rulesSize) {
    return faces.flatMap((face, index) => {
        const [firstLine = createSpacer(0), ...otherLines] = layoutRules(fontSet, face.text, width, rulesSize);
        const opening = [layoutTypeLine(fontSet, face.typeLine, width), firstLine];
        if (index === 0) return [stackBlocks(opening), ...otherLines];

        return [
            layoutFooter(fontSet, faces[index - 1], width, null),
            stackBlocks([createRule(width, FACE_DIVIDER_WIDTH), layoutTitle(fontSet, face, width, 30), ...opening]),
            ...otherLines
        ];
    });
}

/** Distributes `blocks` over pages of at most `maxHeight`. Each page after the first starts with `heading`. */
function paginateBlocks(blocks, maxHeight, heading) {
    const pages = [[]];
    for (const block of blocks) {
        if (sumHeights(pages[pages.length - 1]) + block.height > maxHeight) pages.push([heading]);
        pages[pages.length - 1].push(block);
    }
    return pages;
}

/** Lays out the card at one `rulesSize`. The art takes the height that the text leaves, within its limits. */
function layoutPages({ format, fontSet }, sheet, image, rulesSize) {
    const { faces } = sheet;
    const { width, height } = getFrameSize(format);
    const title = layoutTitle(fontSet, faces[0], width);
    const body = layoutBody(fontSet, faces, width, rulesSize);
    const footer = layoutFooter(fontSet, faces[faces.length - 1], width, sheet);
    const freeHeight = height - sumHeights([title, ...body, footer]);

    const minArtHeight = width * (format.cut ? ART_HEIGHT.min : ART_HEIGHT.preferred);
    const artHeight = Math.round(clampValue(freeHeight, minArtHeight, width * ART_HEIGHT.max));
    let art = createSpacer(0);
    if (image) art = layoutArtWindow(image, width, artHeight);
    else if (sheet.hasTypeIcon) art = layoutTypeIcon(fontSet, faces[0].typeLine, width, artHeight);

    const blocks = [title, art, ...body, footer];
    const fitsOneCard = freeHeight >= (art.height > 0 ? width * ART_HEIGHT.preferred : 0);
    if (!format.cut) return { pages: [blocks], fitsOneCard };

    const heading = layoutTypeLine(fontSet, i18n.t('prints.continued', { name: faces[0].name }), width);
    return { pages: paginateBlocks(blocks, height, padBlock(heading, { top: 6 })), fitsOneCard };
}

/**
 * Selects the largest type that leaves the art its preferred height. Failing that, it selects the fewest pieces of
 * paper, and among those the largest type that is not above the smallest size of a roll.
 */
function selectPages(context, sheet, image) {
    const candidates = [];
    for (const rulesSize of context.format.cut ? CUT_RULES_SIZES : ROLL_RULES_SIZES) {
        const { pages, fitsOneCard } = layoutPages(context, sheet, image, rulesSize);
        if (fitsOneCard && candidates.length === 0) return pages;
        if (rulesSize <= Math.min(...ROLL_RULES_SIZES)) candidates.push(pages);
    }
    return candidates.reduce((best, pages) => (pages.length < best.length ? pages : best));
}

/** Lays out a card as a frame with typeset text, and with `image` or a type icon as its art. */
export function layoutTypesetCard(context, sheet, image) {
    const { format } = context;
    const frame = getFrameSize(format);
    const isCardSized = format.cut || image || sheet.hasTypeIcon;
    const minHeight = isCardSized ? frame.height : Math.round(frame.width * MIN_TEXT_CARD_HEIGHT);
    const pages = selectPages(context, sheet, image);

    return pages.map((blocks, pageIndex) => {
        const filler = createSpacer(Math.max(0, minHeight - sumHeights(blocks)));
        const fillerIndex = pageIndex === pages.length - 1 ? blocks.length - 1 : blocks.length;
        const content = stackBlocks([...blocks.slice(0, fillerIndex), filler, ...blocks.slice(fillerIndex)]);
        return createPiece(format, addFrame(content, frame.width));
    });
}
