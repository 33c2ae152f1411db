/** Large type grows less than body text, as in the system's own text styles. */
export const MAX_FONT_SCALES_BY_VARIANT = { title: 1.25, heading: 1.4 };

/** The limit for a control that shares its row with other text. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
