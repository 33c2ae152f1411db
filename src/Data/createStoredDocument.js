import { parse } from 'valibot';

import { USER_FORMAT_VERSION } from 'Constants/storage';

/**
 * @typedef {object} TextStorage The location of one document.
 * @property {string} name
 * @property {() => Promise<string | null>} readText Resolves null when nothing is stored.
 * @property {(text: string) => Promise<void>} replaceText A crash leaves the previous or the new text, and a
 * rejection leaves the previous text.
 * @property {(suffix: string) => Promise<void>} archiveText Moves the stored text to the name plus `suffix`.
 *
 * @typedef {{ kind: 'unreadable' | 'newerVersion' | 'saveFailed', name: string }} StorageProblem
 */

/**
 * One versioned JSON document of the player's data, validated by the valibot `schema` when it is read.
 *
 * @param {{ storage: TextStorage, schema: object, clock: object, onProblem: (problem: StorageProblem) => void }} options
 */
export function createStoredDocument({ storage, schema, clock, onProblem }) {
    let isWritable = false;
    let unsavedEnvelope = null;
    let lastWrite = Promise.resolve(true);

    async function readDocument() {
        try {
            const text = await storage.readText();
            if (text === null) return { data: null };
            const { formatVersion, data } = JSON.parse(text);
            if (formatVersion > USER_FORMAT_VERSION) return { data: null, problemKind: 'newerVersion' };
            return { data: parse(schema, data) };
        } catch {
            return { data: null, problemKind: 'unreadable' };
        }
    }

    /** Resolves the stored data, or null when there is none. Invalid content is archived and reported. */
    async function loadData() {
        const { data, problemKind } = await readDocument();
        if (!problemKind) {
            isWritable = true;
            return data;
        }
        onProblem({ kind: problemKind, name: storage.name });
        // Content that could not be archived must not be overwritten, so the document then stays read-only.
        isWritable = await storage.archiveText(`.${problemKind}-${clock.getTime()}`).then(
            () => true,
            () => false
        );
        return null;
    }

    async function writeUnsavedEnvelope() {
        const envelope = unsavedEnvelope;
        if (envelope === null) return true;
        try {
            if (!isWritable) throw new Error(`Document ${storage.name} is not loaded`);
            await storage.replaceText(JSON.stringify(envelope));
        } catch {
            onProblem({ kind: 'saveFailed', name: storage.name });
            return false;
        }
        if (unsavedEnvelope === envelope) unsavedEnvelope = null;
        return true;
    }

    /** Retries a failed save, if any. Resolves true when the latest data is stored. */
    function flushData() {
        lastWrite = lastWrite.then(writeUnsavedEnvelope);
        return lastWrite;
    }

    /** Writes run one at a time, and only the latest waiting `data` is written. Resolves false on failure. */
    function saveData(data) {
        unsavedEnvelope = { formatVersion: USER_FORMAT_VERSION, data };
        return flushData();
    }

    return { loadData, saveData, flushData };
}
