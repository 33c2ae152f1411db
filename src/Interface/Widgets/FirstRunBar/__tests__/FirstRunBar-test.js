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

it('teaches typing instead of speaking when the microphone is blocked', async () => {
    const app = await createTestApp();
    app.managers.onboarding.recordGesture('lifeTap');
    app.managers.onboarding.recordGesture('stripCommit');
    app.adapters.permissions.setPermission('microphone', 'blocked');
    await app.managers.microphoneAccess.requestPermission();

    renderInApp(<FirstRunBar />, app);

    expect(screen.getByText('Tap the microphone and type “treasure”.')).toBeOnTheScreen();
});

it('is hidden while the voice toast covers it', async () => {
    const app = await createTestApp();
    await app.managers.voice.submitText('treasure');

    renderInApp(<FirstRunBar />, app);

    expect(screen.getByTestId('first-run-bar', { includeHiddenElements: true })).not.toBeVisible();
});
