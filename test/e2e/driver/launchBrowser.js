import { chromium } from 'playwright-core';
import which from 'which';

// This list replaces Playwright's. It keeps background network requests off, and it adds the two address bar popups,
// which otherwise cost one renderer process per test.
const DISABLED_FEATURES = [
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxPopup'
];

export async function launchBrowser() {
    const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
    if (!executablePath) throw new Error('No chromium executable is on PATH, and CHROMIUM_PATH is not set');
    return chromium.launch({
        executablePath,
        args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join(',')}`]
    });
}
