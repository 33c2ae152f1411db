import { createSetSearch } from '../setSearch';

const FULL_COUNTS = { common: 20, uncommon: 10, rare: 5 };
const searchSets = createSetSearch([
    { code: 'wlg', name: 'Warlords’ Gate', type: 'commander', releasedAt: '2026-01-01', boosterCounts: {} },
    { code: 'war', name: 'The Long Siege', type: 'expansion', releasedAt: '2019-05-03', boosterCounts: FULL_COUNTS },
    { code: 'ms1', name: 'Sample Masters', type: 'masters', releasedAt: '2019-02-01', boosterCounts: FULL_COUNTS }
]);

const findCodes = (query, group = 'all') => searchSets({ query, group }).map(({ code }) => code);

it.each([
    ['name', "warlords' gate", ['wlg']],
    ['code', 'MS1', ['ms1']],
    ['year', '2019', ['war', 'ms1']]
])('finds sets by %s', (_, query, expectedCodes) => {
    expect(findCodes(query)).toEqual(expectedCodes);
});

it('ranks an exact code above a name prefix', () => {
    expect(findCodes('war')).toEqual(['war', 'wlg']);
});

it.each([
    ['all', ['wlg', 'war', 'ms1']],
    ['main', ['war']],
    ['booster', ['war', 'ms1']],
    ['commander', ['wlg']]
])('lists the group "%s"', (group, expectedCodes) => {
    expect(findCodes('', group)).toEqual(expectedCodes);
});
