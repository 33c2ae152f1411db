import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';

/** Returns a function that resets the draft after the player confirms the consequence in `message`. */
export function useEndDraft(message) {
    const { t } = useTranslation();
    const { chaosDraft, navigation } = useManagers();

    return async function endDraft() {
        const isConfirmed = await navigation.requestConfirmation({
            title: t('chaosDraft.end.title'),
            message,
            confirmLabel: t('chaosDraft.end.label'),
            isDestructive: true
        });
        if (isConfirmed) await chaosDraft.resetDraft();
    };
}
