import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { TokenBrowser } from './TokenBrowser';
import { useManagers, useManagerState } from 'App/AppContext';
import { IconButton, Page } from 'Interface/Components';
import { CardDataGate } from 'Interface/Widgets';

export function TokenIndex() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    // Custom tokens are listed even before the first download.
    const hasTokens = useManagerState('cards', (state) => state.tokens.length > 0);

    const actions = (
        <>
            <IconButton icon={Heart} label={t('favorites.title')} onPress={() => navigation.openPage('Favorites')} />
            <IconButton
                icon={Plus}
                label={t('tokenEditor.newTitle')}
                onPress={() => navigation.openPage('CustomTokenEditor')}
            />
        </>
    );

    return (
        <Page testID='token-index' title={t('tokens.index.title')} actions={actions} isScrollable={false} isWide>
            {hasTokens ? <TokenBrowser /> : <CardDataGate />}
        </Page>
    );
}
