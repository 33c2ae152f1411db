/** The gesture types that retire the hint of each Guide topic. Hints appear in this order. */
const GESTURE_TYPES_BY_TOPIC = {
    life: ['lifeTap', 'lifeHold'],
    damage: ['stripCommit'],
    printing: ['microphoneRelease', 'microphoneTap'],
    counters: ['glyph'],
    undo: ['dialUndo'],
    fingers: ['twoFingerSwipe', 'threeFingerSwipe', 'fourFingerHold']
};

const HINT_TOPICS = Object.keys(GESTURE_TYPES_BY_TOPIC);

export function findGestureTopic(gestureType) {
    return HINT_TOPICS.find((topic) => GESTURE_TYPES_BY_TOPIC[topic].includes(gestureType)) ?? null;
}

export function getHintTopic({ areHintsEnabled, learnedTopics }) {
    if (!areHintsEnabled) return null;
    return HINT_TOPICS.find((topic) => !learnedTopics.includes(topic)) ?? null;
}
