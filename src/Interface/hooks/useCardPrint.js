import { useState } from 'react';

import { useManagers } from 'App/AppContext';

/** Prints the default artwork of `card`. `requestId` is the latest print request, or null before the first. */
export function useCardPrint(card) {
    const { printQueue } = useManagers();
    const [requestId, setRequestId] = useState(null);
    return { requestId, printCard: () => setRequestId(printQueue.printCard(card, { artwork: card.artworks[0] })) };
}
