/** The page of each mode, in display order. */
export const MODE_PAGE_NAMES = {
    archenemy: 'Archenemy',
    treachery: 'Treachery',
    planechase: 'Planechase',
    chaosDraft: 'ChaosDraft'
};
