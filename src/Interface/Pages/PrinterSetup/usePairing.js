import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useManagers } from 'App/AppContext';
import { createPrinter } from 'Domain/Printing/profiles';

const NO_ATTEMPT = { sourceId: null, isConnecting: false, errorCode: null };

/** Runs one pairing attempt at a time. `sourceId` names the control that started it, which shows its state. */
export function usePairing() {
    const { t } = useTranslation();
    const { haptics } = useAdapters();
    const { notices, printer } = useManagers();
    const [attempt, setAttempt] = useState(NO_ATTEMPT);
    const [successCount, setSuccessCount] = useState(0);

    /** The same model keeps its paper and cutter settings, since a printer's network address can change. */
    async function pairDevice(sourceId, fields) {
        const pairedPrinter = printer.store.getState().printer;
        const isSameModel = pairedPrinter?.profileId === fields.profileId;
        setAttempt({ sourceId, isConnecting: true, errorCode: null });
        try {
            await printer.connectPrinter(isSameModel ? { ...pairedPrinter, ...fields } : createPrinter(fields));
        } catch (error) {
            haptics.triggerHaptic('warning');
            setAttempt({ sourceId, isConnecting: false, errorCode: error.code ?? 'unknown' });
            return;
        }
        haptics.triggerHaptic('success');
        notices.showNotice({ message: t('printer.setup.paired', { name: fields.name }), tone: 'success' });
        setAttempt(NO_ATTEMPT);
        setSuccessCount((count) => count + 1);
    }

    return {
        successCount,
        isBusy: attempt.isConnecting,
        getAttempt: (sourceId) => (attempt.sourceId === sourceId ? attempt : NO_ATTEMPT),
        pairDevice
    };
}
