import { useTranslation } from 'react-i18next';

import { Button, Dialog } from 'Interface/Components';
import { ModeRules } from 'Interface/Widgets';

export function HowToPlay({ mode, onClose }) {
    const { t } = useTranslation();
    return (
        <Dialog
            title={t('modes.howToPlay')}
            message={t(`modes.summaries.${mode}`)}
            footer={<Button label={t('common.close')} onPress={onClose} />}
            onClose={onClose}
        >
            <ModeRules mode={mode} />
        </Dialog>
    );
}
