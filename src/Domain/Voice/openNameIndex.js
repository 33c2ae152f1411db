import { openPhraseIndex } from './Search/openPhraseIndex';

/** Opens the result of buildNameIndex as a phrase index. `findPopularTerms` takes a pool of coarse n-grams. */
export function openNameIndex({ allNames, popularNames }) {
    return { ...openPhraseIndex(allNames), findPopularTerms: openPhraseIndex(popularNames).findSimilarTerms };
}
