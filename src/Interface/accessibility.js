// A control whose touches a gesture handles is a plain view. These props let a screen reader operate it.

const ACTIVATE_ACTIONS = [{ name: 'activate' }];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function getButtonProps(label, onActivate) {
    return {
        accessible: true,
        role: 'button',
        'aria-label': label,
        // TalkBack sends the action and VoiceOver sends the tap.
        accessibilityActions: ACTIVATE_ACTIONS,
        onAccessibilityAction: onActivate,
        onAccessibilityTap: onActivate
    };
}

/** `onAdjust` receives 1 or -1. */
export function getAdjustableProps(label, value, onAdjust) {
    return {
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-label': label,
        'aria-valuetext': String(value),
        accessibilityActions: ADJUST_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
    };
}
