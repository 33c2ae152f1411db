import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';

import { BluetoothPairing } from './BluetoothPairing';
import { NetworkPairing } from './NetworkPairing';
import { PairedPrinter } from './PairedPrinter';
import { usePairing } from './usePairing';
import { useManagers, useManagerState } from 'App/AppContext';
import { ListPanel, ListRow, Page } from 'Interface/Components';

export function PrinterSetup() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    const pairing = usePairing();

    // A new key resets the scan, the form and the scroll position, which brings the newly paired printer into view.
    return (
        <Page key={pairing.successCount} title={t('printer.setup.title')} testID='printer-setup'>
            {printer && <PairedPrinter printer={printer} pairing={pairing} />}
            <BluetoothPairing pairing={pairing} />
            <NetworkPairing pairing={pairing} />
            <ListPanel>
                <ListRow
                    icon={ShoppingBag}
                    title={t('printer.setup.shoppingGuide')}
                    onPress={() => navigation.openPage('ShoppingGuide')}
                />
            </ListPanel>
        </Page>
    );
}
