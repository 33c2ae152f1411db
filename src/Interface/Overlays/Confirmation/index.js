import { useTranslation } from 'react-i18next';

import { ButtonRow, Dialog } from 'Interface/Components';

export function Confirmation({ title, message, confirmLabel, cancelLabel, isDestructive = false, onClose }) {
    const { t } = useTranslation();
    const buttons = [
        { label: cancelLabel ?? t('common.cancel'), variant: 'secondary', onPress: () => onClose(false) },
        { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: () => onClose(true) }
    ];
    return <Dialog title={title} message={message} onClose={onClose} footer={<ButtonRow buttons={buttons} />} />;
}
