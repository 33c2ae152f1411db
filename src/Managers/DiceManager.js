import { createStore } from 'zustand/vanilla';

import { pickCoinFace, pickDieValue } from 'Domain/Dice/dice';
import { i18n } from 'Utils/i18n';

const MAX_RECENT_RESULT_COUNT = 6;

/** @typedef {{ id: number, sideCount: number | null, valueText: string }} DiceResult A coin has a null `sideCount`. */

export function createDiceManager({ adapters, notices, navigation }) {
    const store = createStore(() => ({ recentResults: [] }));
    let nextResultId = 0;

    function presentResult(sideCount, valueText, spokenText) {
        const result = { id: nextResultId++, sideCount, valueText };
        store.setState(({ recentResults }) => ({
            recentResults: [result, ...recentResults].slice(0, MAX_RECENT_RESULT_COUNT)
        }));
        navigation.openOverlay('DiceResult', { result });
        adapters.haptics.triggerHaptic('impact');
        notices.speakFeedback(spokenText);
    }

    function rollDie(sideCount) {
        const value = pickDieValue(sideCount, adapters.random);
        presentResult(sideCount, String(value), i18n.t('dice.spokenRoll', { value }));
    }

    function flipCoin() {
        const faceName = i18n.t(`dice.coinFaces.${pickCoinFace(adapters.random)}`);
        presentResult(null, faceName, faceName);
    }

    return { store, rollDie, flipCoin };
}
