import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { HoldButton } from './HoldButton';
import { IdentityBack, IdentityFace } from './IdentityCard';
import { useTreacheryIdentity } from './useTreacheryIdentity';
import { useManagers } from 'App/AppContext';
import { ButtonRow, IconButton, Page } from 'Interface/Components';
import { useIdentityPrint } from 'Interface/hooks/useIdentityPrint';
import { PrintProgress } from 'Interface/Widgets';

/** One seat's identity. A hidden one is rendered only while its player holds the button. */
export function TreacheryIdentity({ route }) {
    const { t } = useTranslation();
    const { modes, navigation } = useManagers();
    const { seatIndex } = route.params;
    const { identity, isHeld, startHold, endHold, confirmUnveil } = useTreacheryIdentity(seatIndex);
    const { hasPrinter, pendingRequestId } = useIdentityPrint();
    if (!identity) return null;

    const printButton = hasPrinter && (
        <IconButton
            icon={Printer}
            label={t('treachery.identity.print')}
            isDisabled={pendingRequestId !== null}
            onPress={() => modes.printIdentity(seatIndex)}
        />
    );
    const unveilButton = { label: t('treachery.identity.unveil'), variant: 'secondary', onPress: confirmUnveil };
    const doneButton = { label: t('treachery.identity.done'), variant: 'secondary', onPress: navigation.closePage };
    const footer = (
        <>
            {pendingRequestId !== null && <PrintProgress requestId={pendingRequestId} />}
            {!identity.isUnveiled && (
                <HoldButton label={t('treachery.identity.hold')} onHoldStart={startHold} onHoldEnd={endHold} />
            )}
            <ButtonRow buttons={identity.isUnveiled ? [doneButton] : [unveilButton, doneButton]} />
        </>
    );

    return (
        <Page title={t('game.seat', { seatNumber: seatIndex + 1 })} actions={printButton} footer={footer}>
            {identity.isUnveiled || isHeld ? (
                <IdentityFace identity={identity} />
            ) : (
                <IdentityBack seatIndex={seatIndex} />
            )}
        </Page>
    );
}
