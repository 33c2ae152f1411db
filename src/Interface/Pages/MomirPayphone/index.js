import { useTranslation } from 'react-i18next';

import { Payphone } from './Payphone';
import { Page } from 'Interface/Components';
import { CardDataGate } from 'Interface/Widgets';

export function MomirPayphone() {
    const { t } = useTranslation();

    return (
        <Page title={t('payphone.title')} isScrollable={false} isWide testID='momir-payphone'>
            <CardDataGate>
                <Payphone />
            </CardDataGate>
        </Page>
    );
}
