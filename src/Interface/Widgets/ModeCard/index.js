import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RulesText } from './RulesText';
import styles from './style';
import { UprightImage } from './UprightImage';
import { useCardScroll } from './useCardScroll';
import { PrintProgress } from '../PrintProgress';
import { useManagers, useManagerState } from 'App/AppContext';
import { Banner, IconButton, Panel, Text } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { useCardPrint } from 'Interface/hooks/useCardPrint';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';

function CardDetails({ name, card, isMissing, isChaos }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { requestId, printCard } = useCardPrint(card);
    const settingsAction = { label: t('modes.card.openSettings'), onPress: () => navigation.openPage('Settings') };

    return (
        <Panel>
            <View style={styles.heading}>
                <View style={styles.headingTexts}>
                    <Text role='heading' aria-live='polite' testID='mode-card-name' variant='heading'>
                        {name}
                    </Text>
                    <Text variant='caption' color='textSecondary'>
                        {card?.faces[0].typeLine}
                    </Text>
                </View>
                <IconButton
                    icon={Printer}
                    size={22}
                    label={t('modes.card.printLabel', { name })}
                    isDisabled={!card}
                    onPress={printCard}
                    style={styles.printButton}
                />
            </View>
            {requestId !== null && <PrintProgress requestId={requestId} />}
            {card && <RulesText text={card.faces[0].text} isChaos={isChaos} />}
            {isMissing && <Banner tone='warning' message={t('modes.card.missing')} action={settingsAction} />}
        </Panel>
    );
}

/** A face-up scheme or planar card in a scrolling page body. Its text and `children` go below or beside the picture. */
export function ModeCard({ mode, cardId, name, isChaos = false, children }) {
    const isTablet = useManagerState('navigation', (state) => state.isTablet);
    const { card, isLoading } = useCard(cardId);
    const [size, handleLayout] = useLayoutSize();
    const scrollViewRef = useCardScroll(cardId, isChaos);

    return (
        <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, isTablet && styles.centeredContent]}>
            <View onLayout={handleLayout} style={[styles.container, mode === 'archenemy' && styles.schemeContainer]}>
                {size && <UprightImage key={cardId} mode={mode} card={card} maxWidth={size.width} />}
                <View style={styles.details}>
                    <CardDetails
                        key={cardId}
                        name={name}
                        card={card}
                        isMissing={!card && !isLoading}
                        isChaos={isChaos}
                    />
                    {children}
                </View>
            </View>
        </ScrollView>
    );
}
