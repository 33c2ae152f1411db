import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { Button, Section } from 'Interface/Components';
import { PrintingChoice } from 'Interface/Widgets';

const MAX_TILE_COUNT = 8;

/** The newest printings, and a link to the rest. `printingId` is the selected one. */
export function PrintingStrip({ card, printingId, tileWidth }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <Section title={t('cards.printings.title')}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
                {card.printings.slice(0, MAX_TILE_COUNT).map((printing) => (
                    <PrintingChoice
                        key={printing.printingId}
                        card={card}
                        printing={printing}
                        isSelected={printing.printingId === printingId}
                        width={tileWidth}
                    />
                ))}
            </ScrollView>
            {card.printings.length > MAX_TILE_COUNT && (
                <Button
                    variant='secondary'
                    icon={LayoutGrid}
                    label={t('cards.detail.allPrintings', { count: card.printings.length })}
                    onPress={() => navigation.openPage('CardPrintings', { cardId: card.id, printingId })}
                />
            )}
        </Section>
    );
}
