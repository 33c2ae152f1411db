import { MAX_POPULARITY } from './buildPhraseIndex';

// Popularity estimates how likely a request for a name is, on a logarithmic scale from 0 to MAX_POPULARITY.
const LOWEST_EDHREC_RANK = 32000;
const EDHREC_RANK_OFFSET = 100;
const MAX_CARD_POPULARITY = 85;
const MIN_TOKEN_POPULARITY = 55;
const POPULAR_MAKER_COUNT = 100;

export function getTokenPopularity(makerCount) {
    const share = Math.min(1, Math.log1p(makerCount) / Math.log1p(POPULAR_MAKER_COUNT));
    return Math.round(MIN_TOKEN_POPULARITY + (MAX_POPULARITY - MIN_TOKEN_POPULARITY) * share);
}

/** `edhrecRank` is null for an unranked card. */
export function getCardPopularity(edhrecRank) {
    const rank = Math.min(LOWEST_EDHREC_RANK, (edhrecRank ?? LOWEST_EDHREC_RANK) + EDHREC_RANK_OFFSET);
    const share = Math.log(LOWEST_EDHREC_RANK / rank) / Math.log(LOWEST_EDHREC_RANK / EDHREC_RANK_OFFSET);
    return Math.round(MAX_CARD_POPULARITY * share);
}
