/**
 * @param {import('./types').JobRequest[]} jobRequests
 * @returns {import('./types').PrintJob[]}
 */
export function createJobs(jobRequests, { requestId, priority, createdAt }) {
    return jobRequests.map(({ title, thumbnail = null, content, isSecret = false }, index) => ({
        id: `${requestId}-${index}`,
        requestId,
        priority,
        status: 'queued',
        title,
        thumbnail: isSecret ? null : thumbnail,
        content,
        isSecret,
        isTextFallback: false,
        createdAt
    }));
}

/**
 * @param {import('Domain/Cards/types').Artwork | null} artwork Null for a card without artworks.
 * @returns {import('./types').JobRequest}
 */
export function createCardRequest(card, artwork, part) {
    return {
        title: card.name,
        thumbnail: artwork?.images[0]?.small ?? null,
        content: { type: 'card', cardId: card.id, part, artworkId: artwork?.id, printingId: artwork?.printingId }
    };
}
