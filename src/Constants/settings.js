export const DEAL_MODES = ['shuffle', 'random', 'sequential'];
export const DITHER_STRENGTHS = ['low', 'medium', 'high'];
export const STARTING_LIFE_TOTALS = [20, 30, 40];
