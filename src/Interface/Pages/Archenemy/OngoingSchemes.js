import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { Button, IconButton, ManaText, Panel, Section, Text } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { useCardPrint } from 'Interface/hooks/useCardPrint';
import { PrintProgress } from 'Interface/Widgets';

function SchemeText({ cardId, name }) {
    const { t } = useTranslation();
    const { card } = useCard(cardId);
    const { requestId, printCard } = useCardPrint(card);
    if (!card) return null;

    return (
        <View style={styles.schemeText}>
            <View style={styles.schemeRow}>
                <ManaText variant='caption' color='textSecondary' style={styles.fill}>
                    {card.faces[0].text}
                </ManaText>
                <IconButton icon={Printer} size={20} label={t('modes.card.printLabel', { name })} onPress={printCard} />
            </View>
            {requestId !== null && <PrintProgress requestId={requestId} />}
        </View>
    );
}

/** Lists `schemes`, newest first. */
export function OngoingSchemes({ schemes }) {
    const { t } = useTranslation();
    const { modes } = useManagers();

    return (
        <Section title={t('archenemy.ongoing')}>
            {[...schemes].reverse().map((scheme) => (
                <Panel key={scheme.key} testID='ongoing-scheme' style={styles.scheme}>
                    <View style={styles.schemeRow}>
                        <Text variant='strong' style={styles.fill}>
                            {scheme.name}
                        </Text>
                        <Button
                            variant='plain'
                            label={t('archenemy.abandon')}
                            aria-label={t('archenemy.abandonLabel', { name: scheme.name })}
                            onPress={() => modes.abandonScheme(scheme)}
                        />
                    </View>
                    <SchemeText cardId={scheme.cardId} name={scheme.name} />
                </Panel>
            ))}
        </Section>
    );
}
