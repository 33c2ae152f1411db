import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useManagers } from 'App/AppContext';
import { useModeState } from 'Interface/hooks/useModeState';

/** `identity` is undefined while the page closes after a new game has replaced it. */
export function useTreacheryIdentity(seatIndex) {
    const { t } = useTranslation();
    const { haptics } = useAdapters();
    const { modes, navigation } = useManagers();
    const identity = useModeState('treachery')?.identities[seatIndex];
    const [isHeld, setHeld] = useState(false);

    function startHold() {
        haptics.triggerHaptic('tick');
        modes.deliverIdentity(seatIndex);
        setHeld(true);
    }

    async function confirmUnveil() {
        const isConfirmed = await navigation.requestConfirmation({
            title: t('treachery.identity.unveilTitle', { seatNumber: seatIndex + 1 }),
            message: t('treachery.identity.unveilMessage'),
            confirmLabel: t('treachery.identity.unveil')
        });
        if (isConfirmed) modes.unveilIdentity(seatIndex);
    }

    return { identity, isHeld, startHold, endHold: () => setHeld(false), confirmUnveil };
}
