import { createArc, GLYPH_PATHS, parsePath } from './glyphPaths';
import { sampleStroke } from './sampleStroke';

const ASPECT_RATIOS = [0.7, 1, 1.45];
const SPIRAL_TURN_COUNTS = [1.75, 2, 2.25, 2.5, 2.75, 3, 3.25, 3.5, 3.75, 4, 4.25, 4.5, 4.75, 5, 5.5, 6];
const SPIRAL_END_RADII = [3, 16];

/** Other ways that people draw each glyph. Rotation, reflection and direction need no entry. */
const VARIANT_PATHS = {
    monarch: {
        uprightLegs: '5,100 5,0 50,55 95,0 95,100',
        shallowValley: '5,100 10,0 50,35 90,0 95,100',
        zigzag: '0,100 25,0 50,95 75,0 100,100',
        roundedPeaks: '0,100 6,30 14,6 26,0 38,12 50,70 62,12 74,0 86,6 94,30 100,100',
        retracedLeg: '8,5 5,100 10,0 50,60 90,0 95,100',
        retracedLegWithRoundedPeaks: '2,5 2,100 8,30 16,8 28,2 42,14 50,85 60,16 74,2 88,10 96,34 100,100',
        openCrown: '10,85 0,10 28,48 50,0 72,48 100,10 90,85',
        closedCrown: '10,80 0,5 28,48 50,0 72,48 100,5 90,80 10,80',
        closedCrownFromPeak: '0,5 28,48 50,0 72,48 100,5 90,80 10,80 0,5'
    },
    energy: {
        letterZ: '0,0 100,0 0,100 100,100',
        narrow: '62,0 36,50 64,46 38,100',
        steep: '55,0 35,62 65,38 45,100',
        longTail: '62,0 34,36 68,32 30,100',
        outline: '65,0 20,58 48,56 35,100 80,42 52,44 65,0'
    },
    experience: {
        openEnd: '19,97 50,3 81,97 0,39 100,39 45,78',
        longEnds: '12,115 50,3 78,88 5,39 95,36 5,108',
        outlineFromTip: '50,0 62,36 100,37 70,60 81,97 50,75 19,97 30,60 0,37 38,36 50,0',
        outlineFromValley: '38,36 50,0 62,36 100,37 70,60 81,97 50,75 19,97 30,60 0,37 38,36'
    },
    blessing: {
        fromBaseCorner: '0,92 50,5 100,92 0,92',
        fromSide: '50,92 0,92 50,5 100,92 50,92',
        flatFromPeak: '50,40 100,92 0,92 50,40',
        flatFromBaseCorner: '0,92 42,40 100,92 0,92',
        overshoot: '56,-5 0,92 100,92 42,-8'
    }
};

/** Shapes that are not glyphs. A stroke that is nearest to one of them is rejected. */
const REJECTED_PATHS = {
    square: '0,0 100,0 100,100 0,100 0,0',
    roundedSquare: '10,0 88,0 100,12 100,88 88,100 12,100 0,88 0,4',
    kite: '50,100 10,32 50,0 90,32 50,100',
    diamond: '50,0 90,45 50,100 10,45 50,0',
    house: '0,100 0,40 50,-10 100,40 100,100 0,100',
    letterV: '0,0 50,100 100,0',
    checkMark: '0,55 25,100 100,0',
    bracket: '60,0 0,0 0,100 60,100',
    letterC: '85,12 60,0 30,4 8,24 0,50 8,76 30,96 60,100 85,88',
    cross: '0,0 100,100 0,100 100,0',
    highCross: '25,0 100,100 0,100 75,0',
    hookedCheckMark: '0,72 8,55 28,100 100,0',
    scribble: '0,0 100,3 0,6 100,9 0,12',
    longScribble: '0,0 100,5 0,10 100,15 0,20 100,25',
    loop: '0,100 40,85 68,50 72,15 55,0 36,15 36,55 60,92 100,95',
    questionMark: '20,28 28,6 52,0 74,12 74,36 48,56 46,100',
    curlyBrace: '60,0 36,5 32,18 44,34 40,45 18,50 40,55 44,66 32,82 36,95 60,100',
    stairs: '0,100 0,67 33,67 33,33 67,33 67,0 100,0',
    twoSteps: '0,100 0,50 50,50 50,0 100,0',
    arrow: '0,50 100,50 72,32 100,50 72,68'
};

function stretchPath(points) {
    return ASPECT_RATIOS.map((ratio) => points.map(({ x, y }) => ({ x: x * ratio, y })));
}

function parseStretchedPaths(pointListsByName = {}) {
    return Object.values(pointListsByName).map(parsePath).flatMap(stretchPath);
}

/** Returns every template as `{ glyph, samples }`. `glyph` is null for a rejected shape. */
function buildTemplates() {
    const createTemplates = (glyph, paths) => paths.map((points) => ({ glyph, samples: sampleStroke(points) }));
    const circles = [createArc(0.92), createArc(1.12), createArc(1.25, 44)].flatMap(stretchPath);
    const spirals = SPIRAL_TURN_COUNTS.flatMap((turnCount) =>
        SPIRAL_END_RADII.map((endRadius) => createArc(turnCount, endRadius))
    );

    return [
        ...Object.entries(GLYPH_PATHS).flatMap(([glyph, points]) =>
            createTemplates(glyph, [...stretchPath(points), ...parseStretchedPaths(VARIANT_PATHS[glyph])])
        ),
        ...createTemplates('poison', circles),
        ...createTemplates('rads', spirals),
        ...createTemplates(null, parseStretchedPaths(REJECTED_PATHS))
    ];
}

let templates = null;

/** The first call builds the templates, which takes longer than recognizing a stroke. */
export function getGlyphTemplates() {
    templates ??= buildTemplates();
    return templates;
}
