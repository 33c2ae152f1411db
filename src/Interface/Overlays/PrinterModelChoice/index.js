import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, Dialog } from 'Interface/Components';
import { PrinterModelList } from 'Interface/Widgets';

/** Closes with the profile id that the player chooses for the device called `name`. */
export function PrinterModelChoice({ name, transport, initialProfileId = null, onClose }) {
    const { t } = useTranslation();
    const [profileId, setProfileId] = useState(initialProfileId);
    const buttons = [
        { label: t('common.cancel'), variant: 'secondary', onPress: () => onClose() },
        { label: t('printer.modelChoice.confirm'), isDisabled: profileId === null, onPress: () => onClose(profileId) }
    ];

    return (
        <Dialog
            title={t('printer.modelChoice.title')}
            message={t('printer.modelChoice.message', { name })}
            footer={<ButtonRow buttons={buttons} />}
            onClose={onClose}
        >
            <PrinterModelList transport={transport} value={profileId} onChange={setProfileId} />
        </Dialog>
    );
}
