import Printer from 'lucide-react-native/icons/printer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { IconTile, Text } from 'Interface/Components';
import { useForegroundEffect } from 'Interface/hooks/useForegroundEffect';
import { colors } from 'res/themes';

const STATUS_COLORS = { unknown: 'link', connecting: 'link', ready: 'success', failed: 'warning' };

/** The paired printer and its status, which is checked when the summary appears. `trailing` ends the row. */
export function PrinterSummary({ trailing }) {
    const { t } = useTranslation();
    const { prepareConnection } = useManagers().printer;
    const printer = useManagerState('printer', (state) => state.printer);
    const connectionStatus = useManagerState('printer', (state) => state.connectionStatus);
    const color = STATUS_COLORS[connectionStatus];

    useEffect(() => {
        prepareConnection();
    }, [prepareConnection]);
    useForegroundEffect(prepareConnection);

    function describeStatus() {
        return t('printer.summary.status', {
            status: t(`printer.summary.statuses.${connectionStatus}`),
            transport: t(`printer.transports.${printer.transport}`),
            paperWidthMm: printer.paperWidthMm
        });
    }

    return (
        <View style={styles.row}>
            <IconTile icon={Printer} tint={colors[color]} size={48} />
            <View style={styles.texts}>
                <Text variant='strong' numberOfLines={2}>
                    {printer ? printer.name : t('printer.pairPrinter')}
                </Text>
                <Text aria-live='polite' variant='caption' color={printer ? color : 'textSecondary'}>
                    {printer ? describeStatus() : t('printer.summary.none')}
                </Text>
            </View>
            {trailing}
        </View>
    );
}
