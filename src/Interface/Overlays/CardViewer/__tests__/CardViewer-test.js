import { fireEvent, screen } from '@testing-library/react-native';

import { CardViewer } from '../index';
import { createTestApp } from 'test/createTestApp';
import { renderInApp } from 'test/renderInApp';

const FACES = ['Dusk', 'Dawn'].map((name) => ({ name, typeLine: 'Creature', text: '' }));

async function renderViewer(layout, sideCount) {
    const card = { kind: 'card', name: 'Dusk // Dawn', layout, faces: FACES };
    const artwork = { artist: 'Sample Studio A', images: Array(sideCount).fill({ normal: null }) };
    renderInApp(<CardViewer card={card} artwork={artwork} />, await createTestApp());
}

it('turns a double-faced card over', async () => {
    await renderViewer('transform', 2);

    fireEvent.press(screen.getByRole('button', { name: 'Show other side' }));

    expect(screen.getByRole('heading')).toHaveTextContent('Dawn');
});

it('offers no other side for two faces on one side', async () => {
    await renderViewer('split', 1);

    expect(screen.queryByRole('button', { name: 'Show other side' })).toBeNull();
});
