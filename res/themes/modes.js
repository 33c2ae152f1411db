import { seatColors } from './main';

/** Each palette has the `light`, `middle` and `dark` of a seat color. */
export const modePalettes = {
    archenemy: seatColors[0],
    treachery: seatColors[3],
    planechase: seatColors[1],
    chaosDraft: seatColors[2]
};

export const roleColors = {
    archenemy: seatColors[0].light,
    leader: seatColors[4].light,
    guardian: seatColors[1].light,
    assassin: seatColors[0].light,
    traitor: seatColors[3].light
};
