/** Planes, phenomena, battles and split cards have portrait images that read after a clockwise quarter turn. */
export function isSideways({ layout, faces }, sideIndex) {
    if (layout === 'split') return !faces.some(({ text }) => text.startsWith('Aftermath'));
    return layout === 'planar' || faces[sideIndex].typeLine.startsWith('Battle');
}
