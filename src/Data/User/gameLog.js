import { decodeGameLog, encodeLogHeader, encodeLogRecord } from './gameLogFormat';
import { createFileStorage } from '../createFileStorage';
import { USER_DIRECTORY } from 'Constants/storage';

const LOG_PATH = `${USER_DIRECTORY}/game.jsonl`;

/** Opens the append-only log of the current game. Unsaved lines stay in memory until a write succeeds. */
export function openGameLog({ files, clock }, userStorage) {
    // The file is read as a binary string, because decoding it whole would throw on one torn character.
    const readBinaryString = async (path) => atob(await files.readBase64(path));
    const storage = createFileStorage({ ...files, readText: readBinaryString }, LOG_PATH);

    let isWritable = false;
    let nextSequence = 0;
    let writeBuffer = { header: null, records: [] };
    let lastWrite = Promise.resolve(true);

    async function readLog() {
        try {
            const binaryString = await storage.readText();
            return binaryString === null ? null : decodeGameLog(binaryString);
        } catch {
            return { problemKind: 'unreadable' };
        }
    }

    /** Resolves whether the file was moved. One that was not must never be overwritten. */
    async function archiveLog(problemKind) {
        userStorage.reportProblem({ kind: problemKind, name: LOG_PATH });
        try {
            await storage.archiveText(`.${problemKind}-${clock.getTime()}`);
            return true;
        } catch {
            return false;
        }
    }

    /** Resolves `{ setup, actions }`, or null when no valid log is stored. */
    async function loadLog() {
        const log = await readLog();
        if (log?.problemKind) {
            isWritable = await archiveLog(log.problemKind);
            return null;
        }
        isWritable = true;
        nextSequence = log?.actions.length ?? 0;
        return log;
    }

    async function writeLines(buffer) {
        if (!isWritable) throw new Error(`Log ${LOG_PATH} is not loaded`);
        if (buffer.header !== null) {
            await storage.replaceText(buffer.header);
            buffer.header = null;
        }
        const recordCount = buffer.records.length;
        if (recordCount > 0) await storage.appendText(buffer.records.join(''));
        buffer.records.splice(0, recordCount);
    }

    async function drainWriteBuffer() {
        if (writeBuffer.header === null && writeBuffer.records.length === 0) return true;
        try {
            await writeLines(writeBuffer);
            return true;
        } catch {
            userStorage.reportProblem({ kind: 'saveFailed', name: LOG_PATH });
            return false;
        }
    }

    /** Writes run one at a time. Resolves true when every buffered line is stored. */
    function flushData() {
        lastWrite = lastWrite.then(drainWriteBuffer);
        return lastWrite;
    }

    /** Begins the log of a new game. The next write replaces the stored file atomically. */
    function resetLog(setup) {
        nextSequence = 0;
        writeBuffer = { header: encodeLogHeader(setup), records: [] };
    }

    function appendAction(action) {
        writeBuffer.records.push(encodeLogRecord(nextSequence++, action));
        return flushData();
    }

    return userStorage.registerDocument({ loadLog, resetLog, appendAction, flushData });
}
