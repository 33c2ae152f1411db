import * as v from 'valibot';

/** @typedef {{ source: string, cardName: string, artist: string }} SeatArt */

/** Keyed by seat index. */
const seatArtSchema = v.record(v.string(), v.object({ source: v.string(), cardName: v.string(), artist: v.string() }));

export function openSeatArtDocument(userStorage) {
    return userStorage.openJsonFile('seat-art.json', seatArtSchema);
}
