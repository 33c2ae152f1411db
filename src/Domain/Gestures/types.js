/**
 * @typedef {object} Pointer One finger on the board. Each phase adds its own properties.
 * @property {number} id
 * @property {'press' | 'hold' | 'stroke' | 'drag' | 'slide' | 'dial' | 'microphone' | 'inert' | 'consumed'} phase
 * @property {import('./geometry').Point} startPoint
 * @property {import('./geometry').Point} point
 * @property {number} startTime
 * @property {number} groupTime The start time of the first pointer that landed together with this one.
 * @property {boolean} hasMoved Whether it has ever left the tap tolerance.
 * @property {number | null} sourceIndex The seat where its damage drag began, or null if it has never been a drag.
 * @property {number | null} deadline The time at which the phase's `onDeadline` runs.
 *
 * @typedef {object} Strip An open amount selector. A seat has at most one.
 * @property {number} seatIndex
 * @property {import('Domain/Game/stats').Stat} stat
 * @property {boolean} isAttack It selects new damage and a partner. Otherwise it edits the stat's total.
 * @property {number} amount The signed change that a release commits.
 * @property {number | null} pointerId The sliding pointer, or null while the strip is idle.
 *
 * @typedef {object} Gesture A recognized input.
 * @property {string} type
 * @property {{ kind: string, payload: object }} [event] The game event that it requests.
 * @property {number} [seatIndex]
 *
 * @typedef {object} Transition The result of a phase handler. An omitted property changes nothing.
 * @property {Partial<Pointer>} [pointer]
 * @property {Strip[]} [strips]
 * @property {Gesture[]} [gestures]
 */

export {};
