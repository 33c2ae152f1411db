import { expectVisible, openApp, waitForAssertion } from './driver';
import { readLifeTotals } from './driver/board';
import { downloadCardData, setOffline } from './driver/catalog';
import { forgetPrinter, waitForPieces } from './driver/printer';
import { getDoneJobStatuses, getJobTitles } from './driver/queue';
import { openToken, pinArtwork, swipeToArtwork, tapArtwork } from './driver/tokens';
import {
    getMatchCandidates,
    getSpokenTexts,
    getVoiceToast,
    holdMicrophone,
    setMicrophonePermission,
    speakPhrase,
    tapMicrophone,
    typeCommand
} from './driver/voice';

async function openAppWithCardData() {
    const app = await openApp();
    await downloadCardData(app);
    return app;
}

function hasPrefetchedArtwork(app, tokenName) {
    return app.page.evaluate((name) => {
        const { cards, images } = window.preview.managers;
        const { id } = cards.store.getState().tokens.find(({ face }) => face.name === name);
        const isCached = (artwork) => images.getCachedPath(artwork.images[0].normal) !== null;
        return cards.loadCard(id).then((card) => card.artworks.some(isCached));
    }, tokenName);
}

/** Returns the one-based position of each waiting job's artwork among the artworks of its card. */
function getQueuedArtworkNumbers(app) {
    return app.page.evaluate(() => {
        const { cards, printQueue } = window.preview.managers;
        const findNumber = ({ content }) =>
            cards
                .loadCard(content.cardId)
                .then((card) => card.artworks.findIndex(({ id }) => id === content.artworkId) + 1);
        return Promise.all(printQueue.store.getState().jobs.map(findNumber));
    });
}

async function requestSoldiers(app, requestCount) {
    await forgetPrinter(app);
    await app.page.evaluate(() => window.preview.managers.navigation.returnToBoard());
    for (let requestIndex = 0; requestIndex < requestCount; requestIndex++) {
        await speakPhrase(app, 'soldier');
        await expectVisible(getVoiceToast(app).getByText('Wrong? Tap to pick'));
    }
}

it('acceptance 5: a phone refuses "eight players" with a shown and spoken message', async () => {
    const app = await openApp();

    await speakPhrase(app, 'eight players');

    await expectVisible(app.page.getByTestId('notice').getByText(/tablet/));
    expect(await getSpokenTexts(app)).toEqual([expect.stringMatching(/tablet/)]);
    expect(await readLifeTotals(app)).toHaveLength(4);
});

it('acceptance 5: a tablet seats "eight players"', async () => {
    const app = await openApp({ device: 'tablet' });

    await speakPhrase(app, 'eight players');

    await waitForAssertion(async () => expect(await readLifeTotals(app)).toHaveLength(8));
});

it('acceptance 6: "treasure" prints one job, which the queue shows as done', async () => {
    const app = await openAppWithCardData();
    await waitForAssertion(async () => expect(await hasPrefetchedArtwork(app, 'Treasure')).toBe(true));

    await speakPhrase(app, 'treasure');

    expect(await waitForPieces(app, 1)).toHaveLength(1);
    await app.page.getByTestId('queue-pill').tap();
    await waitForAssertion(async () => expect(await getDoneJobStatuses(app)).toEqual(['Done']));
});

it('acceptance 8: the pinned artwork is chosen five times when the others are excluded', async () => {
    const app = await openAppWithCardData();
    await openToken(app, 'Soldier');
    await tapArtwork(app);
    await swipeToArtwork(app, 2);
    await pinArtwork(app);
    await swipeToArtwork(app, 3);
    await tapArtwork(app);

    await requestSoldiers(app, 5);

    expect(await getQueuedArtworkNumbers(app)).toEqual([2, 2, 2, 2, 2]);
});

it('acceptance 9: sequential mode deals three artworks in the order 1, 2, 3, 1', async () => {
    const app = await openAppWithCardData();
    await app.openPage('TokenIndex');
    await app.findText(/^(Sequential|In order)$/).tap();

    await requestSoldiers(app, 4);

    expect(await getQueuedArtworkNumbers(app)).toEqual([1, 2, 3, 1]);
});

it('acceptance 10: "roll a d20" shows and speaks a number from 1 to 20', async () => {
    const app = await openApp();

    await speakPhrase(app, 'roll a d20');

    const resultText = await app.page.getByTestId('dice-result').textContent();
    expect(resultText).toMatch(/^d20 · ([1-9]|1\d|20)$/);
    expect(await getSpokenTexts(app)).toEqual([resultText.replace('d20 ·', 'You rolled')]);
});

it('acceptance 12: "goblin" is matched and printed offline, without a network error', async () => {
    const app = await openAppWithCardData();
    await setOffline(app, true);

    await speakPhrase(app, 'goblin');

    await expectVisible(getVoiceToast(app).getByRole('heading', { name: 'Goblin' }));
    expect(await waitForPieces(app, 1)).toHaveLength(1);
    expect(await app.page.getByRole('alert').count()).toBe(0);
});

it('replaces the waiting jobs with the match that is picked from the toast', async () => {
    const app = await openAppWithCardData();
    await forgetPrinter(app);
    await speakPhrase(app, 'two goblins');

    await app.tapButton('Wrong? Tap to pick');
    await getMatchCandidates(app).filter({ hasText: '2/1 red, haste' }).tap();

    await expectVisible(getVoiceToast(app).getByText('2/1 red, haste'));
    await app.openPage('Queue');
    await waitForAssertion(async () => expect(await getJobTitles(app)).toEqual(['Goblin', 'Goblin']));
});

it('opens a focused text field when the microphone is tapped', async () => {
    const app = await openApp();

    await tapMicrophone(app);

    await expectVisible(app.page.getByTestId('typed-command').locator('input:focus'));
});

it('explains a blocked microphone permission when the microphone is held', async () => {
    const app = await openApp();
    await setMicrophonePermission(app, 'blocked');

    await holdMicrophone(app);
    await app.touch.releasePoints();

    await expectVisible(getVoiceToast(app).getByText('Voice is off'));
});

it('runs a typed command when the microphone permission is blocked', async () => {
    const app = await openApp();
    await setMicrophonePermission(app, 'blocked');

    await typeCommand(app, '6 players');

    await waitForAssertion(async () => expect(await readLifeTotals(app)).toHaveLength(6));
});
