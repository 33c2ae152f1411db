import { expectHidden, expectText, expectVisible, openApp } from './driver';
import { findSeatPart, tapTestId } from './driver/board';
import {
    getCardNames,
    getPrintingTiles,
    openCard,
    openSet,
    selectOption,
    toggleSeatArt,
    typeQuery,
    waitForDoneJobs
} from './driver/cards';
import { downloadCardData, setOffline } from './driver/catalog';
import { waitForPieces } from './driver/printer';
import { speakPhrase } from './driver/voice';

let app;

beforeEach(async () => {
    app = await openApp({ reducedMotion: 'reduce' });
    await downloadCardData(app);
});

describe('card index', () => {
    beforeEach(() => speakPhrase(app, 'card index'));

    it('searches and sorts without a network', async () => {
        await setOffline(app, true);

        await typeQuery(app, 'dragons');
        await expectText(getCardNames(app).first(), 'Hoard Mother');
        await selectOption(app, 'Mana value');

        await expectText(getCardNames(app).first(), 'Shivan Dragon');
    });

    it('prints a card whole, as art and as text', async () => {
        await openCard(app, 'Shivan Dragon');

        for (const partName of ['Whole card', 'Art only', 'Text only']) {
            await selectOption(app, partName);
            await app.tapButton('Print');
        }

        const [wholePiece, artPiece, textPiece] = await waitForPieces(app, 3);
        const jobs = await waitForDoneJobs(app, 3);
        expect(jobs.map(({ content }) => content.part)).toEqual(['whole', 'art', 'text']);
        expect(wholePiece.lengthMm).toBeGreaterThan(Math.max(artPiece.lengthMm, textPiece.lengthMm));
    });

    it('prints the selected printing', async () => {
        await openCard(app, 'Shivan Dragon');

        await getPrintingTiles(app, 'card-detail').filter({ hasText: 'Sample Core Set' }).tap();
        await expectVisible(app.page.getByTestId('printing-credit').getByText('Sample Core Set'));
        await app.tapButton('Print');

        const [{ content }] = await waitForDoneJobs(app, 1);
        const { printings } = await app.page.evaluate(
            (id) => window.preview.managers.cards.loadCard(id),
            content.cardId
        );
        expect(printings.find(({ printingId }) => printingId === content.printingId).setName).toBe('Sample Core Set');
    });

    it('prints the 15 cards of a booster', async () => {
        await openSet(app, 'Ember Peaks');
        await app.tapButton('Print booster');
        const rareName = await getPrintingTiles(app, 'booster').getByTestId('printing-title').first().textContent();

        await app.tapButton('Print 15');

        for (let pieceCount = 1; pieceCount <= 15; pieceCount++) await waitForPieces(app, pieceCount);
        const titles = (await waitForDoneJobs(app, 15)).map(({ title }) => title);
        expect(new Set(titles).size).toBe(15);
        expect(titles[13]).toBe(rareName);
    });

    it('shows a card’s art behind a seat until the seat removes it', async () => {
        await openCard(app, 'Krenko, Mob Boss');
        await app.tapButton('Use as a seat background');
        await toggleSeatArt(app, 2);
        await app.openPage('Board');
        await expectVisible(findSeatPart(app, 2, 'art'));

        await tapTestId(app, 'seat-2-number');
        await app.tapButton('Remove background');

        await expectHidden(findSeatPart(app, 2, 'art'));
    });
});
