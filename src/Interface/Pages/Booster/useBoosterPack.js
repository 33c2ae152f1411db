import { useState } from 'react';

import { useAdapters, useManagers } from 'App/AppContext';
import { createSetCardRequest, drawBooster } from 'Domain/Cards/booster';

/** Holds a drawn pack. `requestId` is null until the player prints it. */
export function useBoosterPack(setCards) {
    const { random } = useAdapters();
    const { printQueue } = useManagers();
    const createPack = () => ({ booster: drawBooster(setCards, random), requestId: null });
    const [{ booster, requestId }, setPack] = useState(createPack);

    function printPack() {
        const requests = booster.map(createSetCardRequest);
        setPack({ booster, requestId: printQueue.enqueueJobs(requests, { priority: 'batch' }) });
    }

    return { booster, requestId, printPack, redrawPack: () => setPack(createPack()) };
}
