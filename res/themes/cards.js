import { colors, seatColors } from './main';

/** From the rarest. */
export const rarityColors = {
    mythic: seatColors[0].light,
    rare: colors.warning,
    uncommon: '#BFE3F5',
    common: colors.textSecondary,
    special: colors.accentEnd,
    bonus: colors.favorite
};

/** Covers a seat's art. White text keeps a contrast of 4.5:1 on it, even over white art. */
export const seatArtScrim = '#06071F91';
