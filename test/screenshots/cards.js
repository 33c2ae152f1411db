import { getPrintingTiles, openCard, openSet, selectOption, toggleSeatArt, typeQuery } from 'test/e2e/driver/cards';
import { downloadCardData, setOffline } from 'test/e2e/driver/catalog';
import { forgetPrinter } from 'test/e2e/driver/printer';

const IMAGE_DELAY = { delayMs: 2000 };

async function showCard(app, name) {
    await app.openPage('CardIndex');
    await openCard(app, name);
}

async function showSet(app, name) {
    await app.openPage('CardIndex');
    await openSet(app, name);
}

function findLongestText(texts) {
    return texts.reduce((longest, text) => (text.length > longest.length ? text : longest));
}

export default {
    async index(app, captureScreenshot) {
        await app.openPage('CardIndex');
        await captureScreenshot('noData');
        await downloadCardData(app);
        await captureScreenshot('', IMAGE_DELAY);
        await typeQuery(app, 'creature');
        await selectOption(app, 'Mana value');
        await captureScreenshot('typeSearch', IMAGE_DELAY);
        await typeQuery(app, 'shivvan dargon');
        await captureScreenshot('suggestions', IMAGE_DELAY);
        await typeQuery(app, 'zzzz');
        await captureScreenshot('noResults');
        await app.openPage('CardDetail', { cardId: 'unknown' });
        await captureScreenshot('missingCard');
    },

    async detail(app, captureScreenshot) {
        await downloadCardData(app);
        await showCard(app, 'Shivan Dragon');
        await captureScreenshot('', IMAGE_DELAY);
        await getPrintingTiles(app, 'card-detail').last().scrollIntoViewIfNeeded();
        await captureScreenshot('printings');
        await selectOption(app, 'Art only');
        await captureScreenshot('artOnly', IMAGE_DELAY);
        await selectOption(app, 'Text only');
        await app.tapButton('Print');
        await captureScreenshot('textOnly', IMAGE_DELAY);
        await showCard(app, 'Orla, Tide Caller');
        await app.findText('Print one of each').scrollIntoViewIfNeeded();
        await captureScreenshot('tokens', IMAGE_DELAY);
        await showCard(app, 'Siege of Cinder Gate // Gatebreaker Giant');
        await captureScreenshot('battle', IMAGE_DELAY);
        await showCard(app, 'Unrevealed Sphinx');
        await captureScreenshot('noImage');
        await setOffline(app, true);
        await showCard(app, 'Ebb // Glow');
        await captureScreenshot('offline', IMAGE_DELAY);
        await app.tapButton('Use as a seat background');
        await captureScreenshot('offlineSeatArt', IMAGE_DELAY);
    },

    async seatArt(app, captureScreenshot) {
        await downloadCardData(app);
        await showCard(app, 'Village Lamplighter // Moonlit Prowler');
        await captureScreenshot('card', IMAGE_DELAY);
        await app.tapButton('Use as a seat background');
        await toggleSeatArt(app, 1);
        await selectOption(app, 'Moonlit Prowler');
        await toggleSeatArt(app, 4);
        await captureScreenshot('picker', IMAGE_DELAY);
        await app.openPage('Board');
        await captureScreenshot('board');
        await app.page.evaluate(() => {
            window.preview.managers.navigation.openOverlay('SeatDetail', { seatIndex: 0 });
        });
        await app.page.getByRole('button', { name: 'Remove background' }).scrollIntoViewIfNeeded();
        await captureScreenshot('seatDetail');
    },

    async sets(app, captureScreenshot) {
        await downloadCardData(app);
        await showSet(app, 'Starfarers');
        await captureScreenshot('noBooster');
        await typeQuery(app, 'zzzz');
        await captureScreenshot('noCards');
        await app.tapButton('Back');
        await typeQuery(app, 'zzzz');
        await captureScreenshot('noResults');
        await app.tapButton('Show all sets');
        await captureScreenshot();
        await showSet(app, 'Ember Peaks');
        await captureScreenshot('list', IMAGE_DELAY);
        await app.tapButton('Print booster');
        await captureScreenshot('booster', IMAGE_DELAY);
        await forgetPrinter(app);
        await app.tapButton('Print 15');
        await captureScreenshot('boosterQueued');
    },

    // Set CARD_DATA_PATH to a Scryfall bulk file to see the longest real names.
    async longNames(app, captureScreenshot) {
        await downloadCardData(app);
        const { ids, names } = await app.page.evaluate(() =>
            window.preview.managers.catalog.loadCardList().then((list) => ({ ids: list.ids, names: list.names }))
        );
        const sets = await app.page.evaluate(() => window.preview.managers.catalog.loadSets());
        await showCard(app, findLongestText(names));
        await captureScreenshot('card');
        await app.tapButton('Back');
        await captureScreenshot('cardRow');
        await showSet(app, findLongestText(sets.map(({ name }) => name)));
        await captureScreenshot('set');
        await app.tapButton('Back');
        await captureScreenshot('setRow');
        await app.openPage('CardPrintings', { cardId: ids[names.indexOf('Forest')] });
        await captureScreenshot('printings', IMAGE_DELAY);
        await typeQuery(app, 'zzzz');
        await captureScreenshot('noPrintings');
    }
};
