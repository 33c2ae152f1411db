import { useEffect, useState } from 'react';

import { useAdapters, useManagers } from 'App/AppContext';

/** A row that typing or scrolling replaces within this time reads no file and requests no image. */
const DEBOUNCE_MS = 350;

/** Returns the thumbnail address of a card, which the card list does not hold, or null until it is loaded. */
export function useThumbnail(cardId) {
    const { clock } = useAdapters();
    const { catalog } = useManagers();
    const [thumbnail, setThumbnail] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        const timerId = clock.setTimeout(async () => {
            const card = await catalog.loadCard(cardId);
            if (isCurrent) setThumbnail({ cardId, source: card?.artworks[0].images[0]?.small ?? null });
        }, DEBOUNCE_MS);
        return () => {
            isCurrent = false;
            clock.clearTimeout(timerId);
        };
    }, [clock, catalog, cardId]);

    return thumbnail?.cardId === cardId ? thumbnail.source : null;
}
