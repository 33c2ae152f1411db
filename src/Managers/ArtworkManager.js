import { createStore } from 'zustand/vanilla';

import {
    DEFAULT_ARTWORK_PREFERENCES,
    openArtworkPreferencesDocument,
    openDealStatesDocument
} from 'Data/User/artworks';
import { dealArtwork, listCardPins, planArtwork } from 'Domain/Cards/artworkSelection';

const PREFETCHED_TOKEN_COUNT = 100;

function omitItems(items, omittedItems) {
    return items.filter((item) => !omittedItems.includes(item));
}

/** `entries` are pins or favorites. */
function omitArtworks(entries, artworkIds) {
    return entries.filter(({ artworkId }) => !artworkIds.includes(artworkId));
}

/** Deals artworks, and holds the pinned, excluded and favorite ones. Pins and favorites are ordered newest first. */
export function createArtworkManager({ adapters, userStorage, settings, catalog, images }) {
    const preferencesDocument = openArtworkPreferencesDocument(userStorage);
    const dealStatesDocument = openDealStatesDocument(userStorage);
    const store = createStore(() => DEFAULT_ARTWORK_PREFERENCES);
    let dealStates = {};

    async function loadState() {
        const [preferences, storedDealStates] = await Promise.all([
            preferencesDocument.loadData(),
            dealStatesDocument.loadData()
        ]);
        store.setState(preferences ?? DEFAULT_ARTWORK_PREFERENCES);
        dealStates = storedDealStates ?? {};
    }

    function listPins(card) {
        return listCardPins(card, store.getState().pins, catalog.store.getState().tokens);
    }

    function getPinnedArtworkId(card) {
        return listPins(card)[0]?.artworkId ?? null;
    }

    function getDealOptions(card) {
        const { dealMode, isCrossoverAllowed } = settings.store.getState();
        return {
            mode: dealMode,
            isCrossoverAllowed,
            pinnedArtworkId: getPinnedArtworkId(card),
            excludedArtworkIds: store.getState().excludedArtworkIds,
            random: adapters.random
        };
    }

    function prefetchNextArtwork(card) {
        const { artwork, dealState } = planArtwork(card.artworks, dealStates[card.id], getDealOptions(card));
        if (dealState) dealStates[card.id] = dealState;
        const { isLargeText } = settings.store.getState();
        artwork?.images.forEach(({ normal, art }) => images.prefetchImage(isLargeText && art ? art : normal));
    }

    /** Deals the next artwork of `card`. Returns null when it has none. */
    function selectArtwork(card) {
        const { artwork, dealState } = dealArtwork(card.artworks, dealStates[card.id], getDealOptions(card));
        if (dealState) {
            dealStates[card.id] = dealState;
            prefetchNextArtwork(card);
            dealStatesDocument.saveData(dealStates);
        }
        return artwork;
    }

    async function prefetchMostMadeTokens() {
        for (const { id } of catalog.store.getState().tokens.slice(0, PREFETCHED_TOKEN_COUNT)) {
            const card = await catalog.loadCard(id);
            if (card) prefetchNextArtwork(card);
        }
        await dealStatesDocument.saveData(dealStates);
    }

    function updatePreferences(changes) {
        store.setState(changes);
        return preferencesDocument.saveData(store.getState());
    }

    /** Excluding an artwork also unpins it. */
    function toggleExclusion(card, artwork) {
        const { excludedArtworkIds, pins } = store.getState();
        const isExcluded = excludedArtworkIds.includes(artwork.id);
        updatePreferences({
            excludedArtworkIds: isExcluded
                ? omitItems(excludedArtworkIds, [artwork.id])
                : [...excludedArtworkIds, artwork.id],
            pins: omitArtworks(pins, [artwork.id])
        });
        prefetchNextArtwork(card);
    }

    /** Pinning an artwork ends its exclusion and unpins the other artworks of `card`. */
    function togglePin(card, artwork) {
        const { excludedArtworkIds, pins } = store.getState();
        const isPinned = getPinnedArtworkId(card) === artwork.id;
        const otherPins = omitItems(pins, listPins(card));
        updatePreferences({
            pins: isPinned ? otherPins : [{ artworkId: artwork.id, cardId: card.id }, ...otherPins],
            excludedArtworkIds: omitItems(excludedArtworkIds, [artwork.id])
        });
        prefetchNextArtwork(card);
    }

    function listOtherFavorites(artwork) {
        return omitArtworks(store.getState().favorites, [artwork.id]);
    }

    /** An earlier `favoritedAt` restores a removed favorite at its position. */
    function addFavorite(card, artwork, favoritedAt = adapters.clock.getTime()) {
        const favorite = { artworkId: artwork.id, cardId: card.id, cardName: card.name, favoritedAt };
        const favorites = [favorite, ...listOtherFavorites(artwork)];
        updatePreferences({ favorites: favorites.sort((first, second) => second.favoritedAt - first.favoritedAt) });
    }

    function removeFavorite(artwork) {
        updatePreferences({ favorites: listOtherFavorites(artwork) });
    }

    function removePreferences(artworkIds) {
        const { pins, excludedArtworkIds, favorites } = store.getState();
        return updatePreferences({
            pins: omitArtworks(pins, artworkIds),
            excludedArtworkIds: omitItems(excludedArtworkIds, artworkIds),
            favorites: omitArtworks(favorites, artworkIds)
        });
    }

    catalog.store.subscribe(({ status }, previousState) => {
        if (previousState.status === 'missing' && status === 'ready') prefetchMostMadeTokens();
    });

    return {
        store,
        loadState,
        selectArtwork,
        getPinnedArtworkId,
        toggleExclusion,
        togglePin,
        addFavorite,
        removeFavorite,
        removePreferences
    };
}
