import { expectVisible, openApp } from './driver';

it('opens the Guide from the board', async () => {
    const app = await openApp();

    await app.tapButton('Guide');

    await expectVisible(app.findText('Say it, or tap to go'));
});
