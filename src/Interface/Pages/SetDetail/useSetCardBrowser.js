import { useMemo, useState } from 'react';

import { createItemSearch } from 'Domain/Cards/Search/nameSearch';
import { rarityColors } from 'res/themes/cards';

function listRarities(setCards) {
    const presentRarities = new Set(setCards.map(({ rarity }) => rarity));
    return Object.keys(rarityColors).filter((rarity) => presentRarities.has(rarity));
}

export function useSetCardBrowser(setCards) {
    const [query, setQuery] = useState('');
    const [rarity, setRarity] = useState('all');

    const rarities = useMemo(() => listRarities(setCards), [setCards]);
    const searchSetCards = useMemo(
        () => createItemSearch(setCards, ({ name, collectorNumber }) => `${name} ${collectorNumber}`),
        [setCards]
    );
    const matches = useMemo(
        () => searchSetCards(query).filter((setCard) => rarity === 'all' || setCard.rarity === rarity),
        [searchSetCards, query, rarity]
    );

    function clearFilters() {
        setQuery('');
        setRarity('all');
    }

    return { query, setQuery, rarities, rarity, setRarity, matches, clearFilters };
}
