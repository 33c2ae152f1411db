import { screen } from '@testing-library/react-native';

import { SetupChecklist } from '../index';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

it('names the cause of a failed card data download', async () => {
    const app = await createTestApp();
    app.managers.catalog.store.setState({ status: 'missing', updateError: 'offline' });

    renderInApp(<SetupChecklist onClose={jest.fn()} />, app);

    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
});

it('does not offer to hide a reminder that is already hidden', async () => {
    const app = await createTestApp();
    await app.managers.onboarding.dismissChecklist();

    renderInApp(<SetupChecklist onClose={jest.fn()} />, app);

    expect(screen.queryByText('Skip set-up')).not.toBeOnTheScreen();
});
