import { CAPTION_HEIGHT_DP, computeChipLayout, isNarrowSeat, SEAT_PADDING_DP } from './chipLayout';
import { intersectsCircle } from '../geometry';
import { listActiveStats } from 'Domain/Game/stats';
import { clampValue } from 'Utils/clampValue';

/** The size of a tabular digit in the numeral font, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.53;
const DIGIT_HEIGHT_EM = 0.7;

const LIFE_HEIGHT_RATIO = 0.52;
const TWO_DIGIT_LIFE_WIDTH_RATIO = 0.6;
const SHRINK_FACTOR = 0.97;
const MIN_FONT_SIZE = 12;
const SIGN_SIZE_DP = 14;
const DELTA_CHARACTER_COUNT = 3;
const MIN_DELTA_FONT_SIZE = 24;
const MAX_CAPTION_HEIGHT_DP = 30;

/** The width of the longest common caption, "21 commander damage", relative to its height. */
const CAPTION_ASPECT_RATIO = 7.4;

function createTextBox(center, fontSize, characterCount) {
    const width = fontSize * DIGIT_WIDTH_EM * characterCount;
    return { x: center.x, y: center.y, width, height: fontSize * DIGIT_HEIGHT_EM, fontSize, characterCount };
}

/** Returns the circles that the total must clear. A dial above the total also needs room for the plus sign. */
function listObstacles({ width, scale }, dial, seatNumber) {
    const dialMargin = dial.x < width ? 2 * SIGN_SIZE_DP * scale : 0;
    return [
        { ...dial, y: dial.y + dialMargin },
        { ...seatNumber, radius: seatNumber.width / 2 }
    ];
}

/** The total is centered unless the chips, which end at `left`, displace it. It shrinks to clear `obstacles`. */
function computeLifeBox({ width, height, scale }, life, left, obstacles) {
    const characterCount = Math.max(2, String(life).length);
    const right = width - SEAT_PADDING_DP * scale;
    const maxDigitHeight = Math.min(height * LIFE_HEIGHT_RATIO, height - 2.6 * CAPTION_HEIGHT_DP * scale);

    function fitBox(fontSize) {
        const box = createTextBox({ x: width / 2, y: height / 2 }, fontSize, characterCount);
        const shiftedBox = { ...box, x: Math.max(box.x, left + box.width / 2) };
        const isObstructed = obstacles.some((obstacle) => intersectsCircle(shiftedBox, obstacle));
        return isObstructed && fontSize > MIN_FONT_SIZE ? fitBox(fontSize * SHRINK_FACTOR) : shiftedBox;
    }

    return fitBox(
        Math.min(
            maxDigitHeight / DIGIT_HEIGHT_EM,
            (width * TWO_DIGIT_LIFE_WIDTH_RATIO) / (2 * DIGIT_WIDTH_EM),
            (right - left) / (characterCount * DIGIT_WIDTH_EM)
        )
    );
}

/** The running delta is beside the total where it fits, and otherwise above it and clear of `dial`. */
function computeDeltaBox({ width, scale }, lifeBox, dial) {
    const left = lifeBox.x + lifeBox.width / 2 + 2;
    const fittedFontSize = (width - left - 6) / (DELTA_CHARACTER_COUNT * DIGIT_WIDTH_EM);
    const minFontSize = MIN_DELTA_FONT_SIZE * scale;
    if (fittedFontSize < minFontSize) {
        const fontSize = Math.max(minFontSize, lifeBox.fontSize * 0.17);
        const y = lifeBox.y - lifeBox.height / 2 - fontSize * 0.65;
        const box = { ...createTextBox({ x: lifeBox.x, y }, fontSize, DELTA_CHARACTER_COUNT), isAboveLife: true };
        if (!intersectsCircle(box, dial)) return box;
        const side = dial.x > width ? -1 : 1;
        return { ...box, x: dial.x + side * (dial.radius + box.width / 2) };
    }
    const fontSize = clampValue(lifeBox.fontSize * 0.3, minFontSize, fittedFontSize);
    const box = createTextBox(lifeBox, fontSize, DELTA_CHARACTER_COUNT);
    return { ...box, x: left + box.width / 2, isAboveLife: false };
}

function computeSignBoxes({ height, scale }, lifeBox, dial) {
    const size = SIGN_SIZE_DP * scale;
    const margin = clampValue((height - lifeBox.height) / 4, size, 1.5 * size);
    const plusSign = { x: lifeBox.x, y: margin, width: size, height: size };
    return {
        plusSign: intersectsCircle(plusSign, dial) ? { ...plusSign, y: dial.y + dial.radius + size } : plusSign,
        minusSign: { ...plusSign, y: height - margin }
    };
}

/** The caption runs under the chips of a narrow seat. Otherwise it is under the total, as far as the chips allow. */
function computeCaptionSpan(seatLayout, lifeBox, chipsRight, margin) {
    const right = seatLayout.width - margin;
    if (isNarrowSeat(seatLayout)) return { x: seatLayout.width / 2, width: right - margin };
    const centeredWidth = 2 * Math.min(lifeBox.x - chipsRight, right - lifeBox.x);
    const minWidth = CAPTION_HEIGHT_DP * seatLayout.scale * CAPTION_ASPECT_RATIO;
    const width = Math.min(Math.max(centeredWidth, minWidth), right - chipsRight);
    return { x: clampValue(lifeBox.x, chipsRight + width / 2, right - width / 2), width };
}

/** The caption grows into the space below the total while its text fits. */
function computeCaptionBox(seatLayout, lifeBox, chipsRight) {
    const { scale } = seatLayout;
    const margin = (SEAT_PADDING_DP * scale) / 2;
    const { x, width } = computeCaptionSpan(seatLayout, lifeBox, chipsRight, margin);
    const freeHeight = isNarrowSeat(seatLayout) ? 0 : (seatLayout.height - lifeBox.height) / 2 - 3 * margin;
    const maxHeight = clampValue(freeHeight, CAPTION_HEIGHT_DP * scale, MAX_CAPTION_HEIGHT_DP * scale);
    const height = Math.min(maxHeight, width / CAPTION_ASPECT_RATIO);
    return { x, y: seatLayout.height - margin - height / 2, width, height };
}

/** Returns the Box of every element of `seat`, in the local coordinates of `seatLayout`. */
export function computeSeatContentLayout(seatLayout, seat) {
    // Boxes are computed with the chips on the left, then mirrored.
    const mirrorBox = (box) => (seatLayout.isMirrored ? { ...box, x: seatLayout.width - box.x } : box);
    const dial = mirrorBox(seatLayout.dial);

    const { seatNumber, chips, overflow } = computeChipLayout({ ...seatLayout, dial }, listActiveStats(seat));
    const chipsRight = Math.max(0, ...[...chips, overflow].filter(Boolean).map((box) => box.x + box.width / 2));
    const lifeLeft = chipsRight + (SEAT_PADDING_DP * seatLayout.scale) / 2;
    const life = computeLifeBox(seatLayout, seat.life, lifeLeft, listObstacles(seatLayout, dial, seatNumber));
    const { plusSign, minusSign } = computeSignBoxes(seatLayout, life, dial);

    return {
        seatNumber: mirrorBox(seatNumber),
        chips: chips.map(mirrorBox),
        overflow: overflow && mirrorBox(overflow),
        life: mirrorBox(life),
        delta: mirrorBox(computeDeltaBox(seatLayout, life, dial)),
        plusSign: mirrorBox(plusSign),
        minusSign: mirrorBox(minusSign),
        caption: mirrorBox(computeCaptionBox(seatLayout, life, chipsRight))
    };
}
