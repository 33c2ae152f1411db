/** A stand-in for react-native-share. `outcome` is 'shared', 'cancelled' or 'failed'. */
export function createFakeShareLibrary(onShare = () => {}) {
    const shareLibrary = {
        outcome: 'shared',

        async open(options) {
            if (shareLibrary.outcome === 'failed') throw new Error('not_available');
            if (shareLibrary.outcome === 'shared') {
                onShare(options);
                return { success: true, message: '' };
            }
            if (options.failOnCancel ?? true) throw new Error('User did not share');
            return { success: false, dismissedAction: true, message: 'CANCELED' };
        }
    };
    return shareLibrary;
}
