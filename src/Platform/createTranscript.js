/** Accumulates one utterance. After a pause, recognizers complete a segment and report only the following words. */
export function createTranscript() {
    const completeSegments = [];
    let openSegment = null;

    function completeSegment() {
        if (openSegment) completeSegments.push(openSegment);
        openSegment = null;
    }

    /** Ignores the empty and the repeated final results that both platforms can send. */
    function addResult(hypotheses, isSegmentComplete) {
        const texts = hypotheses.map((text) => text.trim()).filter(Boolean);
        const isRepeated = isSegmentComplete && !openSegment && texts[0] === completeSegments.at(-1)?.[0];
        if (texts.length > 0 && !isRepeated) openSegment = texts;
        if (isSegmentComplete) completeSegment();
    }

    /** Hypothesis `rank` joins each segment's alternative of that rank, or its best one if it has fewer. */
    function getHypotheses() {
        const segments = openSegment ? [...completeSegments, openSegment] : completeSegments;
        const hypothesisCount = Math.max(0, ...segments.map((texts) => texts.length));
        const hypotheses = Array.from({ length: hypothesisCount }, (_, rank) =>
            segments.map((texts) => texts[rank] ?? texts[0]).join(' ')
        );
        return [...new Set(hypotheses)];
    }

    return { addResult, completeSegment, getHypotheses };
}
