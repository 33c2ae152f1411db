import * as v from 'valibot';

/** The token that the player last picked for each normalized token name. */
const tokenPicksSchema = v.array(v.object({ name: v.string(), tokenId: v.string() }));

export function openTokenPicksDocument(userStorage) {
    return userStorage.openJsonFile('token-picks.json', tokenPicksSchema);
}
