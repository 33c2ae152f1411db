import { colors } from 'res/themes';
import { rarityColors } from 'res/themes/cards';
import { i18n } from 'Utils/i18n';

export function joinFacts(facts) {
    return facts.filter(Boolean).join(' · ');
}

/** A rarity that Scryfall adds later is shown as it is. */
export function describeRarity(rarity) {
    return i18n.t(`cards.rarities.${rarity}`, { defaultValue: rarity });
}

export function getRarityColor(rarity) {
    return rarityColors[rarity] ?? colors.textSecondary;
}

export function describeCollectorNumber({ collectorNumber }) {
    return collectorNumber && i18n.t('cards.collectorNumber', { number: collectorNumber });
}

function describeReleaseMonth(releasedAt) {
    const date = new Date(releasedAt);
    return Number.isNaN(date.getTime()) ? '' : i18n.t('cards.sets.releaseMonth', { date });
}

/** Returns a line such as "Aug 2024 · 281 cards". */
export function describeSet({ releasedAt, cardCount, isDigital }) {
    return joinFacts([
        describeReleaseMonth(releasedAt),
        i18n.t('cards.cardCount', { count: cardCount }),
        isDigital && i18n.t('cards.sets.digital')
    ]);
}
