/** The frame of a custom token, by its color. */
export const frameColors = {
    W: { light: '#F6EFD2', dark: '#8F8560' },
    U: { light: '#A9D8F7', dark: '#1B5A9A' },
    B: { light: '#C9BFD3', dark: '#3A3046' },
    R: { light: '#F9B097', dark: '#A3352A' },
    G: { light: '#A5DDB4', dark: '#1C6B47' },
    multicolored: { light: '#F3DA8B', dark: '#9A7420' },
    colorless: { light: '#D3D7E4', dark: '#586080' }
};
