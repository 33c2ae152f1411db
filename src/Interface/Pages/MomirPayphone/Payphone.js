import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CreatureTray } from './CreatureTray';
import { Display } from './Display';
import { Handset } from './Handset';
import { Keypad } from './Keypad';
import styles from './style';
import { usePayphone } from './usePayphone';
import { Text } from 'Interface/Components';
import { GradientFill } from 'Interface/Primitives';
import { payphoneGradients } from 'res/themes/payphone';

const MIN_TWO_COLUMN_WIDTH = 720;

function Screw() {
    return (
        <View style={styles.screw}>
            <View style={styles.screwSlot} />
        </View>
    );
}

/** With two columns, the tray stands beside the keypad. With one, it replaces the keypad during a call. */
export function Payphone() {
    const { t } = useTranslation();
    const { call, selectManaValue, startCall, endCall } = usePayphone();
    const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
    const isConnected = call.status === 'connected';
    const tray = <CreatureTray creature={call.creature} />;

    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={[styles.housing, hasTwoColumns && styles.wideHousing]}>
                <GradientFill stopColors={payphoneGradients.steel} end={{ x: 1, y: 1 }} />
                <View aria-hidden style={styles.brandRow}>
                    <Screw />
                    <Text variant='label' maxFontSizeMultiplier={1} style={styles.brand}>
                        {t('payphone.brand')}
                    </Text>
                    <Screw />
                </View>
                <View style={styles.columns}>
                    <View style={styles.column}>
                        <Display call={call} />
                        {isConnected && !hasTwoColumns ? (
                            tray
                        ) : (
                            <Keypad selectedValue={call.manaValue} onSelect={selectManaValue} />
                        )}
                        <Handset
                            isConnected={isConnected}
                            isBusy={call.status === 'calling'}
                            onPress={isConnected ? endCall : startCall}
                        />
                    </View>
                    {hasTwoColumns && <View style={styles.column}>{tray}</View>}
                </View>
            </View>
        </ScrollView>
    );
}
