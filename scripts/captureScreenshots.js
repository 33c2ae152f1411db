// Usage: npm run screenshots -- <output directory> [--scene <name part>] [--devices phone,tablet] [--scale 2]
// Each file in test/screenshots exports scenes by name. A scene drives a fresh install and captures its states.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchBrowser } from 'test/e2e/driver/launchBrowser';
import { openPreview } from 'test/e2e/driver/openPreview';
import { providePreviewServer } from 'test/e2e/driver/providePreviewServer';

const SCENE_DIRECTORY = path.join(__dirname, '../test/screenshots');
const ANIMATION_DELAY_MS = 450;

const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
        scene: { type: 'string', default: '' },
        devices: { type: 'string', default: 'phone,tablet' },
        scale: { type: 'string', default: '1' }
    }
});
const [outputDirectory = 'build/screenshots'] = positionals;

function listScenes() {
    return readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
        Object.entries(require(path.join(SCENE_DIRECTORY, fileName)).default).map(([sceneName, runScene]) => ({
            name: `${path.basename(fileName, '.js')}-${sceneName}`,
            runScene
        }))
    );
}

async function captureScene({ name, runScene }, app) {
    async function captureScreenshot(stateName, { delayMs = ANIMATION_DELAY_MS } = {}) {
        const outputPath = path.join(
            outputDirectory,
            app.device,
            stateName ? `${name}-${stateName}.png` : `${name}.png`
        );
        await app.page.waitForTimeout(delayMs);
        await app.page.screenshot({ path: outputPath });
        console.log(outputPath);
    }

    await runScene(app, captureScreenshot).catch(async (error) => {
        app.errors.push(error.stack);
        await captureScreenshot('failure');
    });
    if (app.errors.length > 0) {
        console.error(`Scene ${name} failed on ${app.device}:\n${app.errors.join('\n')}`);
        process.exitCode = 1;
    }
    await app.closeApp();
}

async function captureScenes() {
    const server = await providePreviewServer();
    const browser = await launchBrowser();
    for (const scene of listScenes().filter(({ name }) => name.includes(options.scene))) {
        for (const device of options.devices.split(',')) {
            await captureScene(scene, await openPreview(browser, server.url, { device, scale: Number(options.scale) }));
        }
    }
    await browser.close();
    await server.closeServer();
}

captureScenes();
