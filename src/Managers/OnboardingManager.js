import { createStore } from 'zustand/vanilla';

import { INITIAL_ONBOARDING_PROGRESS, openOnboardingDocument } from 'Data/User/onboarding';
import { findGestureTopic } from 'Domain/Onboarding/hints';

/** Tracks which gesture hints are retired, and whether the set-up checklist is dismissed. */
export function createOnboardingManager({ userStorage }) {
    const onboardingDocument = openOnboardingDocument(userStorage);
    const store = createStore(() => INITIAL_ONBOARDING_PROGRESS);

    async function loadState() {
        store.setState((await onboardingDocument.loadData()) ?? INITIAL_ONBOARDING_PROGRESS);
    }

    function updateProgress(changes) {
        store.setState(changes);
        return onboardingDocument.saveData(store.getState());
    }

    function recordGesture(gestureType) {
        const topic = findGestureTopic(gestureType);
        const { learnedTopics } = store.getState();
        if (topic && !learnedTopics.includes(topic)) updateProgress({ learnedTopics: [...learnedTopics, topic] });
    }

    return {
        store,
        loadState,
        recordGesture,
        hideHints: () => updateProgress({ areHintsEnabled: false }),
        restartHints: () => updateProgress({ areHintsEnabled: true, learnedTopics: [] }),
        dismissChecklist: () => updateProgress({ isChecklistDismissed: true })
    };
}
