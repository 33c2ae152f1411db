export default {
    async page(app, captureScreenshot) {
        await app.openPage('Settings');
        await captureScreenshot('top');
        await app.findText('About').scrollIntoViewIfNeeded();
        await captureScreenshot('bottom');
    },

    async shoppingGuide(app, captureScreenshot) {
        await app.openPage('ShoppingGuide');
        await captureScreenshot('top');
        await app.findText('Phomemo T02 or M02').scrollIntoViewIfNeeded();
        await captureScreenshot('pocket');
        await app.findText('Set up a printer').scrollIntoViewIfNeeded();
        await captureScreenshot('bottom');
    },

    async about(app, captureScreenshot) {
        await app.openPage('About');
        await captureScreenshot();
        await app.tapButton('Open-source licenses');
        await captureScreenshot('licenses');
        await app.findText('Hind Vadodara').tap();
        await captureScreenshot('licenseText');
    }
};
