import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintProgress } from '../PrintProgress';
import { useManagers } from 'App/AppContext';
import { Button } from 'Interface/Components';

/** Queues the test print and shows its progress. A further tap replaces a test print that is still waiting. */
export function TestPrintButton({ label }) {
    const { t } = useTranslation();
    const { printQueue } = useManagers();
    const [requestId, setRequestId] = useState(null);

    function enqueueTestPrint() {
        if (requestId !== null) printQueue.cancelRequest(requestId);
        const request = { title: t('printer.settings.testPrint'), thumbnail: null, content: { type: 'test' } };
        setRequestId(printQueue.enqueueJobs([request], { priority: 'immediate' }));
    }

    return (
        <>
            <Button variant='secondary' label={label} onPress={enqueueTestPrint} />
            {requestId !== null && <PrintProgress requestId={requestId} />}
        </>
    );
}
