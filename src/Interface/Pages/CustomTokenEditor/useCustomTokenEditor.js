import { valibotResolver } from '@hookform/resolvers/valibot';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useManagers } from 'App/AppContext';
import { EMPTY_TOKEN_DRAFT, tokenDraftSchema } from 'Domain/Cards/tokenDraft';

/** Asks before the page closes with unsaved changes. Returns a function that navigates without asking. */
function useDiscardGuard(hasUnsavedChanges) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const stack = useNavigation();
    const [exitAction, setExitAction] = useState(null);

    usePreventRemove(hasUnsavedChanges && exitAction === null, async ({ data }) => {
        Keyboard.dismiss();
        const isConfirmed = await navigation.requestConfirmation({
            title: t('tokenEditor.discard.title'),
            message: t('tokenEditor.discard.message'),
            confirmLabel: t('tokenEditor.discard.confirm'),
            cancelLabel: t('tokenEditor.discard.cancel'),
            isDestructive: true
        });
        if (isConfirmed) setExitAction(data.action);
    });

    useEffect(() => {
        if (exitAction) stack.dispatch(exitAction);
    }, [stack, exitAction]);

    return setExitAction;
}

export function useCustomTokenEditor({ tokenId, initialName = '' }) {
    const { t } = useTranslation();
    const { customTokens, navigation, notices, tokenEditor } = useManagers();
    const { control, formState, handleSubmit } = useForm({
        defaultValues: customTokens.findToken(tokenId) ?? { ...EMPTY_TOKEN_DRAFT, name: initialName },
        resolver: valibotResolver(tokenDraftSchema),
        mode: 'onChange'
    });
    const leavePage = useDiscardGuard(formState.isDirty);

    useEffect(() => {
        return () => {
            tokenEditor.removeDraftPhotos();
        };
    }, [tokenEditor]);

    async function saveDraft(draft) {
        if (await tokenEditor.saveDraft(draft, tokenId)) {
            notices.showNotice({ message: t('tokenEditor.saved', { name: draft.name }), tone: 'success' });
            leavePage(StackActions.pop());
        } else {
            notices.showNotice({ message: t('tokenEditor.saveFailed'), tone: 'danger' });
        }
    }

    async function deleteToken() {
        Keyboard.dismiss();
        const isConfirmed = await navigation.requestConfirmation({
            title: t('tokenEditor.delete.title', { name: formState.defaultValues.name }),
            message: t('tokenEditor.delete.message'),
            confirmLabel: t('tokenEditor.delete.confirm'),
            isDestructive: true
        });
        if (!isConfirmed) return;
        // The page below the editor is the detail page of the deleted token.
        if (await tokenEditor.deleteToken(tokenId)) leavePage(StackActions.pop(2));
        else notices.showNotice({ message: t('tokenEditor.delete.failed'), tone: 'danger' });
    }

    return { control, isSaving: formState.isSubmitting, saveToken: handleSubmit(saveDraft), deleteToken };
}
