import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useManagers, useManagerState } from 'App/AppContext';
import { PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { Button, ListRow, Panel, Section } from 'Interface/Components';
import { PaperChoices, PrinterErrorBanner, PrinterSummary, TestPrintButton } from 'Interface/Widgets';

export function PairedPrinter({ printer, pairing }) {
    const { t } = useTranslation();
    const { navigation, printer: printerManager } = useManagers();
    const errorCode = useManagerState('printer', (state) => state.errorCode);
    const { name, address, transport } = printer;

    /** A Wi-Fi printer advertises no name, so it is called by its model. */
    async function changeModel() {
        const profileId = await navigation.openOverlay('PrinterModelChoice', {
            name: transport === 'wifi' ? address : name,
            transport,
            initialProfileId: printer.profileId
        });
        if (!profileId) return;
        const newName = transport === 'wifi' ? t(`printer.profiles.${profileId}.name`) : name;
        await pairing.pairDevice({ name: newName, address, transport, profileId });
    }

    async function calibrateCutter() {
        const cutterOffsetMm = await navigation.openOverlay('CutterCalibration', { printer });
        if (cutterOffsetMm !== undefined) await printerManager.updatePrinter({ cutterOffsetMm });
    }

    async function forgetPrinter() {
        const isConfirmed = await navigation.requestConfirmation({
            title: t('printer.forget.title', { name }),
            message: t('printer.forget.message'),
            confirmLabel: t('printer.forget.confirm'),
            isDestructive: true
        });
        if (isConfirmed) await printerManager.forgetPrinter();
    }

    const modelName = t(`printer.profiles.${printer.profileId}.name`);

    return (
        <Section title={t('printer.setup.pairedTitle')}>
            {errorCode !== null && (
                <PrinterErrorBanner errorCode={errorCode} onRetry={printerManager.prepareConnection} />
            )}
            <Panel>
                <PrinterSummary />
                <PaperChoices printer={printer} />
                <View>
                    <ListRow
                        icon={Tag}
                        title={t('printer.setup.model')}
                        subtitle={
                            transport === 'wifi' ? t('printer.setup.modelAtAddress', { modelName, address }) : modelName
                        }
                        isDisabled={pairing.isBusy}
                        onPress={changeModel}
                    />
                    {PRINTER_PROFILES[printer.profileId].hasCutter && (
                        <ListRow
                            icon={Ruler}
                            title={t('printer.calibration.title')}
                            subtitle={t('printer.calibration.offset', { value: printer.cutterOffsetMm })}
                            onPress={calibrateCutter}
                        />
                    )}
                </View>
                <TestPrintButton label={t('printer.settings.testPrint')} />
                <Button
                    variant='danger'
                    label={t('printer.forget.action')}
                    isDisabled={pairing.isBusy}
                    onPress={forgetPrinter}
                />
            </Panel>
        </Section>
    );
}
