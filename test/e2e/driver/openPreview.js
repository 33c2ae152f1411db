import { createTouchScreen } from './createTouchScreen';
import devices from 'dev/public/devices.json';

const ACTION_TIMEOUT_MS = 30000;
const LOAD_TIMEOUT_MS = 90000;

/**
 * Opens a fresh install of the app. `errors` collects uncaught exceptions and console errors, such as React's warnings.
 *
 * @param {{ device?: keyof devices, scale?: number, reducedMotion?: 'reduce' }} options
 */
export async function openPreview(browser, previewUrl, { device = 'phone', scale = 1, reducedMotion } = {}) {
    const { width, height } = devices[device];
    const context = await browser.newContext({
        viewport: { width, height },
        deviceScaleFactor: scale,
        hasTouch: true,
        isMobile: true,
        reducedMotion
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
        // The browser's own messages, such as that of a refused request, have no arguments.
        if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
    });

    /** Loads the page again, which keeps only what the app has stored. */
    async function restartApp() {
        await page.goto(`${previewUrl}/app.html`);
        const failure = page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error));
        await Promise.race([page.getByTestId('board').waitFor({ timeout: LOAD_TIMEOUT_MS }), failure]);
    }

    await restartApp();

    return {
        page,
        device,
        errors,
        touch: await createTouchScreen(page),
        restartApp,
        tapButton: (name) => page.getByRole('button', { name, exact: true }).tap(),
        findText: (text) => page.getByText(text).filter({ visible: true }).first(),
        openPage: (...pageArguments) =>
            page.evaluate((values) => window.preview.managers.navigation.openPage(...values), pageArguments),
        closeApp: () => context.close()
    };
}
