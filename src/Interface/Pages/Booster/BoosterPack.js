import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import styles from './style';
import { useBoosterPack } from './useBoosterPack';
import { ButtonRow, CardGrid, Page } from 'Interface/Components';
import { getRarityColor } from 'Interface/format/describePrinting';
import { useScrollReset } from 'Interface/hooks/useScrollReset';
import { PrintProgress, SetCardTile, SetSummary } from 'Interface/Widgets';

/** Reverses the spells of `booster`, so that the rare is in view first. The basic land stays last. */
function orderForDisplay(booster) {
    return [...booster.slice(0, -1).reverse(), ...booster.slice(-1)];
}

export function BoosterPack({ set, setCards }) {
    const { t } = useTranslation();
    const { booster, requestId, printPack, redrawPack } = useBoosterPack(setCards);
    const gridRef = useScrollReset(booster);
    const displayedCards = orderForDisplay(booster);

    const redrawButton = { variant: 'secondary', icon: Shuffle, label: t('cards.booster.redraw'), onPress: redrawPack };
    const printButton = requestId
        ? { icon: Check, label: t('cards.booster.queued'), isDisabled: true }
        : { icon: Printer, label: t('cards.booster.print', { count: booster.length }), onPress: printPack };
    const footer = (
        <>
            {requestId && <PrintProgress requestId={requestId} />}
            <ButtonRow buttons={[redrawButton, printButton]} />
        </>
    );

    function renderCard(setCard, width) {
        const outlineColor = setCard === displayedCards[0] ? getRarityColor(setCard.rarity) : null;
        return <SetCardTile setCard={setCard} outlineColor={outlineColor} width={width} />;
    }

    return (
        <Page testID='booster' title={t('cards.booster.title')} footer={footer} isScrollable={false} isWide>
            <CardGrid
                ref={gridRef}
                data={displayedCards}
                renderCard={renderCard}
                ListHeaderComponent={<SetSummary set={set} style={styles.header} />}
            />
        </Page>
    );
}
