import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useManagers } from 'App/AppContext';
import { createPrinter } from 'Domain/Printing/profiles';

const NO_ATTEMPT = { address: null, status: 'idle', errorCode: null };

/** `attempt` is the latest pairing attempt. Its `status` is 'idle', 'connecting', 'paired' or 'failed'. */
export function usePairing() {
    const { t } = useTranslation();
    const { haptics } = useAdapters();
    const { notices, printer } = useManagers();
    const [attempt, setAttempt] = useState(NO_ATTEMPT);

    /** The same model keeps its paper and cutter settings, since a printer's network address can change. */
    async function pairDevice(fields) {
        const { name, address, profileId } = fields;
        const pairedPrinter = printer.store.getState().printer;
        const isSameModel = pairedPrinter?.profileId === profileId;
        setAttempt({ address, status: 'connecting', errorCode: null });
        try {
            await printer.connectPrinter(isSameModel ? { ...pairedPrinter, ...fields } : createPrinter(fields));
        } catch (error) {
            haptics.triggerHaptic('warning');
            setAttempt({ address, status: 'failed', errorCode: error.code ?? 'unknown' });
            return;
        }
        haptics.triggerHaptic('success');
        notices.showNotice({ message: t('printer.setup.paired', { name }), tone: 'success' });
        setAttempt({ address, status: 'paired', errorCode: null });
    }

    return { attempt, isBusy: attempt.status === 'connecting', pairDevice };
}
