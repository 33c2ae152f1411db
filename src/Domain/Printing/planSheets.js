const DOUBLE_FACED_LAYOUTS = ['transform', 'modal_dfc', 'reversible_card', 'double_faced_token'];

/**
 * A sheet is one side of a print as plain data, with everything that its layout needs. Content other than a card is
 * its own sheet.
 *
 * @typedef {object} CardSheet
 * @property {'cardImage' | 'art' | 'typeset'} type
 * @property {import('Domain/Cards/types').Face[]} faces
 * @property {import('Domain/Cards/types').ImageSource | null} source
 * @property {string | null} artist Null when no published artwork is shown.
 * @property {boolean} isCustom
 * @property {boolean} hasTypeIcon True when a card type symbol replaces the art.
 * @property {boolean} isTextFallback True when the sheet is text because its image is unavailable.
 */

function findArtwork(card, { printingId, artworkId }) {
    return (
        card.printings.find((printing) => printingId && printing.printingId === printingId) ??
        card.artworks.find(({ id }) => id === artworkId) ??
        card.artworks[0]
    );
}

/** Split, flip and adventure cards have all their faces on one side. */
function groupFacesBySide(card, artwork) {
    const isDoubleFaced = DOUBLE_FACED_LAYOUTS.includes(card.layout) || artwork?.images.length > 1;
    return isDoubleFaced ? card.faces.map((face) => [face]) : [card.faces];
}

/** Returns the text-only replacement for a `sheet` whose image is unavailable. */
export function createTextFallback(sheet) {
    return { ...sheet, type: 'typeset', source: null, artist: null, isTextFallback: true };
}

/** @returns {CardSheet[]} One sheet per printed side of `card`. */
export function planCardSheets(card, content, { isLargeText }) {
    const artwork = findArtwork(card, content);
    const isCustom = card.kind === 'custom';
    // The image of a flip token, such as a Role, also shows another token.
    const isTypeset = isLargeText || artwork?.isUser || (card.kind === 'token' && card.layout === 'flip');

    return groupFacesBySide(card, artwork).map((faces, sideIndex) => {
        const images = artwork?.images[sideIndex];
        const textSheet = {
            type: 'typeset',
            faces,
            source: null,
            artist: null,
            isCustom,
            hasTypeIcon: false,
            isTextFallback: false
        };
        if (content.part === 'text') return textSheet;
        if (!images) return isCustom ? { ...textSheet, hasTypeIcon: true } : createTextFallback(textSheet);

        const artSource = artwork.isUser ? images.normal : images.art;
        const artSheet = { ...textSheet, source: artSource, artist: artwork.isUser ? null : artwork.artist };
        if (content.part === 'art' && artSource) return { ...artSheet, type: 'art' };
        if (content.part === 'whole' && isTypeset) return artSource ? artSheet : textSheet;
        return { ...artSheet, type: 'cardImage', source: images.normal };
    });
}
