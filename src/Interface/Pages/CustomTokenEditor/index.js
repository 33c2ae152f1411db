import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkSection } from './ArtworkSection';
import { ColorField } from './ColorField';
import { DraftField } from './DraftField';
import styles from './style';
import { useCustomTokenEditor } from './useCustomTokenEditor';
import { Button, IconButton, Page } from 'Interface/Components';

const STAT_INPUT_PROPS = { keyboardType: 'numbers-and-punctuation', autoCorrect: false, style: styles.column };

/** Route parameters: the `tokenId` to edit, or the `initialName` of a new token. Both are optional. */
export function CustomTokenEditor({ route }) {
    const { t } = useTranslation();
    const { tokenId, initialName } = route.params ?? {};
    const { control, isSaving, saveToken, deleteToken } = useCustomTokenEditor({ tokenId, initialName });
    // Converting large photos takes seconds, and a save during that time would omit them.
    const [isPicking, setIsPicking] = useState(false);

    return (
        <Page
            testID='token-editor'
            title={tokenId ? t('tokenEditor.editTitle') : t('tokenEditor.newTitle')}
            actions={
                Boolean(tokenId) && (
                    <IconButton icon={Trash} size={22} label={t('tokenEditor.delete.label')} onPress={deleteToken} />
                )
            }
            footer={
                <Button
                    icon={Check}
                    label={t('tokenEditor.save')}
                    isBusy={isSaving}
                    isDisabled={isPicking}
                    onPress={saveToken}
                />
            }
        >
            <ArtworkSection control={control} isPicking={isPicking} onPickingChange={setIsPicking} />
            <DraftField control={control} name='name' autoCapitalize='words' autoCorrect={false} />
            <DraftField control={control} name='typeLine' autoCapitalize='words' />
            <View style={styles.columns}>
                <DraftField control={control} name='power' pairedName='toughness' {...STAT_INPUT_PROPS} />
                <DraftField control={control} name='toughness' pairedName='power' {...STAT_INPUT_PROPS} />
            </View>
            <ColorField control={control} />
            <DraftField control={control} name='text' placeholder={t('tokenEditor.textPlaceholder')} multiline />
        </Page>
    );
}
