import { createHapticAdapter } from '../createHapticAdapter';

it.each([
    ['tick', 'impactLight'],
    ['impact', 'impactMedium'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning']
])('triggers %s as %s', (kind, expectedType) => {
    const trigger = jest.fn();

    createHapticAdapter({ trigger }).triggerHaptic(kind);

    expect(trigger).toHaveBeenCalledWith(expectedType);
});
