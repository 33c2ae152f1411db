import { layoutArtWindow } from './artBlocks';
import { layoutRules, layoutTitle, PADDING, RULE_WIDTH } from './faceBlocks';
import { addFrame, createPiece, getFrameSize } from './frame';
import { createBox, createPicture, createRule, createSpacer, createText, stackBlocks, sumHeights } from './shapes';
import { drawGrayRamp, drawSampleScene } from '../Painting/sampleImages';
import { UNITS_PER_MM } from 'Domain/Printing/printFormat';
import { i18n } from 'Utils/i18n';

const RAMP_HEIGHT = 40;
const RULER_HEIGHT = 48;
const RULER_LABEL_STYLE = { font: 'bold', size: 18 };

function getTickHeight(positionMm) {
    if (positionMm % 10 === 0) return 24;
    return positionMm % 5 === 0 ? 17 : 10;
}

function layoutRuler(fontSet, lengthMm, width) {
    const left = Math.round((width - lengthMm * UNITS_PER_MM) / 2);
    const shapes = [];
    for (let positionMm = 0; positionMm <= lengthMm; positionMm++) {
        const x = left + positionMm * UNITS_PER_MM;
        shapes.push(createBox({ x: x - 1, width: 2, height: getTickHeight(positionMm) }));
        if (positionMm % 10 === 0) {
            const label = String(positionMm);
            const labelLeft = x - fontSet.measureText(label, RULER_LABEL_STYLE) / 2;
            shapes.push(createText(label, labelLeft, RULER_HEIGHT - 6, RULER_LABEL_STYLE));
        }
    }
    return { height: RULER_HEIGHT, shapes };
}

/** One card with a picture, a gray ramp, three type sizes and a ruler. */
export function layoutTestPrint({ scope, format, fontSet }) {
    const { width, height } = getFrameSize(format);
    const rulerLengthMm = 10 * Math.floor((width - 2 * PADDING) / UNITS_PER_MM / 10);
    const instruction = format.cut
        ? i18n.t('prints.test.cutInstruction', { lengthMm: format.cut.lengthMm })
        : i18n.t('prints.test.rulerInstruction', { lengthMm: rulerLengthMm });

    const title = layoutTitle(fontSet, { name: i18n.t('prints.test.title'), manaCost: '{W}{U}{B}{R}{G}' }, width);
    const ramp = createPicture({ image: drawGrayRamp(scope), width, height: RAMP_HEIGHT, hasExactTones: true });
    const scales = [
        { height: RAMP_HEIGHT, shapes: [ramp] },
        createRule(width, RULE_WIDTH),
        ...layoutRules(fontSet, i18n.t('prints.test.normalType'), width, 24),
        ...layoutRules(fontSet, i18n.t('prints.test.smallType'), width, 20),
        ...layoutRules(fontSet, i18n.t('prints.test.creditType'), width, 16),
        createSpacer(8),
        createRule(width, RULE_WIDTH),
        layoutRuler(fontSet, rulerLengthMm, width),
        ...layoutRules(fontSet, instruction, width, 20),
        createSpacer(PADDING)
    ];
    const scene = layoutArtWindow(drawSampleScene(scope), width, height - sumHeights([title, ...scales]));
    return [createPiece(format, addFrame(stackBlocks([title, scene, ...scales]), width))];
}
