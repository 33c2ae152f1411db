import fc from 'fast-check';
import sharp from 'sharp';

import { fitRect, getCropRect, getGuideCrop, getGuideRect, moveCrop, resizeCrop } from '../cropGeometry';
import { CARD_ASPECT_RATIO } from 'Constants/cards';

const VIEWPORTS = [
    { width: 336, height: 420 },
    { width: 366, height: 570 },
    { width: 320, height: 720 },
    { width: 600, height: 600 },
    { width: 1156, height: 580 }
];
const CROP = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

const matchRect = (rect) =>
    Object.fromEntries(Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 6)]));

describe('getGuideRect', () => {
    it.each(VIEWPORTS)('has the shape of a card in a $width × $height viewport', (viewport) => {
        const { width, height } = getGuideRect(viewport);

        expect(width / height).toBeCloseTo(CARD_ASPECT_RATIO);
    });

    it.each(VIEWPORTS)('leaves a margin in a $width × $height viewport', (viewport) => {
        const { x, y } = getGuideRect(viewport);

        expect(Math.min(x / viewport.width, y / viewport.height)).toBeCloseTo(0.1);
    });
});

describe('getGuideCrop', () => {
    const SENSOR_SIZE = { width: 240, height: 180 };
    const OUTPUT_HEIGHTS = { '4:3': 180, '3:2': 160, '16:9': 136, '20:9': 108 };
    const MAX_ERROR_PX = 1;

    async function readImage(pipeline) {
        const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
        return { data, width: info.width, height: info.height };
    }

    const openImage = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });

    /** Resolves with an upright camera output. The red and green of each pixel are its x and y on the sensor. */
    function createOutput(aspectRatio, sensorDegrees) {
        const size = { width: SENSOR_SIZE.width, height: OUTPUT_HEIGHTS[aspectRatio] };
        const top = (SENSOR_SIZE.height - size.height) / 2;
        const data = Buffer.alloc(size.width * size.height * 3);
        for (let y = 0; y < size.height; y++) {
            for (let x = 0; x < size.width; x++) data.set([x, top + y], (y * size.width + x) * 3);
        }
        return readImage(openImage({ data, ...size }).rotate(sensorDegrees));
    }

    /** Returns the sensor coordinates at the top left and bottom right corners of `rect` in `image`. */
    function readCorners(image, { x, y, width, height }) {
        const readPoint = (pointX, pointY) => {
            const offset = (Math.floor(pointY) * image.width + Math.floor(pointX)) * 3;
            return [image.data[offset], image.data[offset + 1]];
        };
        return [...readPoint(x, y), ...readPoint(x + width, y + height)];
    }

    describe.each([0, 90, 180, 270])('with a sensor orientation of %i°', (sensorDegrees) => {
        it.each([
            ['4:3', '4:3'],
            ['4:3', '3:2'],
            ['4:3', '16:9'],
            ['4:3', '20:9'],
            ['3:2', '4:3'],
            ['16:9', '16:9']
        ])('selects from a %s photo what the guide framed in a %s preview', async (photoRatio, streamRatio) => {
            const photo = await createOutput(photoRatio, sensorDegrees);
            const stream = await createOutput(streamRatio, sensorDegrees);
            const streamSize = { width: SENSOR_SIZE.width, height: OUTPUT_HEIGHTS[streamRatio] };

            for (const viewport of VIEWPORTS) {
                const preview = await readImage(openImage(stream).resize({ ...viewport, fit: 'cover' }));
                const expectedCorners = readCorners(preview, getGuideRect(viewport));

                const crop = getGuideCrop({ viewport, photoSize: photo, streamSize });

                const corners = readCorners(photo, getCropRect(crop, { x: 0, y: 0, ...photo }));
                const errors = corners.map((coordinate, index) => Math.abs(coordinate - expectedCorners[index]));
                expect(Math.max(...errors)).toBeLessThanOrEqual(MAX_ERROR_PX);
            }
        });
    });

    it('stays inside a photo that is narrower than the guide', () => {
        const crop = getGuideCrop({
            viewport: { width: 300, height: 400 },
            photoSize: { width: 900, height: 2000 },
            streamSize: { width: 640, height: 480 }
        });

        expect(crop).toMatchObject({ x: 0, width: 1 });
    });
});

describe('fitRect', () => {
    it('centers the rectangle within the margin', () => {
        expect(fitRect(2, { width: 240, height: 400 }, 20)).toEqual({ x: 20, y: 150, width: 200, height: 100 });
    });
});

describe('moveCrop', () => {
    it('moves the crop by the offset', () => {
        expect(moveCrop(CROP, { x: 0.1, y: -0.2 })).toEqual(matchRect({ ...CROP, x: 0.35, y: 0.05 }));
    });

    it('keeps its size at the edges of the photo', () => {
        expect(moveCrop(CROP, { x: 2, y: -2 })).toEqual({ ...CROP, x: 0.5, y: 0 });
    });
});

describe('resizeCrop', () => {
    it.each([
        [['left'], { x: 0.35, width: 0.4 }],
        [['right'], { width: 0.6 }],
        [['top'], { y: 0.45, height: 0.3 }],
        [['bottom'], { height: 0.7 }],
        [['bottom', 'left'], { x: 0.35, width: 0.4, height: 0.7 }]
    ])('moves only the edges %j', (edges, expectedChanges) => {
        expect(resizeCrop(CROP, edges, { x: 0.1, y: 0.2 })).toEqual(matchRect({ ...CROP, ...expectedChanges }));
    });

    it('keeps a minimum size inside the photo after any drags', () => {
        const distance = fc.double({ min: -2, max: 2, noNaN: true });
        const drag = fc.record({
            edges: fc.tuple(fc.constantFrom('top', 'bottom'), fc.constantFrom('left', 'right')),
            offset: fc.record({ x: distance, y: distance })
        });

        fc.assert(
            fc.property(fc.array(drag), (drags) => {
                const crop = drags.reduce((current, { edges, offset }) => resizeCrop(current, edges, offset), CROP);

                expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
                expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThan(1 + 1e-9);
                expect(Math.min(crop.width, crop.height)).toBeGreaterThan(0.149);
            })
        );
    });
});
