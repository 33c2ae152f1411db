import { screen } from '@testing-library/react-native';

import { FirstRunBar } from '../index';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

it('shows the combined progress of the card data download and import', async () => {
    const app = await createTestApp();
    const update = { phase: 'importing', completedBytes: 40e6, totalBytes: 80e6, secondsLeft: 30, retryCause: null };
    app.managers.catalog.store.setState({ status: 'missing', update });

    renderInApp(<FirstRunBar />, app);

    expect(screen.getByRole('button', { name: 'Cards 75%' })).toBeOnTheScreen();
});
