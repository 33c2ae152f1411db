import { Skia } from '@shopify/react-native-skia';

import { createGraphicsAdapter } from 'Platform/createGraphicsAdapter';
import { encodeBase64 } from 'Utils/encoding';

async function readFontFile(fileName) {
    const response = await fetch(`/fonts/${fileName}`);
    return encodeBase64(new Uint8Array(await response.arrayBuffer()));
}

/** Runs the shipped graphics adapter on CanvasKit, with fonts from the preview server. */
export function createBrowserGraphics() {
    return createGraphicsAdapter({ loadSkia: async () => Skia, readFontFile });
}
