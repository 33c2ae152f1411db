const path = require('node:path');
const sharp = require('sharp');

const LOGO_DIRECTORY = path.resolve(__dirname, '../res/logo');
const ANDROID_RESOURCE_DIRECTORY = path.resolve(__dirname, '../android/app/src/main/res');
const IOS_ICON_DIRECTORY = path.resolve(__dirname, '../ios/Spellslip/Images.xcassets/AppIcon.appiconset');

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;

/** An adaptive layer is 108 dp wide, of which launchers show the central 72 dp. */
const ADAPTIVE_VIEWPORT_DP = 72;
const ADAPTIVE_MARGIN_DP = 18;

/** Xcode derives the smaller sizes. */
const IOS_ICON_PIXELS = 1024;

function renderLogo(name, sizePixels) {
    return sharp(path.join(LOGO_DIRECTORY, `${name}.svg`)).resize(sizePixels);
}

async function renderIcon(sizePixels, extraLayers = []) {
    const markLayer = { input: await renderLogo('mark', sizePixels).toBuffer() };
    return renderLogo('background', sizePixels).composite([markLayer, ...extraLayers]);
}

function renderRoundIcon(sizePixels) {
    const circle = `<svg width="${sizePixels}" height="${sizePixels}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
    return renderIcon(sizePixels, [{ input: Buffer.from(circle), blend: 'dest-in' }]);
}

/** Repeats the edge pixels into the margin. They are transparent in every layer but the background. */
function renderAdaptiveLayer(name, density) {
    const margin = ADAPTIVE_MARGIN_DP * density;
    const margins = { top: margin, bottom: margin, left: margin, right: margin };
    return renderLogo(name, ADAPTIVE_VIEWPORT_DP * density).extend({ ...margins, extendWith: 'copy' });
}

async function writeImages(outputDirectory, imagesByName) {
    for (const [name, image] of Object.entries(imagesByName)) {
        await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, `${name}.png`));
    }
}

async function generateIcons() {
    for (const [qualifier, density] of Object.entries(ANDROID_DENSITIES)) {
        await writeImages(path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${qualifier}`), {
            ic_launcher: await renderRoundIcon(LEGACY_ICON_DP * density),
            ic_launcher_background: renderAdaptiveLayer('background', density),
            ic_launcher_foreground: renderAdaptiveLayer('mark', density),
            ic_launcher_monochrome: renderAdaptiveLayer('monochrome', density)
        });
    }
    await writeImages(IOS_ICON_DIRECTORY, {
        // App Store Connect rejects a default icon that has an alpha channel.
        default: (await renderIcon(IOS_ICON_PIXELS)).removeAlpha(),
        dark: renderLogo('mark', IOS_ICON_PIXELS),
        tinted: renderLogo('monochrome', IOS_ICON_PIXELS).flatten()
    });
}

generateIcons();
