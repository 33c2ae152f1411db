import { expectHidden, expectVisible, openApp } from './driver';
import { tapSeat } from './driver/board';
import { downloadCardData } from './driver/catalog';

const PAGE_TITLES_BY_TILE = {
    Tokens: 'Tokens',
    Cards: 'Cards',
    'Dice and coin': 'Dice and coin',
    'Game modes': 'Game modes',
    Momir: 'Momir',
    'Copy a card': 'Copy a card',
    'Print queue': 'Print queue',
    Settings: 'Settings'
};

const tapRow = ({ page }, title) => page.getByRole('button', { name: new RegExp(`^${title}`) }).tap();

it('opens every screen from the Guide with the microphone denied', async () => {
    const app = await openApp();
    await app.page.evaluate(() => window.preview.adapters.permissions.setPermission('microphone', 'blocked'));
    await app.tapButton('Guide');

    for (const [tileTitle, pageTitle] of Object.entries(PAGE_TITLES_BY_TILE)) {
        await tapRow(app, tileTitle);
        await expectVisible(app.page.getByRole('heading', { name: pageTitle, exact: true }));
        await app.tapButton('Back');
    }
});

it('performs a voice command from its button in the Guide', async () => {
    const app = await openApp();
    await app.tapButton('Guide');
    await tapRow(app, 'Dice, coin and Momir');

    await tapRow(app, '“flip a coin”');

    await expectVisible(app.page.getByTestId('dice-result'));
});

it('retires the life hint once a seat is tapped', async () => {
    const app = await openApp();
    const lifeHint = app.findText('Tap + or − on your seat.');
    await expectVisible(lifeHint);

    await tapSeat(app, 1, 'top');

    await expectHidden(lifeHint);
});

it('removes the set-up reminder once the checklist is complete', async () => {
    const app = await openApp();
    await app.tapButton('Set up 1/3');

    await app.tapButton('Allow microphone');
    await app.tapButton('Download card data');
    await app.tapButton('Close');

    await expectHidden(app.findText(/^Set up \d/));
});

it('draws the board before the card index loads', async () => {
    const app = await openApp();
    await downloadCardData(app);
    await app.page.addInitScript(() => {
        new MutationObserver(() => {
            if (!document.querySelector('[data-testid=seat-1-life]')) return;
            window.statusAtFirstDraw ??= window.preview.managers.catalog.store.getState().status;
        }).observe(document, { childList: true, subtree: true });
    });

    await app.restartApp();

    expect(await app.page.evaluate(() => window.statusAtFirstDraw)).toBe('loading');
});
