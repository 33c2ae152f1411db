import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { useNetworkPairing } from './useNetworkPairing';
import { Button, Page, Panel, Section, TextField } from 'Interface/Components';
import { PrinterErrorBanner, PrinterModelList } from 'Interface/Widgets';

/** The address field is first and the button is in the footer, so that the keyboard covers neither. */
export function NetworkPairing() {
    const { t } = useTranslation();
    const { addressField, addressErrorCode, profileField, pairingErrorCode, isBusy, submitForm } = useNetworkPairing();

    return (
        <Page
            title={t('printer.network.title')}
            footer={<Button icon={Wifi} label={t('printer.network.connect')} isBusy={isBusy} onPress={submitForm} />}
        >
            <Panel>
                <TextField
                    label={t('printer.network.address')}
                    placeholder={t('printer.network.placeholder')}
                    hint={t('printer.network.hint')}
                    error={addressErrorCode && t(`printer.network.addressErrors.${addressErrorCode}`)}
                    value={addressField.value}
                    onChangeText={addressField.onChange}
                    onSubmitEditing={() => submitForm()}
                    keyboardType='numbers-and-punctuation'
                    returnKeyType='go'
                    autoCapitalize='none'
                    autoComplete='off'
                    autoCorrect={false}
                />
            </Panel>
            {pairingErrorCode !== null && <PrinterErrorBanner errorCode={pairingErrorCode} />}
            <Section title={t('printer.setup.model')}>
                <PrinterModelList transport='wifi' value={profileField.value} onChange={profileField.onChange} />
            </Section>
        </Page>
    );
}
