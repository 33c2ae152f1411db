import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Text } from '../index';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

it.each([
    ['polite', [['Printed']]],
    ['off', []],
    [undefined, []]
])('with aria-live %s, announces %j after a change', (liveMode, expectedCalls) => {
    render(<Text aria-live={liveMode}>Printing</Text>);

    screen.rerender(<Text aria-live={liveMode}>Printed</Text>);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
