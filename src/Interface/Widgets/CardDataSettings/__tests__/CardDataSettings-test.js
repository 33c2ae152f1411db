import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { CardDataSettings } from '../index';
import { DEFAULT_SETTINGS } from 'Data/User/settings';
import { SAMPLE_RECORDS } from 'test/cardServer/sampleCards';
import { createCatalogFixture, createDownloadedFixture } from 'test/createCatalogFixture';
import { renderInApp } from 'test/renderInApp';

function renderSettings({ adapters, catalog, images }) {
    const settings = { store: createStore(() => DEFAULT_SETTINGS) };
    renderInApp(<CardDataSettings />, { adapters, managers: { catalog, images, settings } });
}

it('shows how many records were skipped', async () => {
    const fixture = await createDownloadedFixture(['{', '{', ...SAMPLE_RECORDS]);

    renderSettings(fixture);
    await act(fixture.images.estimateMissingTokenArtBytes);

    expect(screen.getByText(/2 damaged entries skipped/)).toBeOnTheScreen();
});

it('shows the phase, size and time left of an update', async () => {
    const fixture = await createCatalogFixture();
    const update = { phase: 'importing', completedBytes: 48e6, totalBytes: 78e6, secondsLeft: 110, retryCause: null };
    fixture.catalog.store.setState({ update });

    renderSettings(fixture);

    expect(screen.root).toHaveTextContent(/Unpacking the cards.*48 of 78 MB.*About 2 minutes left/);
});

it('offers the download again after a stalled one is cancelled', async () => {
    const fixture = await createCatalogFixture();
    fixture.network.interceptRequest = (url, sendRequest) =>
        url.endsWith('.gz') ? new Promise(() => {}) : sendRequest();
    renderSettings(fixture);
    fireEvent.press(screen.getByText('Download card data'));
    await screen.findByText('Downloading card data');

    fireEvent.press(screen.getByText('Cancel'));

    expect(await screen.findByText('Download card data')).toBeOnTheScreen();
});
