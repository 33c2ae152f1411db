import { raceTimeout } from 'Utils/time';

/** Parses the replies on `link` and passes each to the subscribers and expectations that exist at that time. */
export function createReplyReader({ link, protocol, clock }) {
    const parseReplies = protocol.createReplyParser();
    const listeners = new Set();

    link.subscribeToReplies((bytes) => {
        for (const reply of parseReplies(bytes)) listeners.forEach((listener) => listener(reply));
    });

    function subscribeToReplies(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    }

    /**
     * Captures the first matching reply that arrives while `runExchange` runs. That function receives
     * `waitForReply(timeoutMs)`, which resolves with the reply or null, and rejects when the link closes first.
     */
    async function expectReply({ replyKind, replyValue }, runExchange) {
        let unsubscribeFromReplies;
        let unsubscribeFromClose;
        const outcome = new Promise((resolve) => {
            unsubscribeFromClose = link.subscribeToClose((error) => resolve({ error }));
            unsubscribeFromReplies = subscribeToReplies((reply) => {
                const hasExpectedValue = replyValue === undefined || reply.value === replyValue;
                if (reply.kind === replyKind && hasExpectedValue) resolve({ reply });
            });
        });

        async function waitForReply(timeoutMs) {
            const { reply, error } = await raceTimeout(clock, outcome, timeoutMs, () => ({ reply: null }));
            if (error) throw error;
            return reply;
        }

        try {
            return await runExchange(waitForReply);
        } finally {
            unsubscribeFromReplies();
            unsubscribeFromClose();
        }
    }

    return { subscribeToReplies, expectReply };
}
