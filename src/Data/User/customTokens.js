import * as v from 'valibot';

const customTokensSchema = v.array(
    v.object({
        id: v.string(),
        name: v.string(),
        typeLine: v.string(),
        power: v.string(),
        toughness: v.string(),
        text: v.string(),
        colors: v.array(v.string()),
        photoPaths: v.array(v.string()),
        createdAt: v.number()
    })
);

export function openCustomTokensDocument(userStorage) {
    return userStorage.openJsonFile('custom-tokens.json', customTokensSchema);
}
