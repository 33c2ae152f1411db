import { identifyRecord } from '../identifyRecord';
import { isRegularPrinting, mapDefinition, mapPrinting } from '../mapRecord';
import { createRecord } from 'test/cardServer/sampleCards/createRecord';

const BEAR = { name: 'Bear', cost: '1G', type: 'Creature — Bear', stats: '2/2' };
const BAT = { name: 'Bat', colors: 'B', type: 'Creature — Bat', stats: '1+*/*', text: 'Flying' };

function mapCard(card) {
    const record = createRecord(card);
    const [identity] = identifyRecord(record);
    return { ...mapDefinition(record, identity), printing: mapPrinting(record, identity) };
}

it('reads the mana value from cmc', () => {
    expect(mapCard({ ...BEAR, fields: { cmc: 0.5 } }).manaValue).toBe(0.5);
});

it('keeps variable power and toughness as text', () => {
    expect(mapCard(BAT).faces[0]).toMatchObject({ power: '1+*', toughness: '*' });
});

it('assigns each keyword to the face that has it', () => {
    const { faces } = mapCard({ layout: 'transform', faces: [BEAR, BAT] });

    expect(faces.map(({ keywords }) => keywords)).toEqual([[], ['Flying']]);
});

it('derives colors from the mana cost when a face has none', () => {
    expect(mapCard({ ...BEAR, cost: '1GW', fields: { colors: undefined } }).faces[0].colors).toEqual(['W', 'G']);
});

it.each([
    ['transform', 2],
    ['split', 1]
])('gives a %s card %i printed sides', (layout, expectedCount) => {
    expect(mapCard({ layout, faces: [BEAR, BAT] }).printing.images).toHaveLength(expectedCount);
});

it.each(['missing', 'placeholder'])('has no image when image_status is %s', (status) => {
    expect(mapCard({ ...BEAR, fields: { image_status: status } }).printing.images).toEqual([]);
});

it('uses png for every size when it is the only image', () => {
    const { printing } = mapCard({ ...BEAR, fields: { image_uris: { png: 'a.png' } } });

    expect(printing.images).toEqual([{ small: 'a.png', normal: 'a.png', art: null }]);
});

it('prefers the jpeg key to normal', () => {
    const { printing } = mapCard({ ...BEAR, fields: { image_uris: { normal: 'a.webp', jpeg: 'a.jpg' } } });

    expect(printing.images[0].normal).toBe('a.jpg');
});

it('identifies an artwork by the printing when illustration_id is absent', () => {
    expect(mapCard({ ...BEAR, fields: { id: 'id-1', illustration_id: undefined } }).printing.id).toBe('Bear:id-1');
});

it.each([
    [{ set_type: 'funny' }, false],
    [{ digital: true }, false],
    [{ promo_types: ['playtest'] }, false],
    [{ layout: 'planar' }, true],
    [{ set_type: 'funny', legalities: { vintage: 'legal' } }, true]
])('reports isRegularPrinting of %j as %s', (fields, expected) => {
    const record = createRecord({ ...BEAR, fields: { legalities: { vintage: 'not_legal' }, ...fields } });

    expect(isRegularPrinting(record)).toBe(expected);
});
