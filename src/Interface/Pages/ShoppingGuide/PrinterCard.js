import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrinterDrawing } from './PrinterDrawing';
import styles from './style';
import { PRINTER_PROFILES } from 'Domain/Printing/profiles';
import { Icon, Panel, Text } from 'Interface/Components';

const TRANSPORT_ICONS = { wifi: Wifi, ble: Bluetooth };
const MAX_FACT_FONT_SCALE = 1.2;

/** One recommended printer. `transport` is the link that its stated time per card assumes. */
export function PrinterCard({ profileId, transport, palette }) {
    const { t } = useTranslation();
    const { papers, hasCutter } = PRINTER_PROFILES[profileId];
    const facts = {
        time: t(`shopping.printers.${profileId}.time`),
        roll: t('shopping.rollWidth', { widthMm: papers[0].widthMm }),
        finish: hasCutter ? t('shopping.cut') : t('shopping.tear')
    };

    return (
        <Panel>
            <View style={styles.cardHeader}>
                <PrinterDrawing palette={palette} isDeskModel={transport === 'wifi'} hasCutter={hasCutter} />
                <View style={styles.cardTitles}>
                    <Text variant='label' style={{ color: palette.light }}>
                        {t(`shopping.printers.${profileId}.highlight`)}
                    </Text>
                    <Text role='heading' variant='heading'>
                        {t(`shopping.printers.${profileId}.name`)}
                    </Text>
                    <View style={styles.transport}>
                        <Icon icon={TRANSPORT_ICONS[transport]} size={15} color='textSecondary' />
                        <Text variant='caption' color='textSecondary'>
                            {t(`shopping.transports.${transport}`)}
                        </Text>
                    </View>
                </View>
            </View>
            <View style={styles.facts}>
                {Object.entries(facts).map(([name, value]) => (
                    <View key={name} accessible style={styles.fact}>
                        <Text variant='numeral' isCentered maxFontSizeMultiplier={MAX_FACT_FONT_SCALE}>
                            {value}
                        </Text>
                        <Text
                            variant='caption'
                            color='textSecondary'
                            isCentered
                            maxFontSizeMultiplier={MAX_FACT_FONT_SCALE}
                        >
                            {t(`shopping.facts.${name}`)}
                        </Text>
                    </View>
                ))}
            </View>
            <Text variant='caption'>{t(`shopping.printers.${profileId}.advice`)}</Text>
        </Panel>
    );
}
