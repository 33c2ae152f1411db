import * as v from 'valibot';

import { DEAL_MODES, DITHER_STRENGTHS, STARTING_LIFE_TOTALS } from 'Constants/settings';

const settingsSchema = v.object({
    isVoiceFeedbackEnabled: v.optional(v.boolean(), true),
    isCrossoverAllowed: v.optional(v.boolean(), true),
    isLargeText: v.optional(v.boolean(), false),
    dealMode: v.optional(v.picklist(DEAL_MODES), 'shuffle'),
    ditherStrength: v.optional(v.picklist(DITHER_STRENGTHS), 'medium'),
    startingLife: v.optional(v.picklist(STARTING_LIFE_TOTALS), 40)
});

export const DEFAULT_SETTINGS = v.getDefaults(settingsSchema);

export function openSettingsDocument(userStorage) {
    return userStorage.openStorageKey('settings', settingsSchema);
}
