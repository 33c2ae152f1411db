import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { BOOSTER_CARD_COUNT } from 'Domain/Cards/booster';
import { estimatePrintRun } from 'Domain/Printing/estimatePrintRun';
import { ButtonRow, Text } from 'Interface/Components';

const MM_PER_METER = 1000;
const MS_PER_MINUTE = 60000;

function PrintEstimate({ printer, cardCount, headerCount }) {
    const { t } = useTranslation();
    const { lengthMm, durationMs } = estimatePrintRun(printer, { cardCount, headerCount });
    const values = {
        cards: cardCount,
        paper: t('chaosDraft.estimate.meters', { meters: lengthMm / MM_PER_METER }),
        time: t('chaosDraft.estimate.minutes', { minutes: Math.ceil(durationMs / MS_PER_MINUTE) })
    };

    return (
        <View testID='draft-estimate' style={styles.estimate}>
            {Object.entries(values).map(([name, value]) => (
                <View key={name} accessible style={styles.fill}>
                    <Text
                        variant='numeral'
                        isCentered
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.estimateValue}
                    >
                        {value}
                    </Text>
                    <Text variant='caption' color='textSecondary' isCentered>
                        {t(`chaosDraft.estimate.${name}`)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

/** The cost of printing `packCount` packs, and the buttons that deal them on paper or on screen. */
export function DealControls({ packCount }) {
    const { t } = useTranslation();
    const { chaosDraft, navigation } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    const isDealing = useManagerState('chaosDraft', (state) => state.isDealing);
    const cardCount = packCount * BOOSTER_CARD_COUNT;
    const screenButton = {
        label: t('chaosDraft.draftOnScreen'),
        isDisabled: isDealing,
        onPress: chaosDraft.startScreenDraft
    };
    const printButton = {
        label: t('chaosDraft.print'),
        icon: Printer,
        isBusy: isDealing,
        onPress: chaosDraft.printDraft
    };
    const pairButton = { label: t('chaosDraft.pairPrinter'), onPress: () => navigation.openPage('PrinterSetup') };
    const [secondaryButton, primaryButton] = printer ? [screenButton, printButton] : [pairButton, screenButton];

    return (
        <>
            {printer ? (
                <PrintEstimate printer={printer} cardCount={cardCount} headerCount={packCount} />
            ) : (
                <Text variant='caption' color='textSecondary' isCentered>
                    {t('chaosDraft.estimate.noPrinter', { cardCount })}
                </Text>
            )}
            <ButtonRow buttons={[{ ...secondaryButton, variant: 'secondary' }, primaryButton]} />
        </>
    );
}
