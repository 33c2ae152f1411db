import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { DEFAULT_SETTINGS } from 'Data/User/settings';
import { encodePrintJob } from 'Domain/Printing/encodePrintJob';
import { getPrintFormat } from 'Domain/Printing/printFormat';
import { createPrinter, CUT_SIZES, PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { renderSheet } from 'Rendering/renderSheet';
import { nodeGraphics } from 'test/fakes/nodeGraphics';

const USAGE = 'Usage: npm run -s render-print -- --profile <id> --image <path> [--cut-size card|sleeve]';

const OPTIONS = {
    profile: { type: 'string' },
    image: { type: 'string' },
    'cut-size': { type: 'string', default: 'card' }
};

function checkChoice(optionName, value, choices) {
    if (!choices.includes(value)) throw new Error(`--${optionName} must be one of: ${choices.join(', ')}`);
}

/** Writes the printer bytes of one whole-card job to standard output. */
async function renderPrint() {
    const { profile: profileId, image: imagePath, 'cut-size': cutSize } = parseArgs({ options: OPTIONS }).values;
    checkChoice('profile', profileId, Object.keys(PRINTER_PROFILES));
    checkChoice('cut-size', cutSize, Object.keys(CUT_SIZES));
    if (!imagePath) throw new Error('--image is required');

    const printer = createPrinter({ profileId, cutSize });
    const options = {
        format: getPrintFormat(printer),
        ditherStrength: DEFAULT_SETTINGS.ditherStrength,
        imageBase64: await readFile(imagePath, 'base64')
    };
    const rasters = await renderSheet(nodeGraphics, { type: 'cardImage' }, options);
    if (!rasters) throw new Error(`--image "${imagePath}" is not a JPEG, PNG or WebP image`);
    process.stdout.write(encodePrintJob(rasters, printer));
}

renderPrint().catch((error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 1;
});
