import { isAmbiguousUpsideDown } from '../describeGame';

it.each([6, 9, 66, 68, 89])('marks %d as ambiguous upside down', (value) => {
    expect(isAmbiguousUpsideDown(value)).toBe(true);
});

it.each([0, 8, 36, 60, 69, -6])('does not mark %d as ambiguous upside down', (value) => {
    expect(isAmbiguousUpsideDown(value)).toBe(false);
});
