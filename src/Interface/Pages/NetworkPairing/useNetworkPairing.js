import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useManagers, useManagerState } from 'App/AppContext';
import { parsePrinterAddress } from 'Domain/Printing/printerAddress';
import { usePairing } from 'Interface/hooks/usePairing';

const DEFAULT_PROFILE_ID = 'epson-tm-m30';
const ADDRESS_RULES = { validate: (text) => parsePrinterAddress(text).errorCode };

/** The form starts with the model of the paired Wi-Fi printer, whose address may have changed. */
export function useNetworkPairing() {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    const { attempt, isBusy, pairDevice } = usePairing();
    const initialProfileId = printer?.transport === 'wifi' ? printer.profileId : DEFAULT_PROFILE_ID;
    const { control, handleSubmit } = useForm({ defaultValues: { profileId: initialProfileId, addressText: '' } });
    const { field: profileField } = useController({ control, name: 'profileId' });
    const { field: addressField, fieldState } = useController({ control, name: 'addressText', rules: ADDRESS_RULES });

    useEffect(() => {
        if (attempt.status === 'paired') navigation.closePage();
    }, [attempt.status, navigation]);

    const submitForm = handleSubmit(async ({ profileId, addressText }) => {
        if (isBusy) return;
        Keyboard.dismiss();
        const { address } = parsePrinterAddress(addressText);
        await pairDevice({ name: t(`printer.profiles.${profileId}.name`), address, transport: 'wifi', profileId });
    });

    return {
        addressField,
        addressErrorCode: fieldState.error?.message,
        profileField,
        pairingErrorCode: attempt.errorCode,
        isBusy,
        submitForm
    };
}
