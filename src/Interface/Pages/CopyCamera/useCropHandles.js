import { useTranslation } from 'react-i18next';

import { getAdjustableProps } from 'Interface/accessibility';
import { useManagers } from 'App/AppContext';
import { moveCrop, resizeCrop } from 'Domain/Camera/cropGeometry';
import { sizes } from 'res/themes';

/** The fraction of the photo by which one accessibility action moves the crop or an edge. */
const STEP = 0.02;

const MOVE_OFFSETS = {
    moveLeft: { x: -STEP, y: 0 },
    moveRight: { x: STEP, y: 0 },
    moveUp: { x: 0, y: -STEP },
    moveDown: { x: 0, y: STEP }
};
const EDGES = ['left', 'top', 'right', 'bottom'];
const CORNERS = [
    ['top', 'left'],
    ['top', 'right'],
    ['bottom', 'left'],
    ['bottom', 'right']
];

const getEdgePositions = ({ x, y, width, height }) => ({ left: x, top: y, right: x + width, bottom: y + height });

function createResizeHandle(edges, cropRect) {
    const positions = getEdgePositions(cropRect);
    const findPosition = (axisEdges) => positions[edges.find((edge) => axisEdges.includes(edge))];
    const centerX = findPosition(['left', 'right']) ?? cropRect.x + cropRect.width / 2;
    const centerY = findPosition(['top', 'bottom']) ?? cropRect.y + cropRect.height / 2;
    const side = sizes.touchTarget;

    return {
        name: edges.join('-'),
        rect: { x: centerX - side / 2, y: centerY - side / 2, width: side, height: side },
        adjustCrop: (crop, offset) => resizeCrop(crop, edges, offset)
    };
}

/**
 * Returns the handles of the crop area, its edges and its corners, from back to front.
 *
 * @returns {{ name: string, rect: object, adjustCrop: (crop, offset) => object, accessibilityProps?: object }[]}
 */
export function useCropHandles(crop, cropRect) {
    const { t } = useTranslation();
    const { setCrop } = useManagers().copyCamera;

    const areaHandle = {
        name: 'area',
        rect: cropRect,
        adjustCrop: moveCrop,
        accessibilityProps: {
            accessible: true,
            'aria-label': t('camera.crop.area'),
            accessibilityActions: Object.keys(MOVE_OFFSETS).map((name) => ({
                name,
                label: t(`camera.crop.actions.${name}`)
            })),
            onAccessibilityAction: ({ nativeEvent }) => setCrop(moveCrop(crop, MOVE_OFFSETS[nativeEvent.actionName]))
        }
    };
    const edgeHandles = EDGES.map((edge) => ({
        ...createResizeHandle([edge], cropRect),
        accessibilityProps: getAdjustableProps(
            t(`camera.crop.edges.${edge}`),
            t('camera.crop.edgePosition', { percent: Math.round(100 * getEdgePositions(crop)[edge]) }),
            (direction) => setCrop(resizeCrop(crop, [edge], { x: direction * STEP, y: direction * STEP }))
        )
    }));

    return [areaHandle, ...edgeHandles, ...CORNERS.map((edges) => createResizeHandle(edges, cropRect))];
}
