import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Button, Section } from 'Interface/Components';
import { PrintProgress, TokenTile } from 'Interface/Widgets';

export function MadeTokens({ tokenIds, tileWidth }) {
    const { t } = useTranslation();
    const { catalog, printQueue } = useManagers();
    const tokens = useManagerState('catalog', (state) => state.tokens).filter(({ id }) => tokenIds.includes(id));
    const [requestId, setRequestId] = useState(null);

    async function printTokens() {
        const tokenCards = (await Promise.all(tokens.map(({ id }) => catalog.loadCard(id)))).filter(Boolean);
        setRequestId(printQueue.printCards(tokenCards));
    }

    return (
        <Section title={t('cards.detail.tokens')}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
                {tokens.map((token) => (
                    <View key={token.id} style={{ width: tileWidth }}>
                        <TokenTile token={token} width={tileWidth} />
                    </View>
                ))}
            </ScrollView>
            <Button
                variant='secondary'
                icon={Printer}
                label={t('cards.detail.printTokens', { count: tokens.length })}
                onPress={printTokens}
            />
            {requestId && <PrintProgress requestId={requestId} />}
        </Section>
    );
}
