/**
 * @typedef {object} Raster One piece of paper as a 1-bit image.
 * @property {number} width In dots; a multiple of 8.
 * @property {number} height In rows.
 * @property {Uint8Array} bytes Rows from the top. The high bit is the leftmost dot, and 1 is black.
 *
 * @typedef {object} Bitmap An opaque color image.
 * @property {number} width
 * @property {number} height
 * @property {Uint8Array} pixels RGBA, in rows from the top.
 *
 * @typedef {object} Printer The paired printer.
 * @property {string} name
 * @property {'generic-58' | 'generic-80' | 'phomemo-203' | 'phomemo-300' | 'epson-tm-m30'} profileId
 * @property {'ble' | 'wifi'} transport
 * @property {string} address A BLE device identifier, or 'host:port'.
 * @property {number} paperWidthMm
 * @property {'card' | 'sleeve'} cutSize
 * @property {number} cutterOffsetMm The distance from the print head to the blade.
 *
 * @typedef {object} CardContent
 * @property {'card'} type
 * @property {string} cardId
 * @property {'whole' | 'art' | 'text'} part
 * @property {string} [artworkId]
 * @property {string} [printingId] Takes precedence over `artworkId`. Without either, the default artwork prints.
 *
 * @typedef {object} PhotoContent
 * @property {'photo'} type
 * @property {string} path Relative to the files directory. Rasters are cached by path, so each photo needs its own.
 * @property {{ x: number, y: number, width: number, height: number }} crop Fractions of the upright photo.
 *
 * @typedef {object} IdentityContent
 * @property {'identity'} type
 * @property {import('Domain/Cards/types').Face} face A hidden face holds up to 600 characters of rules text.
 * @property {string | null} flapLabel Stays visible when the flap is folded over the face. Null for a public face.
 *
 * @typedef {{ type: 'header', title: string, subtitle: string }} HeaderContent
 * @typedef {{ type: 'test' }} TestContent
 * @typedef {{ type: 'sample' }} SampleContent A built-in 2:1 picture that shows the effect of the dither strength.
 * @typedef {CardContent | PhotoContent | IdentityContent | HeaderContent | TestContent | SampleContent} PrintContent
 */
export {};
