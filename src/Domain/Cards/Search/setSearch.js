import { canFillBooster } from '../booster';
import { createItemSearch, splitQuery } from './nameSearch';

const PREDICATES_BY_GROUP = {
    all: () => true,
    main: ({ type }) => type === 'core' || type === 'expansion',
    booster: canFillBooster,
    commander: ({ type }) => type === 'commander'
};

export const SET_GROUPS = Object.keys(PREDICATES_BY_GROUP);

/**
 * Returns a function that finds sets by name, code or year. A set whose code is the query comes first.
 *
 * @param {import('../types').CardSet[]} sets
 */
export function createSetSearch(sets) {
    const searchItems = createItemSearch(sets, (set) => `${set.name} ${set.code} ${set.releasedAt.slice(0, 4)}`);

    return function searchSets({ query, group }) {
        const code = splitQuery(query).join('');
        const matches = searchItems(query).filter(PREDICATES_BY_GROUP[group]);
        return [...matches.filter((set) => set.code === code), ...matches.filter((set) => set.code !== code)];
    };
}
