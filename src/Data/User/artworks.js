import * as v from 'valibot';

import { DEAL_MODES } from 'Constants/settings';

const idListSchema = v.array(v.string());

const preferencesSchema = v.object({
    pins: v.array(v.object({ artworkId: v.string(), cardId: v.string() })),
    excludedArtworkIds: idListSchema,
    favorites: v.array(
        v.object({ artworkId: v.string(), cardId: v.string(), cardName: v.string(), favoritedAt: v.number() })
    )
});

const dealStatesSchema = v.record(
    v.string(),
    v.object({ mode: v.picklist(DEAL_MODES), dealtArtworkIds: idListSchema, nextArtworkId: v.nullable(v.string()) })
);

export const DEFAULT_ARTWORK_PREFERENCES = { pins: [], excludedArtworkIds: [], favorites: [] };

export function openArtworkPreferencesDocument(userStorage) {
    return userStorage.openJsonFile('artwork-preferences.json', preferencesSchema);
}

/** Holds one DealState per card id. */
export function openDealStatesDocument(userStorage) {
    return userStorage.openJsonFile('deal-states.json', dealStatesSchema);
}
