import Dna from 'lucide-react-native/icons/dna';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { Icon, Text } from 'Interface/Components';
import { useLayoutSize } from 'Interface/hooks/useLayoutSize';
import { Touchable } from 'Interface/Primitives';
import { CardImage, PrintProgress } from 'Interface/Widgets';

const FEED_TIMING = { duration: 700, easing: Easing.out(Easing.quad) };

/** Slides down from the slot when it mounts. */
function CreatureCard({ creature: { card, artwork, name }, width }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const hiddenFraction = useSharedValue(1);
    const height = width / CARD_ASPECT_RATIO;
    const feedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -hiddenFraction.get() * height }] }));

    useEffect(() => {
        hiddenFraction.set(withTiming(0, FEED_TIMING));
    }, [hiddenFraction]);

    return (
        <Animated.View style={[styles.creatureCard, feedStyle]}>
            <Touchable
                aria-label={t('payphone.viewCard', { name })}
                onPress={() => navigation.openOverlay('CardViewer', { card, artwork })}
            >
                <CardImage source={artwork?.images[0]?.normal ?? null} face={card.faces[0]} width={width} />
            </Touchable>
        </Animated.View>
    );
}

function EmptyTray() {
    const { t } = useTranslation();

    return (
        <View style={styles.emptyTray}>
            <Icon icon={Dna} size={56} color='success' />
            <Text variant='label' isCentered>
                {t('payphone.tray')}
            </Text>
            <Text color='textSecondary' isCentered>
                {t('payphone.trayHint')}
            </Text>
        </View>
    );
}

/** Shows `creature`, if there is one, with the progress of its print. */
export function CreatureTray({ creature }) {
    const [size, handleLayout] = useLayoutSize();

    return (
        <View testID='creature-tray' style={styles.recess}>
            <View style={styles.slot} />
            <View onLayout={handleLayout} style={styles.cardArea}>
                {!creature && <EmptyTray />}
                {creature && size && (
                    <CreatureCard
                        key={creature.requestId}
                        creature={creature}
                        width={Math.min(size.width, size.height * CARD_ASPECT_RATIO)}
                    />
                )}
            </View>
            {creature && (
                <View style={styles.progress}>
                    <PrintProgress requestId={creature.requestId} />
                </View>
            )}
        </View>
    );
}
