import { memo } from 'react';

import { PrintingTile } from '../PrintingTile';
import { useManagers } from 'App/AppContext';
import { describeCollectorNumber } from 'Interface/format/describePrinting';
import { colors } from 'res/themes';

/** Selects one `printing` of `card` on the card's page. */
export const PrintingChoice = memo(({ card, printing, isSelected, width }) => {
    const { navigation } = useManagers();

    return (
        <PrintingTile
            aria-selected={isSelected}
            thumbnail={printing.images[0]?.small ?? null}
            face={card.faces[0]}
            title={printing.setName}
            caption={`${printing.setCode.toUpperCase()} ${describeCollectorNumber(printing)}`}
            rarity={printing.rarity}
            outlineColor={isSelected ? colors.highlight : null}
            width={width}
            onPress={() => navigation.openPage('CardDetail', { cardId: card.id, printingId: printing.printingId })}
        />
    );
});
