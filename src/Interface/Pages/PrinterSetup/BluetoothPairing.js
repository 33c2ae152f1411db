import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeviceRow } from './DeviceRow';
import { ProgressRow } from './ProgressRow';
import { useManagers, useManagerState } from 'App/AppContext';
import { Button, ListRow, Panel, Section, Text } from 'Interface/Components';
import { PrinterErrorBanner } from 'Interface/Widgets';

export function BluetoothPairing({ pairing }) {
    const { t } = useTranslation();
    const { startScan, stopScan } = useManagers().printer;
    const { status, devices, errorCode } = useManagerState('printer', (state) => state.scan);
    const [areOthersShown, setAreOthersShown] = useState(false);
    const printers = devices.filter(({ kind }) => kind !== 'unknown');
    const otherDevices = devices.filter(({ kind }) => kind === 'unknown');
    const shownDevices = areOthersShown ? [...printers, ...otherDevices] : printers;

    useEffect(() => stopScan, [stopScan]);

    return (
        <Section title={t('printer.scan.title')}>
            {errorCode !== null && <PrinterErrorBanner errorCode={errorCode} />}
            <Panel>
                {(status === 'idle' || status === 'failed') && (
                    <Text variant='caption' color='textSecondary'>
                        {t('printer.scan.intro')}
                    </Text>
                )}
                {status === 'finished' && printers.length === 0 && (
                    <View role='alert'>
                        <Text variant='strong'>{t('printer.scan.noneTitle')}</Text>
                        <Text variant='caption' color='textSecondary'>
                            {t('printer.scan.noneMessage')}
                        </Text>
                    </View>
                )}
                {status === 'scanning' ? (
                    <ProgressRow label={t('printer.scan.scanning')} />
                ) : (
                    <Button
                        icon={BluetoothSearching}
                        variant={status === 'idle' ? 'primary' : 'secondary'}
                        label={status === 'idle' ? t('printer.scan.start') : t('printer.scan.again')}
                        isDisabled={pairing.isBusy}
                        onPress={startScan}
                    />
                )}
                {devices.length > 0 && (
                    <View>
                        {shownDevices.map((device) => (
                            <DeviceRow key={device.address} device={device} pairing={pairing} />
                        ))}
                        {shownDevices.length < devices.length && (
                            <ListRow
                                icon={Ellipsis}
                                title={t('printer.scan.showOthers', { count: otherDevices.length })}
                                trailingIcon={ChevronDown}
                                onPress={() => setAreOthersShown(true)}
                            />
                        )}
                    </View>
                )}
            </Panel>
        </Section>
    );
}
