import * as v from 'valibot';

import { playerCountSchema } from 'Domain/Game/game';
import { ROUND_COUNTS } from 'Domain/Modes/chaosDraft';

const packCardSchema = v.object({
    cardId: v.string(),
    printingId: v.string(),
    name: v.string(),
    thumbnail: v.nullable(v.string())
});

const draftSchema = v.object({
    playerCount: playerCountSchema,
    roundCount: v.picklist(ROUND_COUNTS),
    sets: v.array(v.object({ code: v.string(), name: v.string(), releasedAt: v.string() })),
    requestId: v.nullable(v.string()),
    packs: v.nullable(v.array(v.array(packCardSchema))),
    picks: v.array(v.number())
});

export function openDraftDocument(userStorage) {
    return userStorage.openJsonFile('chaos-draft.json', draftSchema);
}
