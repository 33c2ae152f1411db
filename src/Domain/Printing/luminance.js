/** Returns the Rec. 601 luminance, 0 to 255, of one pixel of a Bitmap. */
export function getLuminance({ pixels, width }, x, y) {
    const index = (y * width + x) * 4;
    return (pixels[index] * 77 + pixels[index + 1] * 150 + pixels[index + 2] * 29) >> 8;
}
