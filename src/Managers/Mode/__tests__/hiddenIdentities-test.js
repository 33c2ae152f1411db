import { createIdentityFace } from '../describeIdentity';
import { getSimulatedPrinter } from 'dev/printerSimulator';
import { listHistoryEntries } from 'Domain/Game/history';
import { IDENTITY_IDS } from 'Domain/Modes/treachery';
import { MAX_CUTTER_OFFSET_MM, PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { createModeFixture } from 'test/createModeFixture';
import { createTestApp } from 'test/createTestApp';

const HIDDEN_IDENTITIES = ['guardian', 'assassin', 'traitor'].flatMap((role) =>
    [...IDENTITY_IDS[role], null].map((identityId) => ({ role, identityId }))
);

async function startTreachery(role) {
    const fixture = await createModeFixture({ mode: 'treachery' });
    fixture.printQueue.pauseQueue();
    const seatIndex = fixture.getModeState().identities.findIndex((identity) => identity.role === role);
    return { ...fixture, seatIndex, seatNumber: seatIndex + 1 };
}

it.each([
    ...Object.keys(PRINTER_PROFILES).map((profileId) => [profileId, {}]),
    ['epson-tm-m30', { cutterOffsetMm: MAX_CUTTER_OFFSET_MM }]
])('prints every hidden identity as one piece of equal length on %s %j', async (profileId, changes) => {
    const { printer, prints } = (await createTestApp()).managers;
    await printer.connectPrinter({ ...getSimulatedPrinter(profileId), ...changes });

    const heights = [];
    for (const face of HIDDEN_IDENTITIES.map(createIdentityFace)) {
        const { rasters } = await prints.renderContent({ type: 'identity', face, flapLabel: 'Seat 1' });
        heights.push(...rasters.map(({ height }) => height));
    }

    expect(heights).toEqual(Array(HIDDEN_IDENTITIES.length).fill(heights[0]));
});

it('queues a hidden identity as a secret job that names only the seat', async () => {
    const { modes, getJobs, seatIndex, seatNumber } = await startTreachery('traitor');

    modes.printIdentity(seatIndex);

    expect(getJobs()).toMatchObject([
        { title: `Identity for seat ${seatNumber}`, isSecret: true, content: { flapLabel: `Seat ${seatNumber}` } }
    ]);
});

it('prints the Leader without a flap', async () => {
    const { modes, getJobs, seatIndex } = await startTreachery('leader');

    modes.printIdentity(seatIndex);

    expect(getJobs()).toMatchObject([{ content: { flapLabel: null, face: { typeLine: 'Identity — Leader' } } }]);
});

it('speaks a role when its player unveils it', async () => {
    const { adapters, modes, seatIndex, seatNumber } = await startTreachery('guardian');

    modes.unveilIdentity(seatIndex);

    expect(adapters.speechSynthesizer.spokenTexts.at(-1)).toBe(`Seat ${seatNumber} unveils. Guardian.`);
});

it('leaves no role in the history after an unveiling is undone', async () => {
    const { game, modes, seatIndex } = await startTreachery('traitor');
    modes.unveilIdentity(seatIndex);

    game.undoEvent();

    const [{ event }] = listHistoryEntries(game.store.getState().history);
    expect(event.payload).toEqual({ seatIndex });
});
