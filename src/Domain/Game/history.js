import { applyGameEvent } from './events';
import { createGame } from './game';

/**
 * @typedef {object} HistoryNode An entry of an immutable stack, so that every action takes constant time.
 * @property {import('./events').GameEvent} event
 * @property {import('./game').Game} game The state that popping this node restores.
 * @property {HistoryNode | null} next
 *
 * @typedef {object} History
 * @property {import('./game').Game} game The current state.
 * @property {number} cursor The number of applied events.
 * @property {HistoryNode | null} undoStack
 * @property {HistoryNode | null} redoStack
 *
 * @typedef {{ type: 'apply', event: import('./events').GameEvent } | { type: 'undo' | 'redo' }} HistoryAction
 */

/** @returns {History} */
export function createHistory(setup) {
    return { game: createGame(setup), cursor: 0, undoStack: null, redoStack: null };
}

function applyEvent(history, { event }) {
    const game = applyGameEvent(history.game, event);
    if (game === history.game) return history;
    const undoStack = { event, game: history.game, next: history.undoStack };
    return { game, cursor: history.cursor + 1, undoStack, redoStack: null };
}

function undoEvent(history) {
    if (!history.undoStack) return history;
    const { event, game, next } = history.undoStack;
    const redoStack = { event, game: history.game, next: history.redoStack };
    return { game, cursor: history.cursor - 1, undoStack: next, redoStack };
}

function redoEvent(history) {
    if (!history.redoStack) return history;
    const { event, game, next } = history.redoStack;
    const undoStack = { event, game: history.game, next: history.undoStack };
    return { game, cursor: history.cursor + 1, undoStack, redoStack: next };
}

const ACTION_REDUCERS = { apply: applyEvent, undo: undoEvent, redo: redoEvent };

/** Returns `history` itself when the HistoryAction changes nothing. */
export function reduceHistory(history, action) {
    return ACTION_REDUCERS[action.type](history, action);
}

function listNodes(stack) {
    const nodes = [];
    for (let node = stack; node; node = node.next) nodes.push(node);
    return nodes;
}

/** Returns `{ event, game, cursor, isUndone }` per event, newest first. `game` and `cursor` are those after it. */
export function listHistoryEntries(history) {
    const undoneEntries = listNodes(history.redoStack).map(({ event, game }, depth) => ({
        event,
        game,
        cursor: history.cursor + depth + 1,
        isUndone: true
    }));
    const appliedEntries = listNodes(history.undoStack).map(({ event }, depth, nodes) => ({
        event,
        game: depth === 0 ? history.game : nodes[depth - 1].game,
        cursor: history.cursor - depth,
        isUndone: false
    }));
    return [...undoneEntries.reverse(), ...appliedEntries];
}
