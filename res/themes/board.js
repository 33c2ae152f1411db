import { colors, seatColors } from './main';

export const boardColors = {
    seatBorder: '#FFFFFF24',
    chip: '#06071FD9',
    pressedHalf: '#FFFFFF1F',
    trailScrim: '#06071F73',
    panelScrim: '#06071FB3',
    sign: '#FFFFFFA6',
    idleLane: '#FFFFFF14',
    panelShadow: '#000000A6',
    dialTick: '#565BA6',
    defeatedLife: '#8487B3'
};

export const defeatedSeatColor = { light: '#24264A', middle: '#191B36', dark: '#12132B' };

export const statColors = {
    monarch: colors.warning,
    blessing: seatColors[4].light,
    poison: colors.success,
    energy: colors.highlight,
    experience: colors.accentEnd,
    rads: seatColors[7].light,
    taxA: seatColors[0].light,
    taxB: seatColors[5].light
};
