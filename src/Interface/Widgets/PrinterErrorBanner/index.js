import { useTranslation } from 'react-i18next';

import { useAdapters, useManagers } from 'App/AppContext';
import { PRINTER_ERROR_CODES } from 'Domain/Printing/printerErrors';
import { Banner } from 'Interface/Components';

const PERMISSION_CODES = ['bluetoothDenied', 'localNetworkDenied'];
const SERVICE_NAMES_BY_CODE = { bluetoothOff: 'bluetooth', locationOff: 'location' };

/** Names the cause of `errorCode` and what to do. `onRetry` is offered when no settings page resolves the cause. */
export function PrinterErrorBanner({ errorCode, onRetry }) {
    const { t } = useTranslation();
    const { permissions } = useAdapters();
    const { navigation } = useManagers();
    const code = PRINTER_ERROR_CODES.includes(errorCode) ? errorCode : 'unknown';

    function getAction() {
        const serviceName = SERVICE_NAMES_BY_CODE[code];
        if (serviceName) {
            return {
                label: t('printer.openSystemSettings'),
                onPress: () => permissions.openServiceSettings(serviceName)
            };
        }
        if (PERMISSION_CODES.includes(code)) {
            return { label: t('printer.openSystemSettings'), onPress: permissions.openSystemSettings };
        }
        if (code === 'noPrinter') {
            return { label: t('printer.pairPrinter'), onPress: () => navigation.openPage('PrinterSetup') };
        }
        return onRetry && { label: t('printer.checkAgain'), onPress: onRetry };
    }

    return (
        <Banner
            testID='printer-error'
            tone={code === 'unconfirmed' ? 'warning' : 'danger'}
            title={t(`printer.errors.${code}.title`)}
            message={t(`printer.errors.${code}.message`)}
            action={getAction()}
        />
    );
}
