import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { getPackPosition, getPassDirection } from 'Domain/Modes/chaosDraft';
import { ListPanel, Section, Text } from 'Interface/Components';
import { SeatBadge } from 'Interface/Widgets';

function PackRow({ set, playerIndex, children }) {
    const { t } = useTranslation();
    const [year] = set.releasedAt.split('-');
    const label = t('chaosDraft.packLabel', { playerNumber: playerIndex + 1, setName: set.name, year });

    return (
        <View testID='pack-row' style={styles.packRow}>
            <SeatBadge seatIndex={playerIndex} />
            <View accessible aria-label={label} style={styles.fill}>
                <Text variant='strong'>{set.name}</Text>
                <Text variant='caption' color='textSecondary'>
                    {t('chaosDraft.setDetails', { code: set.code.toUpperCase(), year })}
                </Text>
            </View>
            {children}
        </View>
    );
}

/** The draft's packs by round. `renderAccessory(packIndex)` returns the element at the end of a row. */
export function PackList({ draft, renderAccessory }) {
    const { t } = useTranslation();
    const packs = draft.sets.map((set, packIndex) => ({ set, packIndex, ...getPackPosition(draft, packIndex) }));

    return Array.from({ length: draft.roundCount }, (_, roundIndex) => (
        <Section
            key={roundIndex}
            title={t(`chaosDraft.rounds.${getPassDirection(roundIndex)}`, { packNumber: roundIndex + 1 })}
        >
            <ListPanel>
                {packs
                    .filter((pack) => pack.roundIndex === roundIndex)
                    .map(({ set, packIndex, playerIndex }) => (
                        <PackRow key={packIndex} set={set} playerIndex={playerIndex}>
                            {renderAccessory(packIndex)}
                        </PackRow>
                    ))}
            </ListPanel>
        </Section>
    ));
}
