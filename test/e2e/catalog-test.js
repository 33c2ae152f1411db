import { expectVisible, openApp } from './driver';
import { downloadCardData, setOffline } from './driver/catalog';

it('downloads card data from an index, and has it offline after a restart', async () => {
    const app = await openApp();
    await app.openPage('TokenIndex');
    await app.tapButton('Download card data');
    await expectVisible(app.page.getByTestId('card-image').first());

    await app.restartApp();
    await setOffline(app, true);
    await app.openPage('TokenIndex');

    await expectVisible(app.page.getByTestId('card-image').first());
});

it('names the cause of a failed update in Settings', async () => {
    const app = await openApp();
    await downloadCardData(app);
    await setOffline(app, true);
    await app.openPage('Settings');

    await app.findText('Update card data').tap();

    await expectVisible(app.findText('No internet connection'));
});
