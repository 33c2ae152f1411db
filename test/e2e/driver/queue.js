import { getCenterPoint } from './createTouchScreen';

const DRAG_STEP_COUNT = 10;

/** Calls the print queue manager's method `methodName`. */
export function callPrintQueue(app, methodName, ...methodArguments) {
    return app.page.evaluate(({ name, values }) => window.preview.managers.printQueue[name](...values), {
        name: methodName,
        values: methodArguments
    });
}

/** Enqueues `quantity` copies of each token in `tokenNames`. The card data must be downloaded. */
export function enqueueTokens(app, tokenNames, quantity = 1) {
    return app.page.evaluate(
        ({ names, options }) => {
            const { cards, printQueue } = window.preview.managers;
            const ids = names.map((name) => cards.store.getState().tokens.find(({ face }) => face.name === name).id);
            return Promise.all(ids.map(cards.loadCard)).then((tokens) =>
                tokens.forEach((token) => printQueue.printCard(token, options))
            );
        },
        { names: tokenNames, options: { quantity } }
    );
}

export function waitForJobStart(app) {
    return app.page.waitForFunction(
        () => window.preview.managers.printQueue.store.getState().jobs[0]?.status === 'printing'
    );
}

export function getJobTitles(app) {
    return app.page.getByTestId('job-row').getByTestId('job-title').allTextContents();
}

export function getDoneJobStatuses(app) {
    return app.page.getByTestId('done-job-row').getByTestId('job-status').allTextContents();
}

/** Holds the drag handle of the row at `sourceIndex` over the row at `targetIndex`, without lifting the finger. */
export async function dragJob(app, sourceIndex, targetIndex) {
    const rows = app.page.getByTestId('job-row');
    const { x, y } = await getCenterPoint(rows.nth(sourceIndex).getByTestId('drag-handle'));
    const distance = (await getCenterPoint(rows.nth(targetIndex))).y - y;

    await app.touch.pressPoints([{ x, y }]);
    await app.page.getByTestId('dragged-job-row').waitFor();
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
        await app.touch.movePoints([{ x, y: y + (distance * step) / DRAG_STEP_COUNT }]);
    }
}
