import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { PaperChoices } from '../PaperChoices';
import { PrinterSummary } from '../PrinterSummary';
import { PrintPreview } from '../PrintPreview';
import { TestPrintButton } from '../TestPrintButton';
import { useManagers, useManagerState } from 'App/AppContext';
import { DITHER_STRENGTHS } from 'Constants/settings';
import { Icon, LabeledChoice, Panel, SwitchRow } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';

const SAMPLE_CONTENT = { type: 'sample' };
const PREVIEW_WIDTH = 208;

export function PrinterSettings() {
    const { t } = useTranslation();
    const { navigation, settings } = useManagers();
    const printer = useManagerState('printer', (state) => state.printer);
    const ditherStrength = useManagerState('settings', (state) => state.ditherStrength);
    const isLargeText = useManagerState('settings', (state) => state.isLargeText);

    return (
        <Panel>
            <Touchable testID='printer-row' onPress={() => navigation.openPage('PrinterSetup')}>
                <PrinterSummary trailing={<Icon icon={ChevronRight} size={18} color='textSecondary' />} />
            </Touchable>
            {printer && <PaperChoices printer={printer} />}
            <LabeledChoice
                label={t('printer.settings.ditherStrength')}
                options={DITHER_STRENGTHS.map((value) => ({
                    value,
                    label: t(`printer.settings.ditherStrengths.${value}`)
                }))}
                value={ditherStrength}
                onChange={(value) => settings.updateSettings({ ditherStrength: value })}
            />
            <PrintPreview content={SAMPLE_CONTENT} width={PREVIEW_WIDTH} />
            <SwitchRow
                icon={ALargeSmall}
                title={t('printer.settings.largeText')}
                subtitle={t('printer.settings.largeTextHint')}
                value={isLargeText}
                onChange={(value) => settings.updateSettings({ isLargeText: value })}
            />
            {printer && <TestPrintButton label={t('printer.settings.testPrint')} />}
        </Panel>
    );
}
