import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './style';
import { useDiceResult } from './useDiceResult';
import { useManagers } from 'App/AppContext';
import { ButtonRow, DieShape, Text } from 'Interface/Components';
import { describeDiceResult } from 'Interface/format/describeDie';

/** Shows a result so that it reads from both ends of the table. A tap anywhere closes it. */
export function DiceResult({ result, onClose }) {
    const { t } = useTranslation();
    const { dice } = useManagers();
    const { width, height } = useWindowDimensions();
    const { bottom } = useSafeAreaInsets();
    const { sideCount, valueText } = result;
    const isCoin = sideCount === null;
    const description = describeDiceResult(result);
    const { shapeStyle, captionStyle } = useDiceResult(description, isCoin);

    const repeatButton = isCoin
        ? { label: t('dice.flipAgain'), onPress: dice.flipCoin }
        : { label: t('dice.rollAgain'), onPress: () => dice.rollDie(sideCount) };

    return (
        <Pressable accessible={false} onPress={() => onClose()} style={styles.scrim}>
            <Animated.View aria-hidden style={captionStyle}>
                <Text variant='numeral' style={[styles.caption, styles.oppositeCaption]}>
                    {description}
                </Text>
            </Animated.View>
            <Animated.View style={shapeStyle}>
                <DieShape sideCount={sideCount} valueText={valueText} size={Math.min(width * 0.72, height * 0.4)} />
            </Animated.View>
            <Animated.View style={captionStyle}>
                <Text testID='dice-result' variant='numeral' style={styles.caption}>
                    {description}
                </Text>
            </Animated.View>
            <View style={[styles.buttons, { bottom }]}>
                <ButtonRow
                    buttons={[
                        { label: t('common.close'), variant: 'secondary', onPress: () => onClose() },
                        repeatButton
                    ]}
                />
            </View>
        </Pressable>
    );
}
