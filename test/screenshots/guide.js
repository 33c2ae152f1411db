export default {
    async launcher(app, captureScreenshot) {
        await app.openPage('Guide');
        await captureScreenshot();
    }
};
