import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagerState } from 'App/AppContext';
import { createCustomCard } from 'Domain/Cards/customToken';
import { truncateDraft } from 'Domain/Cards/tokenDraft';
import { Text } from 'Interface/Components';
import { PrintPreview } from 'Interface/Widgets';

const PAPER_WIDTHS = { phone: 160, tablet: 250 };

export function DraftPreview({ control, photoPath }) {
    const { t } = useTranslation();
    const width = useManagerState('navigation', (state) => (state.isTablet ? PAPER_WIDTHS.tablet : PAPER_WIDTHS.phone));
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
