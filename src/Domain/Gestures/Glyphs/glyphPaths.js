const POINTS_PER_TURN = 32;

/** Parses `'x,y x,y …'`, the point list of an SVG polyline. */
export function parsePath(pointList) {
    return pointList.split(' ').map((pair) => {
        const [x, y] = pair.split(',').map(Number);
        return { x, y };
    });
}

/** Returns a clockwise arc from the top of the 100 × 100 box, whose radius goes from 50 to `endRadius`. */
export function createArc(turnCount, endRadius = 50) {
    const segmentCount = Math.round(turnCount * POINTS_PER_TURN);
    return Array.from({ length: segmentCount + 1 }, (_, index) => {
        const fraction = index / segmentCount;
        const angle = 2 * Math.PI * turnCount * fraction;
        const radius = 50 + (endRadius - 50) * fraction;
        return { x: 50 + radius * Math.sin(angle), y: 50 - radius * Math.cos(angle) };
    });
}

/** The stroke that the app teaches for each glyph, in a 100 × 100 box. */
export const GLYPH_PATHS = {
    monarch: parsePath('2,94 16,6 50,66 84,6 98,94'),
    poison: createArc(1),
    energy: parsePath('68,0 22,52 78,48 32,100'),
    experience: parsePath('19,97 50,3 81,97 0,39 100,39 19,97'),
    rads: createArc(2.5, 4),
    blessing: parsePath('50,5 100,92 0,92 50,5')
};

export const GLYPHS = Object.keys(GLYPH_PATHS);
