import { seatArtScrim } from '../cards';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const linearizeChannel = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);

it('gives a white life total a WCAG contrast of 4.5 over white seat art', () => {
    const [red, green, blue, alpha] = seatArtScrim.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);

    const luminance = [red, green, blue]
        .map((value) => linearizeChannel(value * alpha + (1 - alpha)))
        .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);

    expect((1 + 0.05) / (luminance + 0.05)).toBeGreaterThanOrEqual(4.5);
});
