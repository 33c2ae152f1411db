import { downloadCardData, setOffline } from '../e2e/driver/catalog';
import { forgetPrinter, setPrinterFaults } from '../e2e/driver/printer';
import { callPrintQueue, dragJob, enqueueTokens } from '../e2e/driver/queue';

const TOKEN_NAMES = ['Goblin', 'Treasure', 'Zombie', 'Angel', 'Clue', 'Bird'];
const SECRET_REQUEST = { title: 'Secret role, seat 2', content: { type: 'test' }, isSecret: true };
const THREE_CARDS_ROW_COUNT = 2200;

export default {
    async states(app, captureScreenshot) {
        await app.openPage('Queue');
        await captureScreenshot('empty');

        await downloadCardData(app);
        await setPrinterFaults(app, { paperOutAfterRowCount: THREE_CARDS_ROW_COUNT });
        await enqueueTokens(app, TOKEN_NAMES);
        await callPrintQueue(app, 'enqueueJobs', [SECRET_REQUEST]);
        await app.findText('The printer is out of paper').waitFor();
        await captureScreenshot('failed');

        await app.tapButton('Clear queue');
        await captureScreenshot('clear');
        await app.tapButton('Cancel');

        await setPrinterFaults(app, { isPaperOut: false });
        await app.tapButton('Resume');
        await captureScreenshot('printing');

        await app.findText('left to print').waitFor();
        await captureScreenshot('done');
    },

    async waiting(app, captureScreenshot) {
        await downloadCardData(app);
        await callPrintQueue(app, 'pauseQueue');
        await enqueueTokens(app, TOKEN_NAMES);
        await app.openPage('Queue');
        await captureScreenshot('paused');

        await dragJob(app, 2, 1);
        await captureScreenshot('drag');
        await app.touch.releasePoints();

        await app.page.getByTestId('job-title').first().tap();
        await captureScreenshot('actions');

        await app.restartApp();
        await app.openPage('Queue');
        await captureScreenshot('restored');
    },

    async noPrinter(app, captureScreenshot) {
        await forgetPrinter(app);
        await app.openPage('Queue');
        await captureScreenshot('empty');

        await downloadCardData(app);
        await setOffline(app, true);
        await enqueueTokens(app, ['Soldier'], 3);
        await captureScreenshot('offline');
    },

    async missingPhoto(app, captureScreenshot) {
        await app.openPage('Queue');
        await callPrintQueue(app, 'enqueueJobs', [
            { title: 'Copy of a card', content: { type: 'photo', path: 'missing.jpg' } }
        ]);
        await app.findText('A photo can no longer be read').waitFor();
        await captureScreenshot();
    }
};
