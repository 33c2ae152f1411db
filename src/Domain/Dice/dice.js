import { pickIndex, pickItem } from 'Utils/random';

export const DIE_SIDE_COUNTS = [4, 6, 8, 10, 12, 20, 100];

const COIN_FACES = ['heads', 'tails'];

export function pickDieValue(sideCount, random) {
    return pickIndex(sideCount, random) + 1;
}

export function pickCoinFace(random) {
    return pickItem(COIN_FACES, random);
}
