import * as v from 'valibot';

import { USER_FORMAT_VERSION } from 'Constants/storage';
import { gameEventSchema } from 'Domain/Game/events';
import { gameSetupSchema } from 'Domain/Game/game';
import { decodeUtf8 } from 'Utils/encoding';

// The log is JSON Lines: a header with the game's setup, then one record per history action.
// A record starts with its line break, so a torn line never joins the record that is appended after it.
// Records are numbered from 0, which exposes a lost record and lets the reader skip one that a retry wrote twice.

const recordSchema = v.variant('type', [
    v.object({ sequence: v.number(), type: v.literal('apply'), event: gameEventSchema }),
    v.object({ sequence: v.number(), type: v.picklist(['undo', 'redo']) })
]);

export function encodeLogHeader(setup) {
    return JSON.stringify({ formatVersion: USER_FORMAT_VERSION, setup });
}

export function encodeLogRecord(sequence, action) {
    return `\n${JSON.stringify({ sequence, ...action })}`;
}

/** Returns null for a torn line, which is incomplete JSON or ends inside a UTF-8 character. */
function parseLine(binaryLine) {
    try {
        return JSON.parse(decodeUtf8(binaryLine));
    } catch {
        return null;
    }
}

/**
 * @param {string} binaryString The file's content, one byte per character.
 * @returns {{ setup: object, actions: object[] } | { problemKind: 'unreadable' | 'newerVersion' }}
 */
export function decodeGameLog(binaryString) {
    const [header, ...records] = binaryString.split('\n').map(parseLine);
    if (header?.formatVersion > USER_FORMAT_VERSION) return { problemKind: 'newerVersion' };
    const setupResult = v.safeParse(gameSetupSchema, header?.setup);
    if (!setupResult.success) return { problemKind: 'unreadable' };

    const actions = [];
    for (const record of records) {
        if (record === null) continue;
        if (!v.is(recordSchema, record) || record.sequence > actions.length) return { problemKind: 'unreadable' };
        if (record.sequence === actions.length) actions.push(record);
    }
    return { setup: setupResult.output, actions };
}
