import { useEffect, useRef, useState } from 'react';

import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { getPrintFormat } from 'Domain/Printing/printFormat';

/** Rendering blocks the JavaScript thread, so it waits for a pause in typing or dragging. */
const DEBOUNCE_MS = 150;

const SAMPLE_ASPECT_RATIO = 2;

/** The placeholder has the usual shape of the print, so that the page does not move when the preview arrives. */
function getPlaceholderAspectRatio(content, printer) {
    if (content.type === 'sample') return SAMPLE_ASPECT_RATIO;
    const { paperDotCount, height, dotsPerUnit } = getPrintFormat(printer);
    return paperDotCount / (height * dotsPerUnit);
}

/** Keeps the last `preview` while a newer one renders. */
export function usePrintPreview(content, card) {
    const { clock } = useAdapters();
    const { prints } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    const ditherStrength = useManagerState('settings', (state) => state.ditherStrength);
    const isLargeText = useManagerState('settings', (state) => state.isLargeText);
    const [result, setResult] = useState({ preview: null, hasFailed: false });
    const [attemptCount, setAttemptCount] = useState(0);
    const delayMs = useRef(0);
    // Callers pass new objects on every render, so the request is compared by value.
    const requestJson = JSON.stringify({ content, card });

    useEffect(() => {
        let isCurrent = true;

        async function updatePreview() {
            const request = JSON.parse(requestJson);
            const preview = await prints.renderPreview(request.content, request.card).catch(() => null);
            if (isCurrent) setResult({ preview, hasFailed: preview === null });
        }

        const timerId = clock.setTimeout(updatePreview, delayMs.current);
        delayMs.current = DEBOUNCE_MS;
        return () => {
            isCurrent = false;
            clock.clearTimeout(timerId);
        };
    }, [clock, prints, requestJson, printer, ditherStrength, isLargeText, attemptCount]);

    function retryPreview() {
        setResult({ preview: null, hasFailed: false });
        setAttemptCount(attemptCount + 1);
    }

    return { ...result, placeholderAspectRatio: getPlaceholderAspectRatio(content, printer), retryPreview };
}
