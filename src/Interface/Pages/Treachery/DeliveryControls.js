import Printer from 'lucide-react-native/icons/printer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';
import { ButtonRow, Text } from 'Interface/Components';
import { useIdentityPrint } from 'Interface/hooks/useIdentityPrint';
import { PrintProgress } from 'Interface/Widgets';

/** Delivers the identity of `seatIndex`, which is null once every player has theirs. One slip prints at a time. */
export function DeliveryControls({ identities, seatIndex }) {
    const { t } = useTranslation();
    const { modes, navigation } = useManagers();
    const { hasPrinter, pendingRequestId } = useIdentityPrint();
    const isPrinting = hasPrinter && pendingRequestId !== null;

    function openIdentity() {
        // Holding the button delivers a hidden identity. A public one has no such button.
        if (identities[seatIndex].isUnveiled) modes.deliverIdentity(seatIndex);
        navigation.openPage('TreacheryIdentity', { seatIndex });
    }

    function listButtons() {
        if (seatIndex === null) return [{ label: t('treachery.delivery.play'), onPress: navigation.returnToBoard }];
        const seatNumber = seatIndex + 1;
        if (!hasPrinter) {
            return [{ label: t('treachery.delivery.pass', { seatNumber }), icon: Smartphone, onPress: openIdentity }];
        }
        return [
            { label: t('treachery.delivery.show'), variant: 'secondary', onPress: openIdentity },
            {
                label: t('treachery.delivery.print', { seatNumber }),
                icon: Printer,
                isDisabled: isPrinting,
                onPress: () => modes.printIdentity(seatIndex)
            }
        ];
    }

    return (
        <>
            {isPrinting && <PrintProgress requestId={pendingRequestId} />}
            {!isPrinting && seatIndex !== null && (
                <Text variant='caption' color='textSecondary' isCentered>
                    {hasPrinter ? t('treachery.delivery.printHint') : t('treachery.delivery.passHint')}
                </Text>
            )}
            <ButtonRow buttons={listButtons()} />
        </>
    );
}
