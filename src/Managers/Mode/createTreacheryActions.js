import { createIdentityFace } from './describeIdentity';
import { i18n } from 'Utils/i18n';

export const isIdentityJob = (job) => job.content.type === 'identity';

/** Each action requires a game of Treachery, except `removeIdentityJobs`. */
export function createTreacheryActions({ game, notices, printQueue }) {
    const getIdentity = (seatIndex) => game.store.getState().game.modeState.identities[seatIndex];

    function deliverIdentity(seatIndex) {
        game.dispatchEvent({ kind: 'deliverIdentity', payload: { seatIndex } });
    }

    /** A hidden identity prints with a flap, as a secret job whose title names only the seat. */
    function printIdentity(seatIndex) {
        const identity = getIdentity(seatIndex);
        const seatNumber = seatIndex + 1;
        const flapLabel = identity.isUnveiled ? null : i18n.t('game.seat', { seatNumber });
        printQueue.enqueueJobs([
            {
                title: i18n.t('treachery.jobTitle', { seatNumber }),
                content: { type: 'identity', face: createIdentityFace(identity), flapLabel },
                isSecret: !identity.isUnveiled
            }
        ]);
        deliverIdentity(seatIndex);
    }

    function unveilIdentity(seatIndex) {
        if (!game.dispatchEvent({ kind: 'unveilIdentity', payload: { seatIndex } })) return;
        const roleName = i18n.t(`modes.roles.${getIdentity(seatIndex).role}`);
        notices.speakFeedback(i18n.t('treachery.unveilAnnouncement', { seatNumber: seatIndex + 1, roleName }));
    }

    function removeIdentityJobs() {
        const identityJobs = printQueue.store.getState().jobs.filter(isIdentityJob);
        identityJobs.forEach(({ id }) => printQueue.removeJob(id));
    }

    return { deliverIdentity, printIdentity, unveilIdentity, removeIdentityJobs };
}
