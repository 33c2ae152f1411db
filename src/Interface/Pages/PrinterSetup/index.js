import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { BluetoothPairing } from './BluetoothPairing';
import { PairedPrinter } from './PairedPrinter';
import { useManagers, useManagerState } from 'App/AppContext';
import { ListPanel, ListRow, Page, Section } from 'Interface/Components';
import { usePairing } from 'Interface/hooks/usePairing';

export function PrinterSetup() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    const pairing = usePairing();
    // A new key resets the scan and the scroll position, which brings a newly paired printer into view.
    const pageKey = `${printer?.address} ${printer?.profileId}`;

    return (
        <Page key={pageKey} title={t('printer.setup.title')} testID='printer-setup'>
            {printer && <PairedPrinter printer={printer} pairing={pairing} />}
            <BluetoothPairing pairing={pairing} />
            <Section title={t('printer.network.title')}>
                <ListPanel>
                    <ListRow
                        icon={Wifi}
                        title={t('printer.network.enterAddress')}
                        subtitle={t('printer.network.sameNetwork')}
                        isDisabled={pairing.isBusy}
                        onPress={() => navigation.openPage('NetworkPairing')}
                    />
                </ListPanel>
            </Section>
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
