import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { MODE_PAGE_NAMES } from 'Constants/modes';
import { GAME_MODES } from 'Domain/Game/game';
import { Banner, Chip, Section, SwitchRow } from 'Interface/Components';

/** The mode choice of a new game, and the chosen mode's switch or requirement. */
export function ModeOptions({ setup, isCardDataMissing, onChange }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const downloadAction = {
        label: t('modes.newGame.downloadCardData'),
        onPress: () => navigation.openPage(MODE_PAGE_NAMES[setup.mode])
    };

    return (
        <Section title={t('modes.newGame.mode')}>
            <View style={styles.chips}>
                {GAME_MODES.map((mode) => (
                    <Chip
                        key={mode}
                        label={t(`modes.names.${mode}`)}
                        isSelected={mode === setup.mode}
                        onPress={() => onChange({ mode })}
                    />
                ))}
            </View>
            {setup.mode === 'treachery' && (
                <SwitchRow
                    title={t('modes.newGame.rolesOnly')}
                    subtitle={t('modes.newGame.rolesOnlyHint')}
                    value={setup.isRolesOnly}
                    onChange={(isRolesOnly) => onChange({ isRolesOnly })}
                />
            )}
            {isCardDataMissing && (
                <Banner tone='warning' message={t('modes.newGame.cardDataRequired')} action={downloadAction} />
            )}
        </Section>
    );
}
