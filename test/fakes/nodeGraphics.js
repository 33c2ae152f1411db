import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createGraphicsAdapter } from 'Platform/createGraphicsAdapter';

const FONT_DIRECTORY = path.join(__dirname, '../../res/fonts');

let skia;

/** The modules are required here so that a test which never renders does not load them. */
async function startSkia() {
    const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js');
    const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
    const wasmBinary = readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'));
    return JsiSkApi(await initializeCanvasKit({ wasmBinary }));
}

/** The shipped graphics adapter on CanvasKit, for tests, scripts and benchmarks. */
export const nodeGraphics = createGraphicsAdapter({
    loadSkia: () => (skia ??= startSkia()),
    readFontFile: async (fileName) => readFileSync(path.join(FONT_DIRECTORY, fileName), 'base64')
});
