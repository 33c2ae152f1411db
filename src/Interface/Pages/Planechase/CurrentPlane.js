import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import styles from './style';
import { isChaosAbility } from 'Domain/Modes/planechase';
import { ModeCard } from 'Interface/Widgets';

/** The face-up planar card. While `isChaos` holds, its chaos ability, which ends its text, is marked and in view. */
export function CurrentPlane({ cardId, name, isChaos }) {
    const scrollView = useRef(null);
    const isAnimated = !useReducedMotion();

    useEffect(() => {
        scrollView.current.scrollTo({ y: 0, animated: false });
    }, [cardId]);

    useEffect(() => {
        if (isChaos) scrollView.current.scrollToEnd({ animated: isAnimated });
    }, [isChaos, isAnimated]);

    return (
        <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
            <ModeCard
                mode='planechase'
                cardId={cardId}
                name={name}
                isHighlighted={(paragraph) => isChaos && isChaosAbility(paragraph)}
            />
        </ScrollView>
    );
}
