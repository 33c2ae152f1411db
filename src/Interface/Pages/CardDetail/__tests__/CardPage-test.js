import { act, fireEvent, screen } from '@testing-library/react-native';

import { CardPage } from '../CardPage';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';
import { waitForQueue } from 'test/waitForQueue';

let app;

async function renderCard(name) {
    const { ids, names } = await app.managers.catalog.loadCardList();
    const card = await app.managers.catalog.loadCard(ids[names.indexOf(name)]);
    renderInApp(<CardPage card={card} printing={card.artworks[0]} />, app);
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getJobTitles = () => app.managers.printQueue.store.getState().jobs.map(({ title }) => title);

beforeEach(async () => {
    app = await createTestApp();
    jest.spyOn(app.managers.images, 'cacheImage').mockReturnValue(new Promise(() => {}));
    jest.spyOn(app.managers.images, 'prefetchImage').mockResolvedValue(null);
    await app.managers.printer.forgetPrinter();
    await app.managers.catalog.updateCardData();
});

it('shows every face with its own stats', async () => {
    await renderCard('Siege of Cinder Gate // Gatebreaker Giant');

    const [frontFace, backFace] = screen.getAllByTestId('card-face');
    expect(frontFace).toHaveTextContent(/^Siege of Cinder Gate.*Defense 5$/);
    expect(backFace).toHaveTextContent(/^Gatebreaker Giant.*5\/4$/);
});

it('queues the selected quantity', async () => {
    await renderCard('Sol Ring');

    pressButton('Increase quantity');
    pressButton('Print 2');

    expect(getJobTitles()).toEqual(['Sol Ring', 'Sol Ring']);
});

it('queues one of each token that the card makes', async () => {
    await renderCard('Market Day');

    pressButton('Print one of each');
    await act(() => waitForQueue(app, ({ jobs }) => jobs.length > 0));

    expect(getJobTitles().sort()).toEqual(['Clue', 'Food', 'Treasure']);
});

it('opens the shown printing full screen', async () => {
    await renderCard('Shivan Dragon');

    pressButton('Full screen');

    expect(app.managers.navigation.store.getState().overlays).toMatchObject([
        { name: 'CardViewer', props: { artwork: { setName: 'Ember Peaks' } } }
    ]);
});

it('offers no seat background for a printing without an image', async () => {
    await renderCard('Unrevealed Sphinx');

    expect(screen.queryByText('Use as a seat background')).toBeNull();
});
