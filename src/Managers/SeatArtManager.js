import { createStore } from 'zustand/vanilla';

import { openSeatArtDocument } from 'Data/User/seatArt';

/** Holds the card art behind each seat. It is not part of a game, so undo and a new game keep it. */
export function createSeatArtManager({ userStorage }) {
    const seatArtDocument = openSeatArtDocument(userStorage);
    const store = createStore(() => ({ artBySeat: {} }));

    async function loadState() {
        store.setState({ artBySeat: (await seatArtDocument.loadData()) ?? {} });
    }

    function saveArt(artBySeat) {
        store.setState({ artBySeat });
        return seatArtDocument.saveData(artBySeat);
    }

    /** @param {import('Data/User/seatArt').SeatArt} art */
    function setSeatArt(seatIndex, art) {
        return saveArt({ ...store.getState().artBySeat, [seatIndex]: art });
    }

    function removeSeatArt(seatIndex) {
        const artBySeat = { ...store.getState().artBySeat };
        delete artBySeat[seatIndex];
        return saveArt(artBySeat);
    }

    return { store, loadState, setSeatArt, removeSeatArt };
}
