import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';
import { CUT_SIZES, PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { LabeledChoice } from 'Interface/Components';

/** The paper width and the cut size, each where `printer` offers a choice. */
export function PaperChoices({ printer }) {
    const { t } = useTranslation();
    const { updatePrinter } = useManagers().printer;
    const { papers, hasCutter } = PRINTER_PROFILES[printer.profileId];

    return (
        <>
            {papers.length > 1 && (
                <LabeledChoice
                    label={t('printer.settings.paperWidth')}
                    options={papers.map(({ widthMm: value }) => ({
                        value,
                        label: t('printer.millimeters', { value })
                    }))}
                    value={printer.paperWidthMm}
                    onChange={(paperWidthMm) => updatePrinter({ paperWidthMm })}
                />
            )}
            {hasCutter && (
                <LabeledChoice
                    label={t('printer.settings.cutSize')}
                    options={Object.entries(CUT_SIZES).map(([value, size]) => ({
                        value,
                        label: t(`printer.settings.cutSizes.${value}`, size)
                    }))}
                    value={printer.cutSize}
                    onChange={(cutSize) => updatePrinter({ cutSize })}
                />
            )}
        </>
    );
}
