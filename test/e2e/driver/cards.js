export const getCardNames = (app) => app.page.getByTestId('card-name');
export const getPrintingTiles = (app, pageTestId) => app.page.getByTestId(pageTestId).getByTestId('printing-tile');

export function typeQuery(app, query) {
    return app.page.getByRole('searchbox').fill(query);
}

export function selectOption(app, name) {
    return app.page.getByRole('radio', { name, exact: true }).tap();
}

/** Starts on the card index. */
export async function openCard(app, name) {
    await typeQuery(app, name);
    await app.page.getByTestId('card-list').getByText(name, { exact: true }).tap();
    await app.page.getByTestId('card-detail').waitFor();
}

/** Starts on the card index. */
export async function openSet(app, name) {
    await app.tapButton('Sets & boosters');
    await app.page.getByTestId('set-index').getByRole('searchbox').fill(name);
    await app.page.getByTestId('set-row').getByText(name, { exact: true }).tap();
    await getPrintingTiles(app, 'set-detail').first().waitFor();
}

/** Starts in the seat background dialog. */
export function toggleSeatArt(app, seatNumber) {
    return app.page.getByRole('checkbox', { name: `Seat ${seatNumber}` }).tap();
}

/** Waits for `count` done jobs, and returns them oldest first. */
export async function waitForDoneJobs(app, count) {
    const doneJobs = await app.page.waitForFunction((expectedCount) => {
        const queue = window.preview.managers.printQueue.store.getState();
        return queue.doneJobs.length === expectedCount && queue.doneJobs;
    }, count);
    return (await doneJobs.jsonValue()).reverse();
}
