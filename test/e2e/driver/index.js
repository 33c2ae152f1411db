import { setTimeout as waitForDuration } from 'node:timers/promises';

import { launchBrowser } from './launchBrowser';
import { openPreview } from './openPreview';

export { getCenterPoint } from './createTouchScreen';

const ASSERTION_TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 100;

let browser;
const openApps = [];

beforeAll(async () => {
    browser = await launchBrowser();
});

afterEach(async () => {
    const apps = openApps.splice(0);
    await Promise.all(apps.map((app) => app.closeApp()));
    expect(apps.flatMap((app) => app.errors)).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a fresh install for the current test, which fails if the app throws. See `openPreview` for `options`. */
export async function openApp(options) {
    const app = await openPreview(browser, process.env.PREVIEW_URL, options);
    openApps.push(app);
    return app;
}

/** Retries `runAssertion` until it passes, and rethrows its last error at the timeout. */
export async function waitForAssertion(runAssertion, timeoutMs = ASSERTION_TIMEOUT_MS) {
    const deadline = Date.now() + timeoutMs;
    while (true) {
        try {
            return await runAssertion();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await waitForDuration(POLL_INTERVAL_MS);
        }
    }
}

export function expectText(locator, expectedText) {
    return waitForAssertion(async () => expect(await locator.textContent()).toBe(expectedText));
}

export function expectVisible(locator) {
    return locator.waitFor({ state: 'visible' });
}

export function expectHidden(locator) {
    return locator.waitFor({ state: 'hidden' });
}
