import Ban from 'lucide-react-native/icons/ban';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { ProgressRow } from './ProgressRow';
import { useManagers } from 'App/AppContext';
import { ListRow } from 'Interface/Components';
import { PrinterErrorBanner } from 'Interface/Widgets';

const DEVICE_ICONS = { printer: Printer, unknown: Bluetooth, unsupported: Ban };

export function DeviceRow({ device, pairing }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { name, address, kind } = device;
    const attempt = pairing.attempt.address === address ? pairing.attempt : null;
    const detectedProfileId = attempt?.errorCode === 'unsupportedDevice' ? null : device.profileId;

    async function pairDevice() {
        const profileId =
            detectedProfileId ?? (await navigation.openOverlay('PrinterModelChoice', { name, transport: 'ble' }));
        if (profileId) await pairing.pairDevice({ name, address, transport: 'ble', profileId });
    }

    if (attempt?.status === 'connecting') return <ProgressRow label={t('printer.scan.connecting', { name })} />;

    return (
        <>
            <ListRow
                icon={DEVICE_ICONS[kind]}
                title={name}
                subtitle={
                    detectedProfileId
                        ? t(`printer.profiles.${detectedProfileId}.name`)
                        : t(`printer.scan.deviceKinds.${kind}`)
                }
                isDisabled={pairing.isBusy}
                onPress={kind === 'unsupported' ? () => navigation.openPage('ShoppingGuide') : pairDevice}
            />
            {attempt?.status === 'failed' && <PrinterErrorBanner errorCode={attempt.errorCode} />}
        </>
    );
}
