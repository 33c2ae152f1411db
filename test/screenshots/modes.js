import { tapDial } from '../e2e/driver/board';
import { downloadCardData, setOffline } from '../e2e/driver/catalog';
import {
    findSeatNumber,
    holdIdentity,
    openSetup,
    revealCardWithFlag,
    rollPlanarDie,
    selectOption,
    unveilSeat
} from '../e2e/driver/modes';
import { forgetPrinter, setPrinterFaults } from '../e2e/driver/printer';

const IMAGE_DELAY = { delayMs: 1500 };
const DRAFT_TIMEOUT_MS = 120000;
const THREE_CARDS_ROW_COUNT = 2200;

const waitForImage = (app) => app.page.getByTestId('mode-card-image').waitFor();

function pickFirstCards(app, pickCount) {
    return app.page.evaluate((count) => {
        for (let index = 0; index < count; index++) window.preview.managers.chaosDraft.pickCard(0);
    }, pickCount);
}

export default {
    async archenemy(app, captureScreenshot) {
        await app.openPage('Archenemy');
        await captureScreenshot('noCardData');
        await downloadCardData(app);
        await captureScreenshot('intro');
        await openSetup(app);
        await selectOption(app, 'The archenemy’s seat', '3');
        await captureScreenshot('setup');
        await app.tapButton('New game');
        await captureScreenshot('empty');

        await revealCardWithFlag(app, 'drawScheme', 'isOngoing');
        await revealCardWithFlag(app, 'drawScheme', 'isOngoing');
        await waitForImage(app);
        await captureScreenshot('ongoing');
        await app.tapButton('Abandon');
        await waitForImage(app);
        await captureScreenshot('abandoned');

        await app.tapButton('Back');
        await app.page.getByTestId('seat-3-role').waitFor();
        await captureScreenshot('board');
        await app.openPage('GameModes');
        await captureScreenshot('list');
    },

    async planechase(app, captureScreenshot) {
        await app.page.evaluate(() => {
            window.preview.managers.navigation.openOverlay('NewGame', { initialSetup: { mode: 'planechase' } });
        });
        await captureScreenshot('noCardData');
        await app.tapButton('Get card data');
        await downloadCardData(app);
        await captureScreenshot('intro');
        await openSetup(app);
        await app.tapButton('New game');
        await waitForImage(app);
        await captureScreenshot('start');

        for (const dieFace of ['blank', 'chaos', 'planeswalk']) {
            await rollPlanarDie(app, dieFace);
            await captureScreenshot(dieFace, { delayMs: 900 });
        }
        await setOffline(app, true);
        await revealCardWithFlag(app, 'changePlane', 'isPhenomenon');
        await captureScreenshot('offlinePhenomenon', IMAGE_DELAY);

        await app.tapButton('Back');
        await captureScreenshot('board');
        await tapDial(app);
        await captureScreenshot('history');
    },

    async treachery(app, captureScreenshot) {
        await app.openPage('Treachery');
        await captureScreenshot('intro');
        await openSetup(app);
        await selectOption(app, 'Players', '6');
        await captureScreenshot('setup');
        await app.tapButton('New game');
        await captureScreenshot('dealt');
        await setPrinterFaults(app, { isPaperOut: true });
        await app.tapButton('Print seat 1');
        await app.findText('The printer is out of paper').waitFor();
        await captureScreenshot('printFailed');
        await app.page.evaluate(() => window.preview.managers.printQueue.clearQueue());
        await forgetPrinter(app);

        await app.page.getByTestId(`identity-row-${await findSeatNumber(app, 'traitor')}`).tap();
        await captureScreenshot('covered');
        await holdIdentity(app);
        await captureScreenshot('held');
        await app.touch.releasePoints();
        await app.tapButton('Done');

        await unveilSeat(app, await findSeatNumber(app, 'guardian'));
        await captureScreenshot('unveiled');
        await app.tapButton('Done');
        await captureScreenshot('noPrinter');
        await app.tapButton('How to play');
        await app.findText('Roles by player count').evaluate((element) => element.scrollIntoView());
        await captureScreenshot('rules');
        await app.tapButton('Close');
        await app.tapButton('Back');
        await captureScreenshot('board');
    },

    async printedDraft(app, captureScreenshot) {
        await downloadCardData(app);
        await app.openPage('ChaosDraft');
        await captureScreenshot('plan');
        await app.tapButton('How to play');
        await captureScreenshot('rules');
        await app.tapButton('Close');

        await setPrinterFaults(app, { paperOutAfterRowCount: THREE_CARDS_ROW_COUNT });
        await app.tapButton('Print packs');
        await captureScreenshot('printing');
        await app.findText('The printer is out of paper').waitFor();
        await captureScreenshot('paperOut');
        await app.page.evaluate(() => {
            const { printQueue } = window.preview.managers;
            printQueue.removeJob(printQueue.store.getState().jobs.at(-1).id);
        });
        await captureScreenshot('removedJob');
        await app.tapButton('End draft');
        await captureScreenshot('end');
    },

    async completedDraft(app, captureScreenshot) {
        await downloadCardData(app);
        // One blank row per card shortens the 32 prints.
        await app.page.evaluate(() => {
            const rasters = [{ width: 576, height: 1, bytes: new Uint8Array(72) }];
            window.preview.managers.prints.renderContent = () => Promise.resolve({ rasters });
        });
        await app.openPage('ChaosDraft');
        await selectOption(app, 'Players', '2');
        await selectOption(app, 'Packs per player', '1');
        await app.tapButton('Print packs');
        await app.findText('New draft').waitFor({ timeout: DRAFT_TIMEOUT_MS });
        await captureScreenshot();
    },

    async missingCards(app, captureScreenshot) {
        await downloadCardData(app);
        await app.page.evaluate(() => {
            window.preview.managers.catalog.loadSets = () => Promise.resolve([]);
            window.preview.managers.cards.loadCard = () => Promise.resolve(null);
        });
        await app.openPage('ChaosDraft');
        await captureScreenshot('sets');
        await app.openPage('Planechase');
        await openSetup(app);
        await app.tapButton('New game');
        await captureScreenshot('plane');
    },

    async screenDraft(app, captureScreenshot) {
        await downloadCardData(app);
        await forgetPrinter(app);
        await app.openPage('ChaosDraft');
        await selectOption(app, 'Players', '2');
        await selectOption(app, 'Packs per player', '1');
        await captureScreenshot('plan');
        await app.tapButton('Draft on screen');
        await captureScreenshot('covered');
        await app.tapButton('Show my pack');
        await captureScreenshot('pack', IMAGE_DELAY);
        await app.page.getByTestId('draft-card').first().tap();
        await captureScreenshot('card', IMAGE_DELAY);
        await app.tapButton('Pick');
        await pickFirstCards(app, 29);
        await captureScreenshot('pools');
        await app.openPage('GameModes');
        await captureScreenshot('list');
    }
};
