import { COMMAND_EXAMPLES, GESTURE_TOPICS } from 'Constants/guide';
import { setOffline } from 'test/e2e/driver/catalog';

export default {
    async pages(app, captureScreenshot) {
        await app.openPage('Guide');
        await captureScreenshot('launcher');
        await app.findText('Hints on the board').scrollIntoViewIfNeeded();
        await captureScreenshot('topics');
        for (const topic of [...GESTURE_TOPICS, ...Object.keys(COMMAND_EXAMPLES)]) {
            await app.openPage('GuideTopic', { topic });
            await captureScreenshot(topic, { delayMs: 1300 });
        }
    },

    async firstRun(app, captureScreenshot) {
        await captureScreenshot('board');
        await app.tapButton('Set up 1/3');
        await captureScreenshot('checklist');
        await app.tapButton('Allow microphone');
        await setOffline(app, true);
        await app.tapButton('Download card data');
        await app.findText('No internet connection').waitFor();
        await captureScreenshot('offline');
        await setOffline(app, false);
        await app.tapButton('Download card data');
        await app.findText('Every card and token is on this device.').waitFor();
        await captureScreenshot('done');
    },

    async crash(app, captureScreenshot) {
        await app.page.evaluate(() => {
            window.preview.managers.navigation.openOverlay('DiceResult');
        });
        await app.findText('Something went wrong').waitFor();
        // React logs the render error that this scene causes on purpose.
        app.errors.length = 0;
        await captureScreenshot();
    }
};
