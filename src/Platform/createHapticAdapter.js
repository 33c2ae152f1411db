const FEEDBACK_TYPES = {
    tick: 'impactLight',
    impact: 'impactMedium',
    success: 'notificationSuccess',
    warning: 'notificationWarning'
};

/** Wraps react-native-haptic-feedback, which obeys the system's vibration settings by default. */
export function createHapticAdapter(hapticFeedback) {
    return { triggerHaptic: (kind) => hapticFeedback.trigger(FEEDBACK_TYPES[kind]) };
}
