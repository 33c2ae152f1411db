import Wifi from 'lucide-react-native/icons/wifi';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parsePrinterAddress } from 'Domain/Printing/printerAddress';
import { Button, Panel, Section, TextField } from 'Interface/Components';
import { PrinterErrorBanner, PrinterModelList } from 'Interface/Widgets';

const SOURCE_ID = 'network';
const ADDRESS_RULES = { validate: (text) => parsePrinterAddress(text).errorCode };

export function NetworkPairing({ pairing }) {
    const { t } = useTranslation();
    const { control, handleSubmit } = useForm({ defaultValues: { profileId: 'epson-tm-m30', addressText: '' } });
    const { field: profileField } = useController({ control, name: 'profileId' });
    const { field: addressField, fieldState } = useController({ control, name: 'addressText', rules: ADDRESS_RULES });
    const { isConnecting, errorCode } = pairing.getAttempt(SOURCE_ID);

    const submitForm = handleSubmit(async ({ profileId, addressText }) => {
        if (pairing.isBusy) return;
        Keyboard.dismiss();
        const { address } = parsePrinterAddress(addressText);
        const name = t(`printer.profiles.${profileId}.name`);
        await pairing.pairDevice(SOURCE_ID, { name, address, transport: 'wifi', profileId });
    });

    return (
        <Section title={t('printer.network.title')}>
            <Panel>
                <PrinterModelList transport='wifi' value={profileField.value} onChange={profileField.onChange} />
                <TextField
                    label={t('printer.network.address')}
                    placeholder={t('printer.network.placeholder')}
                    hint={t('printer.network.hint')}
                    error={fieldState.error && t(`printer.network.addressErrors.${fieldState.error.message}`)}
                    value={addressField.value}
                    onChangeText={addressField.onChange}
                    onSubmitEditing={() => submitForm()}
                    keyboardType='numbers-and-punctuation'
                    returnKeyType='go'
                    autoCapitalize='none'
                    autoComplete='off'
                    autoCorrect={false}
                />
                {errorCode !== null && <PrinterErrorBanner errorCode={errorCode} />}
                <Button
                    icon={Wifi}
                    label={t('printer.network.connect')}
                    isBusy={isConnecting}
                    isDisabled={pairing.isBusy}
                    onPress={submitForm}
                />
            </Panel>
        </Section>
    );
}
