import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DraftGrid } from './DraftGrid';
import styles from './style';
import { useManagers } from 'App/AppContext';
import { EmptyState, SegmentedControl, Text } from 'Interface/Components';
import { SeatBadge } from 'Interface/Widgets';

/** One player's pick. The cards stay covered until that player has the device. */
export function DraftTurn({ turn, pool }) {
    const { t } = useTranslation();
    const { chaosDraft, images } = useManagers();
    const [tabName, setTabName] = useState(null);
    const { playerIndex, roundIndex, pickIndex, cards } = turn;
    const position = t('chaosDraft.screen.position', { packNumber: roundIndex + 1, pickNumber: pickIndex + 1 });

    useEffect(() => {
        cards.filter(({ thumbnail }) => thumbnail).forEach(({ thumbnail }) => images.prefetchImage(thumbnail));
    }, [images, cards]);

    if (tabName === null) {
        return (
            <View style={styles.cover}>
                <EmptyState
                    illustration={<SeatBadge seatIndex={playerIndex} size={84} />}
                    title={t('chaosDraft.screen.passTitle', { playerNumber: playerIndex + 1 })}
                    message={position}
                    action={{ label: t('chaosDraft.screen.showPack'), onPress: () => setTabName('pack') }}
                />
            </View>
        );
    }

    const tabs = [
        { value: 'pack', label: t('chaosDraft.screen.packTab', { cardCount: cards.length }) },
        {
            value: 'pool',
            label: t('chaosDraft.screen.poolTab', { cardCount: pool.length }),
            isDisabled: pool.length === 0
        }
    ];
    return (
        <>
            <View style={styles.gridHeader}>
                <View style={styles.turnHeading}>
                    <SeatBadge seatIndex={playerIndex} />
                    <Text variant='strong' style={styles.fill}>
                        {t('chaosDraft.player', { playerNumber: playerIndex + 1 })}
                    </Text>
                    <Text color='textSecondary'>{position}</Text>
                </View>
                <SegmentedControl
                    label={t('chaosDraft.screen.tabs')}
                    options={tabs}
                    value={tabName}
                    onChange={setTabName}
                />
            </View>
            {tabName === 'pack' ? (
                <DraftGrid key='pack' cards={cards} onPick={chaosDraft.pickCard} />
            ) : (
                <DraftGrid key='pool' cards={pool} />
            )}
        </>
    );
}
