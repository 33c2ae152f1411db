import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { DEAL_MODES } from 'Constants/settings';
import { SegmentedControl, SwitchRow, Text } from 'Interface/Components';

export function DealSettings() {
    const { t } = useTranslation();
    const { settings } = useManagers();
    const isInline = useManagerState('navigation', (state) => state.isTablet);
    const dealMode = useManagerState('settings', (state) => state.dealMode);
    const isCrossoverAllowed = useManagerState('settings', (state) => state.isCrossoverAllowed);

    return (
        <View style={[styles.dealSettings, isInline && styles.inlineSettings]}>
            <View style={[styles.dealMode, isInline && styles.inlineSetting]}>
                <SegmentedControl
                    label={t('tokens.index.dealMode')}
                    options={DEAL_MODES.map((mode) => ({ value: mode, label: t(`tokens.dealModes.${mode}`) }))}
                    value={dealMode}
                    onChange={(mode) => settings.updateSettings({ dealMode: mode })}
                />
                <Text variant='caption' color='textSecondary'>
                    {t(`tokens.dealModeHints.${dealMode}`)}
                </Text>
            </View>
            <View style={isInline && styles.inlineSetting}>
                <SwitchRow
                    title={t('tokens.index.crossover')}
                    value={isCrossoverAllowed}
                    onChange={(isAllowed) => settings.updateSettings({ isCrossoverAllowed: isAllowed })}
                />
            </View>
        </View>
    );
}
