import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanarDie } from './PlanarDie';
import styles from './style';
import { useManagers } from 'App/AppContext';
import { Button, ManaText, Text } from 'Interface/Components';

const TITLE_COLORS = { chaos: 'warning', planeswalk: 'highlight' };

function describeStatus({ currentCard, dieFace, rollCount }, t) {
    if (currentCard.isPhenomenon) return { title: t('planechase.phenomenon'), hint: t('planechase.phenomenonHint') };
    return {
        title: dieFace ? t(`planechase.dieFaces.${dieFace}`) : t('planechase.die'),
        hint: rollCount === 0 ? t('planechase.freeRoll') : t('planechase.rollCost', { cost: `{${rollCount}}` })
    };
}

/** The planar die with its latest result and the cost of the next roll. */
export function DieStatus({ modeState }) {
    const { t } = useTranslation();
    const { modes } = useManagers();
    const { dieFace, rollCount } = modeState;
    const { title, hint } = describeStatus(modeState, t);

    return (
        <View style={styles.status}>
            <PlanarDie dieFace={dieFace} rollCount={rollCount} />
            <View accessible aria-live='polite' style={styles.statusTexts}>
                <Text
                    testID='planar-die-result'
                    variant='heading'
                    color={TITLE_COLORS[dieFace]}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {title}
                </Text>
                <ManaText testID='planar-die-cost' variant='caption' color='textSecondary'>
                    {hint}
                </ManaText>
            </View>
            {rollCount > 0 && (
                <Button
                    variant='plain'
                    label={t('planechase.newTurn')}
                    onPress={modes.resetPlanarDie}
                    style={styles.newTurnButton}
                />
            )}
        </View>
    );
}
