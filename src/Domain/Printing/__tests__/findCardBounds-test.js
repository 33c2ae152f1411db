import { findCardBounds } from '../findCardBounds';
import { createGrayBitmap } from 'test/printFixtures';

const SIZE = 400;
const BORDER = 20;

const isInsideBorder = (x, y) => Math.min(x, y) >= BORDER && Math.max(x, y) < SIZE - BORDER;
const findBounds = (getGray) => findCardBounds(createGrayBitmap(SIZE, SIZE, getGray));

it.each([0, 255])('trims a border of gray level %d', (borderGray) => {
    const bounds = findBounds((x, y) => (isInsideBorder(x, y) ? 128 : borderGray));

    expect(bounds.x * SIZE).toBeGreaterThan(BORDER - 4);
    expect(bounds.x * SIZE).toBeLessThan(BORDER);
});

it('keeps a credit line that lies in the bottom border', () => {
    const creditY = SIZE - 10;

    const bounds = findBounds((x, y) => (isInsideBorder(x, y) || (y === creditY && x === 60) ? 200 : 0));

    expect((bounds.y + bounds.height) * SIZE).toBeGreaterThan(creditY + 1);
});

it('does not trim a borderless card', () => {
    expect(findBounds((x, y) => (x + y) % 256)).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});
