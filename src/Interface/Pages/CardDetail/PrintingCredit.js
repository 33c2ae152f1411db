import { describeCollectorNumber, describeRarity } from 'Interface/format/describePrinting';
import { ArtworkCredit } from 'Interface/Widgets';

export function PrintingCredit({ printing }) {
    const details = [describeCollectorNumber(printing), describeRarity(printing.rarity)];
    return <ArtworkCredit testID='printing-credit' artwork={printing} details={details} />;
}
