import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OngoingSchemes } from './OngoingSchemes';
import { SchemeDeck } from './SchemeDeck';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { getActiveCard } from 'Domain/Modes/modeState';
import { ButtonRow, Text } from 'Interface/Components';
import { useModeState } from 'Interface/hooks/useModeState';
import { ModeCard, ModeIntro, ModePage, SeatBadge } from 'Interface/Widgets';

export function Archenemy() {
    const { t } = useTranslation();
    const { modes } = useManagers();
    const modeState = useModeState('archenemy');
    const activeScheme = useManagerState('game', (state) => getActiveCard(state.game));
    if (!modeState) return <ModeIntro mode='archenemy' />;

    const { archenemyIndex, deck, ongoingSchemes } = modeState;
    const earlierSchemes = ongoingSchemes.filter(({ key }) => key !== activeScheme.key);
    const drawButton = { label: t('archenemy.draw'), isDisabled: deck.length === 0, onPress: modes.drawScheme };
    const abandonButton = {
        label: t('archenemy.abandon'),
        variant: 'secondary',
        onPress: () => modes.abandonScheme(activeScheme)
    };
    const footer = (
        <>
            <View style={styles.statusRow}>
                <SeatBadge seatIndex={archenemyIndex} size={24} />
                <Text variant='captionStrong' style={styles.fill}>
                    {t('archenemy.status', { seatNumber: archenemyIndex + 1 })}
                </Text>
                <Text variant='caption' color='textSecondary'>
                    {t('archenemy.deckCount', { count: ongoingSchemes.length, cardCount: deck.length })}
                </Text>
            </View>
            <ButtonRow buttons={activeScheme?.isOngoing ? [abandonButton, drawButton] : [drawButton]} />
        </>
    );

    return (
        <ModePage isWide isScrollable={false} mode='archenemy' footer={footer}>
            {activeScheme ? (
                <ModeCard mode='archenemy' cardId={activeScheme.cardId} name={activeScheme.name}>
                    {earlierSchemes.length > 0 && <OngoingSchemes schemes={earlierSchemes} />}
                </ModeCard>
            ) : (
                <SchemeDeck />
            )}
        </ModePage>
    );
}
