import { fireEvent, screen } from '@testing-library/react-native';

import { TokenArtworks } from '../TokenArtworks';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

const FACE = { name: 'Treasure', typeLine: 'Token Artifact', text: '', power: null, toughness: null, colors: [] };
const ARTWORKS = Array.from({ length: 69 }, (_, index) => ({
    id: `artwork-${index + 1}`,
    artist: 'Sample Studio A',
    images: [{ normal: `https://cards.scryfall.io/normal/${index + 1}.jpg` }]
}));
const CARD = { id: 'treasure', kind: 'token', name: 'Treasure', faces: [FACE], artworks: ARTWORKS };

let app;

const renderPage = (initialArtworkId) =>
    renderInApp(<TokenArtworks card={CARD} initialArtworkId={initialArtworkId} />, app);
const getPager = () => screen.getByRole('adjustable', { name: 'Artwork' });
const performAction = (actionName) => fireEvent(getPager(), 'accessibilityAction', { nativeEvent: { actionName } });

beforeEach(async () => {
    app = await createTestApp();
    jest.spyOn(app.managers.images, 'cacheImage').mockReturnValue(new Promise(() => {}));
    jest.spyOn(app.managers.images, 'prefetchImage').mockResolvedValue(null);
});

it('requests only the images near the artwork in view', () => {
    renderPage('artwork-30');

    const requestedSources = app.managers.images.cacheImage.mock.calls.map(([source]) => source);
    expect(new Set(requestedSources)).toEqual(new Set(ARTWORKS.slice(27, 32).map(({ images }) => images[0].normal)));
});

it('opens on the pinned artwork', () => {
    app.managers.artworks.togglePin(CARD, ARTWORKS[41]);

    renderPage();

    expect(screen.getByText('42 of 69')).toBeOnTheScreen();
});

it.each([
    ['increment', /^2 of 69/],
    ['decrement', /^1 of 69/],
    ['exclude', /Left out$/],
    ['pin', /Always print$/],
    ['favorite', /Favorite$/]
])('performs the accessibility action "%s"', (actionName, expectedText) => {
    renderPage();

    performAction(actionName);

    expect(getPager()).toHaveAccessibilityValue({ text: expectedText });
});
