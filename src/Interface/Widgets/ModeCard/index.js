import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RulesText } from './RulesText';
import styles from './style';
import { UprightImage } from './UprightImage';
import { PrintProgress } from '../PrintProgress';
import { useManagers } from 'App/AppContext';
import { Banner, IconButton, Panel, Text } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';

function CardDetails({ name, card, isMissing, isHighlighted }) {
    const { t } = useTranslation();
    const { navigation, printQueue } = useManagers();
    const [requestId, setRequestId] = useState(null);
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
                    onPress={() => setRequestId(printQueue.printCard(card, { artwork: card.artworks[0] }))}
                    style={styles.printButton}
                />
            </View>
            {requestId !== null && <PrintProgress requestId={requestId} />}
            {card && <RulesText text={card.faces[0].text} isHighlighted={isHighlighted} />}
            {isMissing && <Banner tone='warning' message={t('modes.card.missing')} action={settingsAction} />}
        </Panel>
    );
}

/**
 * A face-up scheme or planar card: its picture, with its text and then `children` below or beside it.
 *
 * @param {{ isHighlighted?: (paragraph: string) => boolean }} props
 */
export function ModeCard({ mode, cardId, name, isHighlighted, children }) {
    const { card, isLoading } = useCard(cardId);
    const [size, handleLayout] = useLayoutSize();

    return (
        <View onLayout={handleLayout} style={styles.container}>
            {size && <UprightImage key={cardId} mode={mode} card={card} maxWidth={size.width} />}
            <View style={styles.details}>
                <CardDetails
                    key={cardId}
                    name={name}
                    card={card}
                    isMissing={!card && !isLoading}
                    isHighlighted={isHighlighted}
                />
                {children}
            </View>
        </View>
    );
}
