/** Returns a deterministic random source: a Weyl sequence passed through a 32-bit integer hash. */
export function createSeededRandom(seed = 1) {
    let state = seed;
    return function getRandomValue() {
        state = (state + 0x9e3779b9) | 0;
        let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
        hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
        return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
    };
}
