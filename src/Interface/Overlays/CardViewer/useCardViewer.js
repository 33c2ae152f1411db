import { useState } from 'react';

import { useZoom } from './useZoom';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { isSideways } from 'Domain/Cards/isSideways';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';

const CARD_MARGIN = 12;
const MAX_CARD_WIDTH = 640;
const UNMEASURED_VIEWPORT = { width: 0, height: 0 };

/** Returns the largest `cardWidth` that fits `viewport`, and the size that the rotated card covers. */
function fitCard(viewport, quarterTurnCount) {
    const orientSize = (size) => (quarterTurnCount % 2 === 0 ? size : { width: size.height, height: size.width });
    const { width, height } = orientSize(viewport);
    const cardWidth = Math.min(MAX_CARD_WIDTH, width - 2 * CARD_MARGIN, (height - 2 * CARD_MARGIN) * CARD_ASPECT_RATIO);
    return { cardWidth, content: orientSize({ width: cardWidth, height: cardWidth / CARD_ASPECT_RATIO }) };
}

export function useCardViewer(card, artwork) {
    const createSide = (index) => ({ index, quarterTurnCount: isSideways(card, index) ? 1 : 0 });
    const [side, setSide] = useState(() => createSide(0));
    const [measuredViewport, handleLayout] = useLayoutSize();
    const viewport = measuredViewport ?? UNMEASURED_VIEWPORT;
    const { cardWidth, content } = fitCard(viewport, side.quarterTurnCount);
    const zoom = useZoom({ viewport, content });
    const images = artwork?.images ?? [];

    function showSide(nextSide) {
        zoom.resetZoom();
        setSide(nextSide);
    }

    return {
        face: card.faces[side.index],
        source: images[side.index]?.normal ?? null,
        rotation: `${side.quarterTurnCount * 90}deg`,
        cardWidth,
        handleLayout,
        zoom,
        rotateCard: () => showSide({ ...side, quarterTurnCount: side.quarterTurnCount + 1 }),
        flipCard: images.length > 1 ? () => showSide(createSide((side.index + 1) % images.length)) : null
    };
}
