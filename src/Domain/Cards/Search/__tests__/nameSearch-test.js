import { createItemSearch } from '../nameSearch';

it('finds a two-digit collector number at the end of a text', () => {
    const searchItems = createItemSearch(['Ash Hound 112', 'Cinder Imp 12', 'Ember Elk 30'], (text) => text);

    expect(searchItems('#12')).toEqual(['Cinder Imp 12', 'Ash Hound 112']);
});
