import { createUserStorage } from '../../createUserStorage';
import { openGameLog } from '../gameLog';
import { encodeLogHeader, encodeLogRecord } from '../gameLogFormat';
import { createFileAdapter } from 'Platform/createFileAdapter';
import { createFakeFileSystem } from 'test/fakes/createFakeFileSystem';
import { createLifeEvent, GAME_SETUP } from 'test/gameEvents';
import { encodeUtf8 } from 'Utils/encoding';

const LOG_PATH = '/data/files/user/game.jsonl';
const HEADER = encodeLogHeader(GAME_SETUP);
const LIFE_ACTION = { type: 'apply', event: { ...createLifeEvent(0, -1), time: 0 } };
const ONE_RECORD_LOG = HEADER + encodeLogRecord(0, LIFE_ACTION);

let fileSystem;
let problemKinds;

function openLog() {
    const adapters = { files: createFileAdapter(fileSystem), clock: { getTime: () => 7 } };
    return openGameLog(
        adapters,
        createUserStorage(adapters, ({ kind }) => problemKinds.push(kind))
    );
}

async function loadActionTypes() {
    return (await openLog().loadLog()).actions.map((action) => action.type);
}

beforeEach(async () => {
    fileSystem = createFakeFileSystem();
    problemKinds = [];
    await fileSystem.mkdir('/data/files/user');
});

it('appends one line per action', async () => {
    fileSystem.entries.set(LOG_PATH, ONE_RECORD_LOG);
    const log = openLog();
    await log.loadLog();

    await log.appendAction({ type: 'undo' });

    expect(fileSystem.entries.get(LOG_PATH)).toBe(`${ONE_RECORD_LOG}\n{"sequence":1,"type":"undo"}`);
});

it('restores non-ASCII text in the mode state', async () => {
    const log = openLog();
    await log.loadLog();

    log.resetLog({ ...GAME_SETUP, modeState: { name: 'Æther — 森' } });
    await log.flushData();

    expect((await openLog().loadLog()).setup.modeState).toEqual({ name: 'Æther — 森' });
});

describe.each([
    ['inside its JSON', '\n{"sequence":1,"ty'],
    ['inside a character', encodeUtf8('\n{"sequence":1,"name":"森').slice(0, -1)],
    ['into zero bytes', '\n\0\0\0\0']
])('a last line that is torn %s', (description, tornLine) => {
    beforeEach(() => fileSystem.entries.set(LOG_PATH, ONE_RECORD_LOG + tornLine));

    it('is skipped without a report', async () => {
        expect(await loadActionTypes()).toEqual(['apply']);
        expect(problemKinds).toEqual([]);
    });

    it('does not corrupt the next record', async () => {
        const log = openLog();
        await log.loadLog();

        await log.appendAction({ type: 'undo' });

        expect(await loadActionTypes()).toEqual(['apply', 'undo']);
    });
});

it.each([
    ['an empty file', 'unreadable', ''],
    ['a header that is not JSON', 'unreadable', '\xff\xfe'],
    ['an invalid setup', 'unreadable', encodeLogHeader({ ...GAME_SETUP, playerCount: 99 })],
    ['a missing record', 'unreadable', ONE_RECORD_LOG + encodeLogRecord(2, LIFE_ACTION)],
    ['an unknown event kind', 'unreadable', ONE_RECORD_LOG.replace('changeLife', 'constructor')],
    ['a newer format version', 'newerVersion', '{"formatVersion":99}']
])('archives and reports %s', async (description, expectedKind, content) => {
    fileSystem.entries.set(LOG_PATH, content);

    expect(await openLog().loadLog()).toBeNull();

    expect(problemKinds).toEqual([expectedKind]);
    expect(fileSystem.entries.get(`${LOG_PATH}.${expectedKind}-7`)).toBe(content);
});

it('does not overwrite a file that could not be archived', async () => {
    fileSystem.entries.set(LOG_PATH, 'invalid');
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));
    const log = openLog();
    await log.loadLog();

    log.resetLog(GAME_SETUP);
    await log.flushData();

    expect(fileSystem.entries.get(LOG_PATH)).toBe('invalid');
});

it('reports a failed append', async () => {
    fileSystem.entries.set(LOG_PATH, HEADER);
    const log = openLog();
    await log.loadLog();
    fileSystem.faults.isDiskFull = true;

    expect(await log.appendAction(LIFE_ACTION)).toBe(false);

    expect(problemKinds).toEqual(['saveFailed']);
});
