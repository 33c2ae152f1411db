import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useManagers } from 'App/AppContext';

/**
 * @typedef {object} Call
 * @property {'idle' | 'noNumber' | 'dialed' | 'calling' | 'connected' | 'noCreature' | 'failed'} status
 * @property {number | null} manaValue
 * @property {{ card: object, artwork: object | null, name: string, requestId: string }} [creature] When connected.
 */
const IDLE_CALL = { status: 'idle', manaValue: null };

export function usePayphone() {
    const { t } = useTranslation();
    const { haptics, speechSynthesizer } = useAdapters();
    const { momir, notices, printQueue } = useManagers();
    const [call, setCall] = useState(IDLE_CALL);

    useEffect(() => {
        notices.speakFeedback(t('payphone.speech.idle'));
        return () => speechSynthesizer.stopSpeaking();
    }, [notices, speechSynthesizer, t]);

    function announceCall(nextCall) {
        const { status, manaValue, creature } = nextCall;
        setCall(nextCall);
        notices.speakFeedback(t(`payphone.speech.${status}`, { manaValue, name: creature?.name }));
    }

    /** The queue deals the artwork, so the one that prints is read from the job. */
    function getPrintedCreature({ card, requestId }) {
        const { content } = printQueue.store.getState().jobs.find((job) => job.requestId === requestId);
        const artwork = card.artworks.find(({ printingId }) => printingId === content.printingId) ?? null;
        return { card, artwork, name: card.faces[0].name, requestId };
    }

    async function requestCreature(manaValue) {
        if (manaValue === null) return { status: 'noNumber' };
        try {
            const print = await momir.printMomirCreature(manaValue);
            return print ? { status: 'connected', creature: getPrintedCreature(print) } : { status: 'noCreature' };
        } catch {
            return { status: 'failed' };
        }
    }

    async function startCall() {
        const { manaValue } = call;
        setCall({ status: 'calling', manaValue });
        const result = await requestCreature(manaValue);
        haptics.triggerHaptic(result.creature ? 'success' : 'warning');
        announceCall({ ...result, manaValue });
    }

    return {
        call,
        startCall,
        selectManaValue: (manaValue) => announceCall({ status: 'dialed', manaValue }),
        endCall: () => setCall({ status: 'dialed', manaValue: call.manaValue })
    };
}
