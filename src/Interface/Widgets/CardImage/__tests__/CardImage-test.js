import { act, screen } from '@testing-library/react-native';

import { CardImage } from '../index';
import { createCatalogFixture } from 'test/createCatalogFixture';
import { createVirtualClock } from 'test/fakes/createVirtualClock';
import { renderInApp } from 'test/renderInApp';

const SOURCE = 'https://cards.scryfall.io/small/front/a/b/ab.jpg';
const FACE = { name: 'Goblin', typeLine: 'Token Creature', text: '', power: '1', toughness: '1', colors: ['R'] };
const HIDDEN = { includeHiddenElements: true };

async function renderOffline() {
    const { adapters, images, network } = await createCatalogFixture();
    const clock = createVirtualClock();
    network.isOffline = true;
    renderInApp(<CardImage source={SOURCE} face={FACE} width={100} />, {
        adapters: { ...adapters, clock },
        managers: { images }
    });
    await act(() => images.prefetchImage(SOURCE));
    return { clock, network };
}

it('draws the face when the image cannot be downloaded', async () => {
    await renderOffline();

    expect(screen.getByText('Goblin', HIDDEN)).toBeOnTheScreen();
});

it('shows the image once the connection returns', async () => {
    const { clock, network } = await renderOffline();

    network.isOffline = false;
    await act(() => clock.advanceTime(15000));

    expect((await screen.findByTestId('card-image', HIDDEN)).props.source.uri).toMatch(/^file:.*ab\.jpg$/);
});
