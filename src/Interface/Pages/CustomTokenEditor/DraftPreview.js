import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { createCustomCard } from 'Domain/Cards/customToken';
import { truncateDraft } from 'Domain/Cards/tokenDraft';
import { Text } from 'Interface/Components';
import { PrintPreview } from 'Interface/Widgets';

/** Previews the draft with the photo at `photoPath`, or with its first photo when it has no such photo. */
export function DraftPreview({ control, photoPath, width }) {
    const { t } = useTranslation();
    const draft = useWatch({ control });
    const name = draft.name.trim() || t('tokenEditor.unnamed');
    const card = createCustomCard({ ...truncateDraft({ ...draft, name }), id: 'draft' });
    const content = { type: 'card', cardId: card.id, part: 'whole', artworkId: photoPath };

    return (
        <View style={[styles.field, { width }]}>
            <Text variant='caption' color='textSecondary'>
                {t('tokenEditor.preview')}
            </Text>
            <PrintPreview content={content} card={card} width={width} />
        </View>
    );
}
