import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { createCardRequest } from 'Domain/Printing/Queue/createJobs';
import { Button, Section } from 'Interface/Components';
import { PrintProgress, TokenTile } from 'Interface/Widgets';

export function MadeTokens({ tokenIds, tileWidth }) {
    const { t } = useTranslation();
    const { catalog, artworks, printQueue } = useManagers();
    const tokens = useManagerState('catalog', (state) => state.tokens).filter(({ id }) => tokenIds.includes(id));
    const [requestId, setRequestId] = useState(null);

    async function printTokens() {
        const tokenCards = (await Promise.all(tokens.map(({ id }) => catalog.loadCard(id)))).filter(Boolean);
        const requests = tokenCards.map((card) => createCardRequest(card, artworks.selectArtwork(card), 'whole'));
        setRequestId(printQueue.enqueueJobs(requests));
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
