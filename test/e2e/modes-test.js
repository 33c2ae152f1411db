import { expectHidden, expectText, expectVisible, openApp } from './driver';
import { findSeatPart, readLifeTotals, tapDial } from './driver/board';
import { downloadCardData } from './driver/catalog';
import {
    findButton,
    findSeatNumber,
    getCardName,
    holdIdentity,
    openSetup,
    readModeState,
    rollPlanarDie,
    selectOption,
    unveilSeat
} from './driver/modes';
import { forgetPrinter, waitForPieces } from './driver/printer';
import { getSpokenTexts, speakPhrase } from './driver/voice';
import identityTexts from 'res/langs/en/identities.json';

const CLEAN_CARD = { lengthMm: 88, isCut: true, strayText: '' };

async function openModeByVoice(phrase) {
    const app = await openApp();
    await downloadCardData(app);
    await speakPhrase(app, phrase);
    return app;
}

async function startTreachery() {
    const app = await openApp();
    await speakPhrase(app, 'treachery');
    await openSetup(app);
    await selectOption(app, 'Players', '5');
    await app.tapButton('New game');
    await expectVisible(app.page.getByTestId('treachery-page'));
    return app;
}

it('sets up Archenemy, then draws and prints a scheme', async () => {
    const app = await openModeByVoice('archenemy');
    await openSetup(app);
    await selectOption(app, 'The archenemy’s seat', '3');
    await app.tapButton('New game');

    await app.tapButton('Draw a scheme');
    const schemeName = await getCardName(app);
    await app.tapButton(`Print ${schemeName}`);

    expect(await waitForPieces(app, 1)).toMatchObject([CLEAN_CARD]);
    await app.tapButton('Back');
    await expectText(app.page.getByTestId('mode-chip'), schemeName);
    expect(await readLifeTotals(app)).toEqual(['20', '20', '40', '20']);
});

it('sets up Planechase, planeswalks, and prints the same plane after a restart', async () => {
    const app = await openModeByVoice('planechase');
    await openSetup(app);
    await app.tapButton('New game');
    await expectText(app.page.getByTestId('planar-die-cost'), 'First roll is free');
    const [nextCard] = (await readModeState(app)).deck;

    await rollPlanarDie(app, 'planeswalk');
    await expectText(app.page.getByTestId('planar-die-cost'), 'Next roll costs 1');
    await app.tapButton('Planeswalk');
    await app.page.evaluate(() => window.preview.managers.userStorage.flushDocuments());
    await app.restartApp();
    await app.tapButton(`Planechase: ${nextCard.name}`);
    await app.tapButton(`Print ${nextCard.name}`);

    expect(await waitForPieces(app, 1)).toMatchObject([CLEAN_CARD]);
});

it('prints every Treachery identity without a hidden one reaching the document or speech', async () => {
    const app = await startTreachery();
    const outputs = [];
    const recordDocument = async () => outputs.push(await app.page.locator('body').innerHTML());

    for (let seatNumber = 1; seatNumber <= 5; seatNumber++) {
        await app.tapButton(`Print seat ${seatNumber}`);
        await recordDocument();
    }
    expect(await waitForPieces(app, 5)).toMatchObject(Array(5).fill(CLEAN_CARD));
    await app.openPage('Queue');
    await expectVisible(app.findText('Identity for seat 5'));
    await recordDocument();
    await app.tapButton('Back');
    await app.tapButton('Go to the board');
    await speakPhrase(app, 'undo');
    await recordDocument();
    await tapDial(app);
    await expectVisible(app.page.getByTestId('history-row').first());
    await recordDocument();

    const hiddenIdentities = (await readModeState(app)).identities.filter(({ isUnveiled }) => !isUnveiled);
    const secrets = hiddenIdentities.flatMap(({ role, identityId }) => [role, identityTexts[identityId].name]);
    const output = [...outputs, ...(await getSpokenTexts(app))].join('\n').toLowerCase();
    expect(output.includes('leader')).toBe(true);
    expect(secrets.filter((secret) => output.includes(secret.toLowerCase()))).toEqual([]);
});

it('passes the device to every seat, the Leader included, without a printer', async () => {
    const app = await startTreachery();
    await forgetPrinter(app);
    const leaderSeatNumber = await findSeatNumber(app, 'leader');

    for (let seatNumber = 1; seatNumber <= 5; seatNumber++) {
        await app.tapButton(`Pass to seat ${seatNumber}`);
        if (seatNumber !== leaderSeatNumber) {
            await holdIdentity(app);
            await app.touch.releasePoints();
        }
        await app.tapButton('Done');
    }

    await expectVisible(findButton(app, 'Go to the board'));
});

it('shows a hidden role only during the hold, and never to a screen reader', async () => {
    const app = await startTreachery();
    await app.page.getByTestId(`identity-row-${await findSeatNumber(app, 'traitor')}`).tap();

    await holdIdentity(app);
    await expectText(app.page.getByTestId('identity-role'), 'Traitor');
    expect(await app.page.locator('body').ariaSnapshot()).not.toContain('Traitor');
    await app.touch.releasePoints();

    await expectHidden(app.page.getByText('Traitor'));
});

it('shows an unveiled role on its seat', async () => {
    const app = await startTreachery();
    const seatNumber = await findSeatNumber(app, 'traitor');

    await unveilSeat(app, seatNumber);
    await app.tapButton('Done');
    await app.tapButton('Back');

    await expectText(findSeatPart(app, seatNumber, 'role'), 'Traitor');
});

it('plans a chaos draft and prints its first pack behind a header', async () => {
    const app = await openModeByVoice('chaos draft');
    await selectOption(app, 'Players', '8');
    await expectText(app.page.getByTestId('draft-estimate'), '360cards~33.8 mof paper~6 minto print');

    await app.tapButton('Print packs');

    expect((await waitForPieces(app, 2)).slice(0, 2)).toMatchObject([CLEAN_CARD, CLEAN_CARD]);
    const doneJobs = await app.page.evaluate(() => window.preview.managers.printQueue.store.getState().doneJobs);
    expect(doneJobs.at(-1).title).toMatch(/^Player 1 · Pack 1 · \w/);
});
