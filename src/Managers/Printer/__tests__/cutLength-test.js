import { createTestApp } from 'test/createTestApp';
import { waitForQueue } from 'test/waitForQueue';

/** Prints two test pieces on the simulated cutter, whose blade is 9.5 mm from its head. */
async function measureTestPieces(printerChanges) {
    const app = await createTestApp();
    const request = { title: 'Test print', thumbnail: null, content: { type: 'test' } };
    await app.managers.printer.updatePrinter(printerChanges);

    app.managers.printQueue.enqueueJobs([request, request]);
    await waitForQueue(app);

    return app.printerSimulator.getPieces().map(({ isCut, lengthMm }) => isCut && lengthMm);
}

it.each([
    ['card', 88],
    ['sleeve', 91]
])('cuts each %s piece to %i mm', async (cutSize, lengthMm) => {
    expect(await measureTestPieces({ cutSize })).toEqual([lengthMm, lengthMm]);
});

it('cuts pieces too long by as much as cutterOffsetMm is too small', async () => {
    expect(await measureTestPieces({ cutterOffsetMm: 7 })).toEqual([90.5, 90.5]);
});
