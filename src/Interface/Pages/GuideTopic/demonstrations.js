import { createArc, parsePath } from 'Domain/Gestures/Glyphs/glyphPaths';

/** The coordinate system of the miniature board. */
export const DEMO_BOARD = { width: 320, height: 170, dialRadius: 30 };

const DIAL_TRACK_RADIUS = 23;

const createTouch = (x, y) => parsePath(`${x},${y} ${x},${y}`);
const createSwipe = (y) => parsePath(`40,${y} 280,${y}`);

/** `direction` is 1 for clockwise and −1 for counter-clockwise. */
function createDialTurn(direction) {
    const scale = DIAL_TRACK_RADIUS / 50;
    return createArc(0.6).map(({ x, y }) => ({
        x: DEMO_BOARD.width / 2 + direction * (x - 50) * scale,
        y: DEMO_BOARD.height / 2 + (y - 50) * scale
    }));
}

/** For each topic and step, the path of each finger on the miniature board. */
export const DEMONSTRATIONS = {
    life: { tap: { paths: [createTouch(290, 104)] }, hold: { paths: [createTouch(290, 152)] } },
    damage: {
        drag: { paths: [parsePath('40,156 206,156')] },
        slide: { paths: [parsePath('192,143 286,143')], hasStrip: true }
    },
    undo: { undo: { paths: [createDialTurn(-1)] }, redo: { paths: [createDialTurn(1)] } },
    fingers: {
        two: { paths: [118, 148].map(createSwipe) },
        three: { paths: [92, 121, 150].map(createSwipe) },
        four: { paths: [createTouch(196, 146), createTouch(222, 112), createTouch(260, 106), createTouch(294, 128)] }
    },
    printing: { speak: { paths: [createTouch(DEMO_BOARD.width / 2, DEMO_BOARD.height / 2)] } }
};
