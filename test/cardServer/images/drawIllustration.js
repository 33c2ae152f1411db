import iconNodes from 'lucide-static/icon-nodes.json';

import { createSeededRandom } from 'test/fakes/createSeededRandom';

const ICON_GRID_SIZE = 24;
const RAY_COUNT = 14;
const SPARK_COUNT = 26;

function traceEllipse(cx, cy, rx, ry) {
    return `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
}

function traceRectangle({ x = 0, y = 0, width, height, rx = 0 }) {
    const traceCorner = (dx, dy) => `a${rx} ${rx} 0 0 1 ${dx * rx} ${dy * rx}`;
    const [innerWidth, innerHeight] = [width - 2 * rx, height - 2 * rx];
    return (
        `M${x} ${y}m${rx} 0h${innerWidth}${traceCorner(1, 1)}v${innerHeight}${traceCorner(-1, 1)}` +
        `h${-innerWidth}${traceCorner(-1, -1)}v${-innerHeight}${traceCorner(1, -1)}z`
    );
}

/** Converts each SVG element that Lucide uses into path data. */
const TRACERS = {
    path: ({ d }) => d,
    circle: ({ cx, cy, r }) => traceEllipse(cx, cy, r, r),
    ellipse: ({ cx, cy, rx, ry }) => traceEllipse(cx, cy, rx, ry),
    line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
    polyline: ({ points }) => `M${points}`,
    polygon: ({ points }) => `M${points}z`,
    rect: traceRectangle
};

function drawSky(painter, box, focus, { palette, random }) {
    const radius = 0.8 * Math.max(box.width, box.height);
    painter.drawBox(box, { gradient: { ...focus, radius, colors: [palette.light, palette.middle, palette.dark] } });

    const firstAngle = 360 * random();
    for (let index = 0; index < RAY_COUNT; index++) {
        const halfWidth = radius * (0.04 + 0.08 * random());
        painter.drawGroup({ ...focus, degrees: firstAngle + (360 * index) / RAY_COUNT }, () =>
            painter.drawPath(`M0 0L${radius} ${-halfWidth}V${halfWidth}z`, { color: palette.light, opacity: 0.09 })
        );
    }
    for (let index = 0; index < SPARK_COUNT; index++) {
        const position = { x: box.x + box.width * random(), y: box.y + box.height * random() };
        painter.drawGroup({ ...position, scale: 2 + 8 * random() ** 3 }, () =>
            painter.drawPath('M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1z', { color: '#FFFFFF', opacity: 0.75 })
        );
    }
}

function drawRidges(painter, box, horizonY, { palette, random }) {
    for (const [index, opacity] of [0.28, 0.45, 0.8].entries()) {
        const pointCount = 11 - 2 * index;
        const points = Array.from({ length: pointCount }, (_, pointIndex) => {
            const fraction = pointIndex / (pointCount - 1);
            const rise = (20 + 150 * Math.abs(fraction - 0.5)) * (0.25 + 0.35 * (pointIndex % 2) + 0.4 * random());
            return `${box.x + box.width * fraction} ${horizonY + 26 * index - rise}`;
        });
        const outline = `M${points.join('L')}V${box.y + box.height}H${box.x}z`;
        painter.drawPath(outline, { color: palette.dark, opacity });
    }
}

function drawIcon(painter, { x, y, size }, { icon, palette }) {
    const haloRadius = 0.72 * size;
    painter.drawCircle(x, y, haloRadius, {
        gradient: { x, y, radius: haloRadius, colors: ['#FFFFFF8C', '#FFFFFF1F'] }
    });
    painter.drawCircle(x, y, haloRadius + 7, { color: '#FFFFFF', opacity: 0.35, strokeWidth: 2 });

    const paths = iconNodes[icon].map(([tag, attributes]) => TRACERS[tag](attributes));
    painter.drawGroup({ x: x - size / 2, y: y - size / 2, scale: size / ICON_GRID_SIZE }, () => {
        paths.forEach((path) => painter.drawPath(path, { color: palette.dark, strokeWidth: 1.35 }));
    });
}

/**
 * Fills `box` with a landscape and a Lucide icon.
 *
 * @param {{ x: number, y: number, size: number }} focus The center and size of the icon.
 * @param {{ icon: string, palette: object, seed: number }} illustration
 */
export function drawIllustration(painter, box, focus, illustration) {
    const scene = { ...illustration, random: createSeededRandom(illustration.seed) };
    painter.drawGroup({ clip: box }, () => {
        drawSky(painter, box, focus, scene);
        drawRidges(painter, box, focus.y + 0.72 * focus.size, scene);
        drawIcon(painter, focus, scene);
    });
}
