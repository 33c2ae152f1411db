import { useState } from 'react';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { isArtworkEligible } from 'Domain/Cards/artworkSelection';

/**
 * @typedef {object} Slide
 * @property {import('Domain/Cards/types').Artwork | null} artwork Null on the only slide of a token without artworks.
 * @property {'pinned' | 'excluded' | 'crossover' | 'eligible'} status
 * @property {boolean} isSkipped True when the artwork is left out of deals.
 * @property {boolean} isFavorite
 */

const SLIDE_WITHOUT_ARTWORK = { artwork: null, status: 'eligible', isSkipped: false, isFavorite: false };

function useSlides(card) {
    const { artworks } = useManagers();
    const { excludedArtworkIds, favorites } = useManagerState('artworks', (state) => state);
    const isCrossoverAllowed = useManagerState('settings', (state) => state.isCrossoverAllowed);
    const pinnedArtworkId = useManagerState('artworks', () => artworks.getPinnedArtworkId(card));

    function getStatus(artwork) {
        if (artwork.id === pinnedArtworkId) return 'pinned';
        if (isArtworkEligible(artwork, { excludedArtworkIds, isCrossoverAllowed })) return 'eligible';
        return excludedArtworkIds.includes(artwork.id) ? 'excluded' : 'crossover';
    }

    function createSlide(artwork) {
        const status = getStatus(artwork);
        const isFavorite = favorites.some(({ artworkId }) => artworkId === artwork.id);
        return { artwork, status, isSkipped: status === 'excluded' || status === 'crossover', isFavorite };
    }

    return card.artworks.length > 0 ? card.artworks.map(createSlide) : [SLIDE_WITHOUT_ARTWORK];
}

function findInitialIndex(slides, artworkId) {
    const isInitial = ({ artwork, status }) => (artworkId ? artwork?.id === artworkId : status === 'pinned');
    return Math.max(0, slides.findIndex(isInitial));
}

export function useTokenArtworks(card, initialArtworkId) {
    const { haptics } = useAdapters();
    const { artworks, navigation } = useManagers();
    const slides = useSlides(card);
    const [selectedIndex, selectIndex] = useState(() => findInitialIndex(slides, initialArtworkId));
    // An edit or a card data update can remove the selected artwork.
    const index = Math.min(selectedIndex, slides.length - 1);
    const { artwork, isFavorite } = slides[index];

    function toggleExclusion() {
        haptics.triggerHaptic('tick');
        artworks.toggleExclusion(card, artwork);
    }

    function togglePin() {
        haptics.triggerHaptic('impact');
        artworks.togglePin(card, artwork);
    }

    function addFavorite(slideIndex) {
        haptics.triggerHaptic('success');
        artworks.addFavorite(card, slides[slideIndex].artwork);
        selectIndex(slideIndex);
    }

    function toggleFavorite() {
        if (isFavorite) artworks.removeFavorite(artwork);
        else addFavorite(index);
    }

    function openViewer() {
        navigation.openOverlay('CardViewer', { card, artwork });
    }

    return {
        slides,
        index,
        actions: { selectIndex, toggleExclusion, togglePin, addFavorite, toggleFavorite, openViewer }
    };
}
