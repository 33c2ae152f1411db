import Printer from 'lucide-react-native/icons/printer';
import PrinterX from 'lucide-react-native/icons/printer-x';
import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';
import { Button, EmptyState } from 'Interface/Components';
import { useQueueStatus } from 'Interface/hooks/useQueueStatus';

export function EmptyQueue() {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    if (useQueueStatus() === 'noPrinter') {
        return (
            <EmptyState
                icon={PrinterX}
                title={t('queue.noPrinter.title')}
                message={t('queue.empty.noPrinterMessage')}
                action={{ label: t('queue.noPrinter.action'), onPress: () => navigation.openPage('Settings') }}
            >
                <Button
                    variant='plain'
                    label={t('shopping.link')}
                    onPress={() => navigation.openPage('ShoppingGuide')}
                />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon={Printer}
            title={t('queue.empty.title')}
            message={t('queue.empty.message')}
            action={{ label: t('queue.empty.action'), onPress: () => navigation.openPage('TokenIndex') }}
        />
    );
}
