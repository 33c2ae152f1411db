import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorField } from './ColorField';
import { DraftField } from './DraftField';
import { DraftPreview } from './DraftPreview';
import { PhotoField } from './PhotoField';
import styles from './style';
import { useCustomTokenEditor } from './useCustomTokenEditor';
import { useManagerState } from 'App/AppContext';
import { Button, IconButton, Page } from 'Interface/Components';

const PREVIEW_WIDTHS = { phone: 148, tablet: 250 };
const STAT_INPUT_PROPS = { keyboardType: 'numbers-and-punctuation', autoCorrect: false };

/** Route parameters: the `tokenId` to edit, or the `initialName` of a new token. Both are optional. */
export function CustomTokenEditor({ route }) {
    const { t } = useTranslation();
    const { tokenId, initialName } = route.params ?? {};
    const { control, isSaving, saveToken, deleteToken } = useCustomTokenEditor({ tokenId, initialName });
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const [selectedPhotoPath, setSelectedPhotoPath] = useState(null);

    const nameField = <DraftField control={control} name='name' autoCapitalize='words' autoCorrect={false} />;
    const statFields = (
        <>
            <DraftField control={control} name='power' pairedName='toughness' {...STAT_INPUT_PROPS} />
            <DraftField control={control} name='toughness' pairedName='power' {...STAT_INPUT_PROPS} />
        </>
    );
    const typeLineField = <DraftField control={control} name='typeLine' autoCapitalize='words' />;

    return (
        <Page
            testID='token-editor'
            title={tokenId ? t('tokenEditor.editTitle') : t('tokenEditor.newTitle')}
            actions={
                Boolean(tokenId) && (
                    <IconButton icon={Trash} size={22} label={t('tokenEditor.delete.label')} onPress={deleteToken} />
                )
            }
            footer={<Button icon={Check} label={t('tokenEditor.save')} isBusy={isSaving} onPress={saveToken} />}
        >
            {!isTablet && nameField}
            <View style={styles.columns}>
                <DraftPreview
                    control={control}
                    photoPath={selectedPhotoPath}
                    width={isTablet ? PREVIEW_WIDTHS.tablet : PREVIEW_WIDTHS.phone}
                />
                <View style={styles.fieldColumn}>
                    {isTablet && nameField}
                    {isTablet && typeLineField}
                    {statFields}
                </View>
            </View>
            {!isTablet && typeLineField}
            <DraftField control={control} name='text' placeholder={t('tokenEditor.textPlaceholder')} multiline />
            <ColorField control={control} />
            <PhotoField control={control} selectedPath={selectedPhotoPath} onSelect={setSelectedPhotoPath} />
        </Page>
    );
}
