import { downloadCardData, setOffline } from 'test/e2e/driver/catalog';

const PROGRESS = { phase: 'downloading', completedBytes: 48e6, totalBytes: 78e6, secondsLeft: 18, retryCause: null };
const RATE_LIMITED = {
    phase: 'connecting',
    completedBytes: 0,
    totalBytes: 0,
    secondsLeft: null,
    retryCause: 'rateLimited'
};

/** The sample cards import within a frame or two, so states in the middle of a download are set directly. */
function setManagerState(app, managerName, state) {
    return app.page.evaluate(
        ([name, changes]) => window.preview.managers[name].store.setState(changes),
        [managerName, state]
    );
}

function scrollToText(app, text) {
    return app.findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export default {
    async firstDownload(app, captureScreenshot) {
        await app.openPage('TokenIndex');
        await app.findText('Download card data').waitFor();
        await captureScreenshot('missing');
        await setManagerState(app, 'catalog', { update: PROGRESS });
        await captureScreenshot('downloading');
        await setManagerState(app, 'catalog', { update: RATE_LIMITED });
        await captureScreenshot('rateLimited');
        await setManagerState(app, 'catalog', { update: null, updateError: 'offline' });
        await captureScreenshot('offline');
        await setManagerState(app, 'catalog', { updateError: 'interrupted' });
        await captureScreenshot('interrupted');
    },

    async settings(app, captureScreenshot) {
        await app.openPage('Settings');
        await scrollToText(app, 'Download card data');
        await captureScreenshot('missing');
        await downloadCardData(app);
        await scrollToText(app, 'Download all token art');
        await captureScreenshot('ready');
        await setManagerState(app, 'images', { skippedTokenArtCount: 3 });
        await captureScreenshot('artSkipped');
        await setManagerState(app, 'images', { skippedTokenArtCount: 0 });
        await setManagerState(app, 'catalog', { updateError: 'truncated', isUpToDate: false });
        await captureScreenshot('failed');
        await setManagerState(app, 'catalog', { updateError: null, update: { ...PROGRESS, phase: 'importing' } });
        await setManagerState(app, 'images', { tokenArtProgress: { completedCount: 412, totalCount: 2540 } });
        await captureScreenshot('updating');
    },

    async imagesOffline(app, captureScreenshot) {
        await downloadCardData(app);
        await setOffline(app, true);
        await app.page.evaluate(() => window.preview.managers.images.clearImages());
        await app.openPage('TokenIndex');
        await captureScreenshot('grid', { delayMs: 2500 });
        await app.findText('Bird').tap({ force: true });
        await captureScreenshot('detail', { delayMs: 2500 });
    }
};
