import { layoutStory, MAX_STORY_CARD_COUNT, STORY_SIZE } from '../layoutStory';

const LAYOUTS = Array.from({ length: MAX_STORY_CARD_COUNT }, (_, index) => layoutStory(index + 1));

const getBottom = ({ y, height, creditSize }) => y + height + 2.7 * creditSize;
const isBefore = (first, second) => first.x + first.width < second.x || getBottom(first) < second.y;

it('returns one slot per card', () => {
    LAYOUTS.forEach((slots, index) => expect(slots).toHaveLength(index + 1));
});

it('keeps every card and its two credit lines inside the image', () => {
    const isOutside = (slot) =>
        slot.x < 0 || slot.y < 0 || slot.x + slot.width > STORY_SIZE.width || getBottom(slot) > STORY_SIZE.height;

    expect(LAYOUTS.flat().filter(isOutside)).toEqual([]);
});

it('overlaps no card or credit', () => {
    const overlapsEarlierSlot = (slot, index, slots) =>
        slots.slice(0, index).some((earlierSlot) => !isBefore(earlierSlot, slot));

    expect(LAYOUTS.flatMap((slots) => slots.filter(overlapsEarlierSlot))).toEqual([]);
});
