import { RULE_WIDTH } from './faceBlocks';
import { createIcon } from './layoutSymbol';
import { createBox, createPicture, createRule, stackBlocks } from './shapes';

/** Code points of the Mana font. The first pattern that matches the type line applies. */
const TYPE_ICONS = [
    [/creature/i, '\ue61f'],
    [/artifact/i, '\ue61e'],
    [/enchantment/i, '\ue620'],
    [/\bland\b/i, '\ue622']
];
const DEFAULT_ICON = '\ue623';

/** The share of the cropped height that is taken from the top. Faces are usually above the middle. */
const TOP_CROP_SHARE = 0.3;

const HATCH_PERIOD = 6;

/** Returns the fractions of `image` that cover a box of `aspectRatio`. */
function getCoverCrop(image, aspectRatio) {
    const imageAspectRatio = image.width() / image.height();
    const width = Math.min(1, aspectRatio / imageAspectRatio);
    const height = Math.min(1, imageAspectRatio / aspectRatio);
    return { x: (1 - width) / 2, y: (1 - height) * TOP_CROP_SHARE, width, height };
}

/** Fills a block of `width` × `blockHeight` with `image`, above a rule. */
export function layoutArtWindow(image, width, blockHeight) {
    const height = blockHeight - RULE_WIDTH;
    const picture = createPicture({ image, crop: getCoverCrop(image, width / height), width, height });
    return stackBlocks([{ height, shapes: [picture] }, createRule(width, RULE_WIDTH)]);
}

/** The card type's symbol in a disc on a hatched background, for a card without art. */
export function layoutTypeIcon(fontSet, typeLine, width, blockHeight) {
    const height = blockHeight - RULE_WIDTH;
    const icon = TYPE_ICONS.find(([pattern]) => pattern.test(typeLine))?.[1] ?? DEFAULT_ICON;
    const diameter = Math.round(Math.min(width, height) * 0.8);
    const disc = {
        x: (width - diameter) / 2,
        y: (height - diameter) / 2,
        width: diameter,
        height: diameter,
        radius: diameter / 2
    };
    const hatchLines = Array.from({ length: Math.floor(height / HATCH_PERIOD) }, (_, index) =>
        createBox({ y: (index + 1) * HATCH_PERIOD - 1, width, height: 1 })
    );
    const shapes = [
        ...hatchLines,
        createBox({ ...disc, isWhite: true }),
        createBox({ ...disc, strokeWidth: 3 }),
        createIcon(fontSet, icon, width / 2, height / 2, Math.round(diameter * 0.6))
    ];
    return stackBlocks([{ height, shapes }, createRule(width, RULE_WIDTH)]);
}
