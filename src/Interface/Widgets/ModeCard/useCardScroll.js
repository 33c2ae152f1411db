import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ScrollView ref. It scrolls to the top for each `cardId`, and to the chaos ability, which ends the text. */
export function useCardScroll(cardId, isChaos) {
    const scrollViewRef = useRef(null);
    const isAnimated = !useReducedMotion();

    useEffect(() => {
        scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }, [cardId]);

    useEffect(() => {
        if (isChaos) scrollViewRef.current.scrollToEnd({ animated: isAnimated });
    }, [isChaos, isAnimated]);

    return scrollViewRef;
}
