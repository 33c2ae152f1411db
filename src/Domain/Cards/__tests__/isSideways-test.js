import { isSideways } from '../isSideways';

const createFace = (typeLine, text = '') => ({ typeLine, text });
const BATTLE = { layout: 'transform', faces: [createFace('Battle — Siege'), createFace('Creature — Angel')] };

it.each([
    ['a plane', { layout: 'planar', faces: [createFace('Plane — Dominaria')] }, 0, true],
    ['the front of a battle', BATTLE, 0, true],
    ['the back of a battle', BATTLE, 1, false],
    ['a split card', { layout: 'split', faces: [createFace('Instant'), createFace('Instant')] }, 0, true],
    [
        'an aftermath card',
        { layout: 'split', faces: [createFace('Instant'), createFace('Sorcery', 'Aftermath')] },
        0,
        false
    ]
])('detects the orientation of %s', (_, card, sideIndex, expected) => {
    expect(isSideways(card, sideIndex)).toBe(expected);
});
