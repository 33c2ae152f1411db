const MAX_CANDIDATE_COUNT = 5;

/** Returns the sort keys of an entry among those that one name covers. Higher keys rank first. */
function getRankKeys(entry, { phrasing, colors }, { tokenById }, pickedTokenIds) {
    const token = tokenById.get(entry.id);
    return [
        !entry.isNickname,
        !entry.isLastWord,
        !entry.isSuggestionOnly,
        entry.isToken ? phrasing.isTokenPreferred : phrasing.isCardPreferred,
        !entry.isAlias,
        entry.isToken,
        colors !== null && token?.colors.length === colors.length,
        pickedTokenIds.indexOf(entry.id),
        token?.makerCount ?? 0
    ];
}

function compareRankKeys(firstKeys, secondKeys) {
    const index = firstKeys.findIndex((key, keyIndex) => key !== secondKeys[keyIndex]);
    return index === -1 ? 0 : secondKeys[index] - firstKeys[index];
}

/** Custom tokens follow the best entry, since no card makes them and a name can cover over twenty tokens. */
function sortEntryIds({ entries, reading }, vocabulary, pickedTokenIds) {
    const [bestId, ...otherIds] = entries
        .map((entry, index) => ({
            id: entry.id,
            keys: [...getRankKeys(entry, reading, vocabulary, pickedTokenIds), -index]
        }))
        .sort((first, second) => compareRankKeys(first.keys, second.keys))
        .map(({ id }) => id);
    return [bestId, ...otherIds.filter((id) => vocabulary.tokenById.get(id)?.isCustom), ...otherIds];
}

/**
 * Returns up to five distinct card ids: everything that `exactMatch` (or null) covers, then the best entry of each
 * similar match, then their other entries.
 */
export function listCandidateIds(exactMatch, similarMatches, vocabulary, pickedTokenIds) {
    const exactIds = exactMatch ? sortEntryIds(exactMatch, vocabulary, pickedTokenIds) : [];
    const idsByMatch = similarMatches.map((match) => sortEntryIds(match, vocabulary, pickedTokenIds));
    const distinctIds = new Set([...exactIds, ...idsByMatch.map(([bestId]) => bestId), ...idsByMatch.flat()]);
    return [...distinctIds].slice(0, MAX_CANDIDATE_COUNT);
}
