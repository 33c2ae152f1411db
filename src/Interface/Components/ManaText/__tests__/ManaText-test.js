import { screen } from '@testing-library/react-native';

import { ManaText } from '../index';
import { renderInApp } from 'test/renderInApp';

it('reads symbols out in words', () => {
    renderInApp(<ManaText>{'{2}{G/U}, {T}: Draw a card.'}</ManaText>, {});

    expect(screen.getByLabelText('2 green or blue, tap: Draw a card.')).toBeOnTheScreen();
});

it('shows no braces for a symbol', () => {
    renderInApp(<ManaText>{'{T}: Add {G}.'}</ManaText>, {});

    expect(screen.getByText(/Add/)).not.toHaveTextContent(/[{}]/);
});
