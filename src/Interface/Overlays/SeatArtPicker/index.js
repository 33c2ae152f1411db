import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Banner, Button, Dialog, Icon, SegmentedControl, Text } from 'Interface/Components';
import { formatInteger } from 'Interface/format/describeGame';
import { useCachedImage } from 'Interface/hooks/useCachedImage';
import { Touchable } from 'Interface/Primitives';
import { SeatArt, SeatArtCredit, SeatBadge } from 'Interface/Widgets';
import { radii, seatColors } from 'res/themes';

/** A small picture of one seat, which toggles `art` behind it. */
function SeatOption({ seatIndex, art }) {
    const { t } = useTranslation();
    const { seatArt } = useManagers();
    const life = useManagerState('game', (state) => state.game.seats[seatIndex]?.life);
    const isChecked = useManagerState('seatArt', (state) => state.artBySeat[seatIndex]?.source === art.source);

    return (
        <Touchable
            role='checkbox'
            aria-label={t('game.seat', { seatNumber: seatIndex + 1 })}
            aria-checked={isChecked}
            onPress={() => (isChecked ? seatArt.removeSeatArt(seatIndex) : seatArt.setSeatArt(seatIndex, art))}
            style={[styles.seat, { backgroundColor: seatColors[seatIndex].middle }]}
        >
            <SeatArt seatIndex={seatIndex} borderRadius={radii.panel} />
            <Text variant='numeral' allowFontScaling={false} style={styles.life}>
                {formatInteger(life)}
            </Text>
            <View style={styles.seatNumber}>
                <SeatBadge seatIndex={seatIndex} size={22} />
            </View>
            {isChecked && (
                <View style={styles.checkMark}>
                    <Icon icon={Check} size={16} color='textOnAccent' />
                </View>
            )}
        </Touchable>
    );
}

/** `artOptions` holds one SeatArt per side of a card. */
export function SeatArtPicker({ artOptions, onClose }) {
    const { t } = useTranslation();
    const playerCount = useManagerState('game', (state) => state.game.playerCount);
    const [optionIndex, setOptionIndex] = useState(0);
    const art = artOptions[optionIndex];
    const { uri, hasFailed } = useCachedImage(art.source);

    return (
        <Dialog
            title={t('cards.seatArt.title')}
            message={t('cards.seatArt.message')}
            footer={<Button label={t('cards.seatArt.done')} onPress={onClose} />}
            onClose={onClose}
        >
            {artOptions.length > 1 && (
                <SegmentedControl
                    label={t('cards.seatArt.face')}
                    options={artOptions.map(({ cardName }, index) => ({ value: index, label: cardName }))}
                    value={optionIndex}
                    onChange={setOptionIndex}
                />
            )}
            <SeatArtCredit art={art} />
            {hasFailed && !uri && <Banner tone='warning' message={t('cards.seatArt.notDownloaded')} />}
            <View style={styles.seats}>
                {Array.from({ length: playerCount }, (_, seatIndex) => (
                    <SeatOption key={seatIndex} seatIndex={seatIndex} art={art} />
                ))}
            </View>
        </Dialog>
    );
}
