export default {
    async results(app, captureScreenshot) {
        await app.openPage('Dice');
        for (const name of ['d20', 'd100', 'Coin']) {
            await app.tapButton(name);
            await captureScreenshot(name, { delayMs: 900 });
            await app.tapButton('Close');
        }
        await captureScreenshot('page');
    }
};
