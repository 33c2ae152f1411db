const MAX_MOMIR_MANA_VALUE = 16;

export const MOMIR_MANA_VALUES = Array.from({ length: MAX_MOMIR_MANA_VALUE + 1 }, (_, manaValue) => manaValue);
