export const colors = {
    background: '#06071F',
    surface: '#171A42',
    inset: '#0E1033',
    border: '#2A2E60',
    selected: '#3B3F86',
    scrim: '#06071FD9',
    transparent: '#00000000',
    white: '#FFFFFF',
    black: '#000000',

    textPrimary: '#F3F2FF',
    textSecondary: '#A9ADD0',
    textOnAccent: '#0B0C30',

    accentStart: '#8E93FF',
    accentEnd: '#D9A0FF',
    link: '#C3C6FF',
    highlight: '#8CF0FF',

    success: '#7BE8B0',
    warning: '#FFD66B',
    danger: '#FF8C9A',
    favorite: '#FF7FAE',
    successSurface: '#10303A',
    warningSurface: '#33282A',
    dangerSurface: '#3A1430'
};

/** Indexed by seat index. */
export const seatColors = [
    { light: '#FF9E7A', middle: '#B8382F', dark: '#40122A' },
    { light: '#7FD8FF', middle: '#1767B8', dark: '#0E1F52' },
    { light: '#8DF0B8', middle: '#12805F', dark: '#08303A' },
    { light: '#D9A8FF', middle: '#7437C4', dark: '#261456' },
    { light: '#FFDD7A', middle: '#A86A10', dark: '#3D2418' },
    { light: '#FF9CCB', middle: '#B52A76', dark: '#3C1140' },
    { light: '#B9C4E8', middle: '#4B5890', dark: '#1A1F45' },
    { light: '#D3F07A', middle: '#5E7F14', dark: '#1E2E22' }
];

/** Each value is both the PostScript name that iOS needs and the file name that Android needs. */
export const fonts = {
    regular: 'HindVadodara-Regular',
    semiBold: 'HindVadodara-SemiBold',
    numeral: 'BarlowSemiCondensed-Medium',
    numeralBold: 'BarlowSemiCondensed-Bold',
    display: 'VT323-Regular'
};

export const radii = { button: 8, panel: 16, seat: 26, pill: 999 };

export const sizes = {
    pagePadding: 24,
    touchTarget: 44,
    control: 50,
    header: 60,
    maxTextWidth: 640,
    maxFontScale: 1.6
};

export const durations = { fast: 150, normal: 220 };
