import { downloadCardData } from 'test/e2e/driver/catalog';
import { requestCreature, selectManaValue } from 'test/e2e/driver/payphone';
import { forgetPrinter } from 'test/e2e/driver/printer';

const FEED_DELAY = { delayMs: 1200 };
const LONG_NAME = 'Infernal Spawn of Infernal Spawn of Evil';

function setCreatureName(app, creatureName) {
    return app.page.evaluate((name) => {
        const { catalog } = window.preview.managers;
        const { loadCard } = catalog;
        catalog.loadCard = (id) =>
            loadCard(id).then((card) => {
                card.faces[0].name = name;
                return card;
            });
    }, creatureName);
}

export default {
    async calls(app, captureScreenshot) {
        await app.openPage('MomirPayphone');
        await captureScreenshot('no-data');
        await downloadCardData(app);
        await captureScreenshot('idle');
        await requestCreature(app, 14);
        await captureScreenshot('no-creature');
        await selectManaValue(app, 7);
        await captureScreenshot('dialed');
        await requestCreature(app, 6);
        await app.page.getByTestId('card-image').waitFor();
        await captureScreenshot('printing', FEED_DELAY);
        await app.tapButton('Hang up');
        await forgetPrinter(app);
        await setCreatureName(app, LONG_NAME);
        await requestCreature(app, 16);
        await captureScreenshot('no-printer', FEED_DELAY);
    }
};
