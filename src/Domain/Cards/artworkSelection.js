import { pickItem } from 'Utils/random';

/**
 * @typedef {object} DealState The progress through the artworks of one card.
 * @property {'shuffle' | 'random' | 'sequential'} mode
 * @property {string[]} dealtArtworkIds Oldest first: the current round in shuffle mode, else only the last deal.
 * @property {string | null} nextArtworkId Chosen ahead of the deal, so that its image can be prefetched.
 *
 * @typedef {object} DealOptions
 * @property {DealState['mode']} mode
 * @property {boolean} isCrossoverAllowed
 * @property {string | null} pinnedArtworkId
 * @property {string[]} excludedArtworkIds
 * @property {import('Utils/random').RandomSource} random
 */

/**
 * Returns the `pins` that apply to `card`. Two tokens can share an illustration, so a pin names its token. That id
 * changes when an update rewords the token's rules, so a pin whose token is not in `tokens` follows its artwork.
 *
 * @param {{ artworkId: string, cardId: string }[]} pins
 */
export function listCardPins(card, pins, tokens) {
    const hasArtwork = (artworkId) => card.artworks.some(({ id }) => id === artworkId);
    const isOtherToken = (cardId) => cardId !== card.id && tokens.some(({ id }) => id === cardId);
    return pins.filter(({ artworkId, cardId }) => hasArtwork(artworkId) && !isOtherToken(cardId));
}

export function isArtworkEligible(artwork, { excludedArtworkIds, isCrossoverAllowed }) {
    return !excludedArtworkIds.includes(artwork.id) && (isCrossoverAllowed || !artwork.isCrossover);
}

function listCandidates(artworks, options) {
    const eligibleArtworks = artworks.filter((artwork) => isArtworkEligible(artwork, options));
    return eligibleArtworks.length > 0 ? eligibleArtworks : artworks;
}

function findSequentialArtwork(artworks, candidates, dealtArtworkIds) {
    const lastIndex = artworks.findIndex(({ id }) => dealtArtworkIds.includes(id));
    return artworks.slice(lastIndex + 1).find((artwork) => candidates.includes(artwork)) ?? candidates[0];
}

/** Returns the rest of the round. A new round does not start with the artwork that ended the previous one. */
function listShuffleCandidates(candidates, dealtArtworkIds) {
    const undealtArtworks = candidates.filter(({ id }) => !dealtArtworkIds.includes(id));
    if (undealtArtworks.length > 0) return undealtArtworks;
    const lastArtworkId = dealtArtworkIds[dealtArtworkIds.length - 1];
    return candidates.filter(({ id }) => id !== lastArtworkId);
}

function chooseNextArtwork(artworks, candidates, { mode, dealtArtworkIds, nextArtworkId }, random) {
    if (mode === 'sequential') return findSequentialArtwork(artworks, candidates, dealtArtworkIds);
    const choices = mode === 'shuffle' ? listShuffleCandidates(candidates, dealtArtworkIds) : candidates;
    return choices.find(({ id }) => id === nextArtworkId) ?? pickItem(choices, random);
}

/**
 * Returns the artwork that the next `dealArtwork` call returns, given the returned `dealState` and the same options.
 * The returned `dealState` is null when there is no choice to record.
 *
 * @param {import('./types').Artwork[]} artworks
 * @param {DealState | undefined} previousState
 * @param {DealOptions} options
 */
export function planArtwork(artworks, previousState, options) {
    const pinnedArtwork = artworks.find(({ id }) => id === options.pinnedArtworkId);
    const candidates = pinnedArtwork ? [pinnedArtwork] : listCandidates(artworks, options);
    if (candidates.length <= 1) return { artwork: candidates[0] ?? null, dealState: null };

    const { mode, random } = options;
    const dealState = previousState?.mode === mode ? previousState : { mode, dealtArtworkIds: [], nextArtworkId: null };
    const artwork = chooseNextArtwork(artworks, candidates, dealState, random);
    return { artwork, dealState: { ...dealState, nextArtworkId: artwork.id } };
}

/** Returns the artwork to print and the state after dealing it. See `planArtwork` for the parameters. */
export function dealArtwork(artworks, previousState, options) {
    const { artwork, dealState } = planArtwork(artworks, previousState, options);
    if (!dealState) return { artwork, dealState };

    const isRoundContinued = dealState.mode === 'shuffle' && !dealState.dealtArtworkIds.includes(artwork.id);
    const dealtArtworkIds = isRoundContinued ? [...dealState.dealtArtworkIds, artwork.id] : [artwork.id];
    return { artwork, dealState: { mode: dealState.mode, dealtArtworkIds, nextArtworkId: null } };
}
