import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { DIE_SIDE_COUNTS } from 'Domain/Dice/dice';
import { DieShape, Page, Panel, Section, Text } from 'Interface/Components';
import { describeDiceResult, describeDie } from 'Interface/format/describeDie';
import { Touchable } from 'Interface/Primitives';

function DieTile({ sideCount, valueText, onPress }) {
    const name = describeDie(sideCount);
    return (
        <Touchable aria-label={name} onPress={onPress} style={styles.tile}>
            <Panel style={styles.tilePanel}>
                <DieShape sideCount={sideCount} valueText={valueText} size={76} />
                <Text variant='numeral'>{name}</Text>
            </Panel>
        </Touchable>
    );
}

export function Dice() {
    const { t } = useTranslation();
    const { dice } = useManagers();
    const recentResults = useManagerState('dice', (state) => state.recentResults);

    return (
        <Page title={t('dice.title')}>
            <Section title={t('dice.choose')}>
                <View style={styles.grid}>
                    {DIE_SIDE_COUNTS.map((sideCount) => (
                        <DieTile
                            key={sideCount}
                            sideCount={sideCount}
                            valueText={String(sideCount)}
                            onPress={() => dice.rollDie(sideCount)}
                        />
                    ))}
                    <DieTile sideCount={null} valueText={t('dice.coinFaces.heads')} onPress={dice.flipCoin} />
                </View>
            </Section>
            {recentResults.length > 0 && (
                <Section title={t('dice.recent')}>
                    <View style={styles.grid}>
                        {recentResults.map((result) => (
                            <Panel key={result.id} style={styles.result}>
                                <Text variant='numeral'>{describeDiceResult(result)}</Text>
                            </Panel>
                        ))}
                    </View>
                </Section>
            )}
        </Page>
    );
}
