import { BOOSTER_CARD_COUNT, canFillBooster } from 'Domain/Cards/booster';
import { getRequestProgress } from 'Domain/Printing/Queue/selectors';
import { pickItem } from 'Utils/random';

/**
 * @typedef {{ code: string, name: string, releasedAt: string }} DraftSet
 *
 * @typedef {object} Draft
 * @property {number} playerCount
 * @property {number} roundCount The number of packs per player.
 * @property {DraftSet[]} sets One per pack, ordered by round and then by player.
 * @property {string | null} requestId The print request, when the packs are printed.
 * @property {import('Domain/Cards/types').SetCard[][] | null} packs The unopened packs, when they are drafted on screen.
 * @property {number[]} picks For each on-screen turn so far, the index of the card among those left in its pack.
 */

export const ROUND_COUNTS = [1, 2, 3, 4, 5, 6];

/** A pack prints as a header and its cards. */
const JOBS_PER_PACK = 1 + BOOSTER_CARD_COUNT;

const BOOSTER_SET_TYPES = ['core', 'expansion', 'masters', 'draft_innovation'];

const NON_ENGLISH_SET_CODES = ['4bb', 'bchr', 'fbb', 'ren', 'rin'];
/** Themed packs, a list of inserts and a recalled print run, which Scryfall files under the booster set types. */
const NON_DRAFT_SET_CODES = ['jmp', 'j22', 'j25', 'clu', 'plst', 'sum'];
const EXCLUDED_SET_CODES = [...NON_ENGLISH_SET_CODES, ...NON_DRAFT_SET_CODES];

/** Returns the DraftSet of each English paper set that was sold in boosters by `currentDate`, a YYYY-MM-DD string. */
export function listDraftSets(cardSets, currentDate) {
    return cardSets
        .filter((set) => BOOSTER_SET_TYPES.includes(set.type) && set.boosterCounts.common > 0 && canFillBooster(set))
        .filter((set) => !set.isDigital && !EXCLUDED_SET_CODES.includes(set.code) && set.releasedAt <= currentDate)
        .map(({ code, name, releasedAt }) => ({ code, name, releasedAt }));
}

/** Picks among the `draftSets` that occur least often in `usedSets`, so that a set repeats only after all others. */
function pickLeastUsedSet(draftSets, usedSets, random) {
    const useCounts = new Map();
    usedSets.forEach(({ code }) => useCounts.set(code, (useCounts.get(code) ?? 0) + 1));
    const getUseCount = ({ code }) => useCounts.get(code) ?? 0;
    const minUseCount = Math.min(...draftSets.map(getUseCount));
    const leastUsedSets = draftSets.filter((set) => getUseCount(set) === minUseCount);
    return pickItem(leastUsedSets, random);
}

/** Returns `draft.sets`, shortened or extended to one set per pack. `draftSets` is not empty. */
export function resizeSets({ playerCount, roundCount, sets }, draftSets, random) {
    const packCount = playerCount * roundCount;
    const resizedSets = sets.slice(0, packCount);
    while (resizedSets.length < packCount) resizedSets.push(pickLeastUsedSet(draftSets, resizedSets, random));
    return resizedSets;
}

/** Returns `sets` with another set at `packIndex`, unless `draftSets` has no other. */
export function replaceSet(sets, packIndex, draftSets, random) {
    const otherSets = draftSets.filter(({ code }) => code !== sets[packIndex].code);
    if (otherSets.length === 0) return sets;
    return sets.map((set, index) => (index === packIndex ? pickLeastUsedSet(otherSets, sets, random) : set));
}

export function getPackPosition({ playerCount }, packIndex) {
    return { roundIndex: Math.floor(packIndex / playerCount), playerIndex: packIndex % playerCount };
}

/** Players are numbered clockwise, so the player on the left is the next one. */
export function getPassDirection(roundIndex) {
    return roundIndex % 2 === 0 ? 'left' : 'right';
}

/** Clearing the queue keeps the job that is printing, so a request of one job is a cleared draft. */
export function isDraftInQueue({ requestId }, queue) {
    return getRequestProgress(queue, requestId).totalCount > 1;
}

/** Returns whether the draft is being picked on screen or still has jobs to print. */
export function isDraftInProgress({ packs, requestId }, unprintedJobs) {
    return packs !== null || unprintedJobs.some((job) => job.requestId === requestId);
}

/** Counts by the remaining headers, so that removing a card from a later pack does not change the result. */
export function countPrintedPacks({ sets, requestId }, unprintedJobs) {
    const contentTypes = unprintedJobs.filter((job) => job.requestId === requestId).map((job) => job.content.type);
    const waitingPackCount = contentTypes.filter((type) => type === 'header').length;
    const startedPackCount = contentTypes[0] === 'card' ? 1 : 0;
    return Math.max(0, sets.length - waitingPackCount - startedPackCount);
}

/** Returns the number of the draft's jobs that left `queue` without printing. */
export function countRemovedJobs({ sets, requestId }, queue) {
    return sets.length * JOBS_PER_PACK - getRequestProgress(queue, requestId).totalCount;
}
