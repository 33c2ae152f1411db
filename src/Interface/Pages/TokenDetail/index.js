import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { TokenArtworks } from './TokenArtworks';
import { useManagers } from 'App/AppContext';
import { EmptyState, LoadingState, Page } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';

/** Route parameters: `tokenId`, and optionally the `artworkId` to show first. */
export function TokenDetail({ route }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { tokenId, artworkId } = route.params;
    const { card, isLoading } = useCard(tokenId);

    if (card) return <TokenArtworks key={`${tokenId}/${artworkId}`} card={card} initialArtworkId={artworkId} />;

    return (
        <Page title={t('tokens.detail.title')} isWide>
            {isLoading ? (
                <LoadingState label={t('tokens.detail.loading')} />
            ) : (
                <EmptyState
                    icon={SearchX}
                    title={t('tokens.detail.missing.title')}
                    message={t('tokens.detail.missing.message')}
                    action={{ label: t('tokens.browse'), onPress: () => navigation.openPage('TokenIndex') }}
                />
            )}
        </Page>
    );
}
