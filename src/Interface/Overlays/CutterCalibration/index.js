import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PieceDrawing } from './PieceDrawing';
import styles from './style';
import { CUT_SIZES, MAX_CUTTER_OFFSET_MM } from 'Domain/Printing/profiles';
import { ButtonRow, Dialog, Stepper, Text } from 'Interface/Components';
import { TestPrintButton } from 'Interface/Widgets';

const STEP_MM = 0.5;

/** Closes with the true cutter offset of `printer`: a piece is too long by as much as its offset is too small. */
export function CutterCalibration({ printer, onClose }) {
    const { t } = useTranslation();
    const [cutterOffsetMm, setCutterOffsetMm] = useState(printer.cutterOffsetMm);
    const { lengthMm } = CUT_SIZES[printer.cutSize];
    const excessMm = cutterOffsetMm - printer.cutterOffsetMm;
    const buttons = [
        { label: t('common.cancel'), variant: 'secondary', onPress: () => onClose() },
        { label: t('printer.calibration.save'), onPress: () => onClose(cutterOffsetMm) }
    ];

    function describeCorrection() {
        if (excessMm > 0) return t('printer.calibration.shorter', { value: excessMm });
        if (excessMm < 0) return t('printer.calibration.longer', { value: -excessMm });
        return t('printer.calibration.unchanged');
    }

    return (
        <Dialog
            title={t('printer.calibration.title')}
            message={t('printer.calibration.message', { lengthMm })}
            footer={<ButtonRow buttons={buttons} />}
            onClose={onClose}
        >
            <TestPrintButton label={t('printer.calibration.print')} />
            <View style={styles.measurement}>
                <PieceDrawing />
                <View style={styles.field}>
                    <Text aria-hidden variant='caption' color='textSecondary'>
                        {t('printer.calibration.measuredLength')}
                    </Text>
                    <Stepper
                        label={t('printer.calibration.measuredLength')}
                        value={cutterOffsetMm}
                        valueText={(lengthMm + excessMm).toFixed(1)}
                        min={0}
                        max={MAX_CUTTER_OFFSET_MM}
                        step={STEP_MM}
                        onChange={setCutterOffsetMm}
                    />
                </View>
            </View>
            <Text
                aria-live='polite'
                variant='caption'
                color={excessMm === 0 ? 'textSecondary' : 'highlight'}
                isCentered
            >
                {describeCorrection()}
            </Text>
        </Dialog>
    );
}
