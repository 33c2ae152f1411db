import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintingTile } from '../PrintingTile';
import { useManagers } from 'App/AppContext';
import { describeCollectorNumber, describeRarity } from 'Interface/format/describePrinting';

/** Opens the printing of a SetCard. */
export const SetCardTile = memo(({ setCard, outlineColor, width }) => {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { cardId, printingId, name, rarity, thumbnail, isBasicLand } = setCard;
    const rarityText = isBasicLand ? t('cards.basicLand') : describeRarity(rarity);

    return (
        <PrintingTile
            thumbnail={thumbnail}
            face={{ name, typeLine: '', text: '', power: null }}
            title={name}
            caption={`${rarityText} ${describeCollectorNumber(setCard)}`}
            rarity={rarity}
            outlineColor={outlineColor}
            width={width}
            onPress={() => navigation.openPage('CardDetail', { cardId, printingId })}
        />
    );
});
