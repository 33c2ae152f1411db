import { useTranslation } from 'react-i18next';

import { ArchenemySeatChoice } from './ArchenemySeatChoice';
import { ModeOptions } from './ModeOptions';
import { useNewGame } from './useNewGame';
import { STARTING_LIFE_TOTALS } from 'Constants/settings';
import { MAX_PLAYER_COUNT, PLAYER_COUNTS } from 'Domain/Game/game';
import { getMinPlayerCount } from 'Domain/Modes/modeState';
import { ButtonRow, Dialog, Section, SegmentedControl, Text } from 'Interface/Components';

const createOption = (value) => ({ value, label: String(value) });

/** `initialSetup` preselects options, such as `playerCount`, in place of the current game's. */
export function NewGame({ initialSetup, onClose }) {
    const { t } = useTranslation();
    const { setup, maxPlayerCount, isCardDataMissing, updateSetup, startGame } = useNewGame(initialSetup);
    const buttons = [
        { label: t('game.newGame.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('game.newGame.confirm'), isDisabled: isCardDataMissing, onPress: startGame }
    ];

    return (
        <Dialog
            title={t('game.newGame.title')}
            message={t('game.newGame.message')}
            footer={<ButtonRow buttons={buttons} />}
            onClose={onClose}
        >
            <Section title={t('game.newGame.players')}>
                <SegmentedControl
                    label={t('game.newGame.players')}
                    options={PLAYER_COUNTS.filter((count) => count <= maxPlayerCount).map((count) => ({
                        ...createOption(count),
                        isDisabled: count < getMinPlayerCount(setup.mode)
                    }))}
                    value={setup.playerCount}
                    onChange={(playerCount) => updateSetup({ playerCount })}
                />
                {maxPlayerCount < MAX_PLAYER_COUNT && (
                    <Text variant='caption' color='textSecondary'>
                        {t('game.tabletRequired')}
                    </Text>
                )}
            </Section>
            {setup.mode === 'archenemy' ? (
                <ArchenemySeatChoice setup={setup} onChange={updateSetup} />
            ) : (
                <Section title={t('game.newGame.startingLife')}>
                    <SegmentedControl
                        label={t('game.newGame.startingLife')}
                        options={STARTING_LIFE_TOTALS.map(createOption)}
                        value={setup.startingLife}
                        onChange={(startingLife) => updateSetup({ startingLife })}
                    />
                </Section>
            )}
            <ModeOptions setup={setup} isCardDataMissing={isCardDataMissing} onChange={updateSetup} />
        </Dialog>
    );
}
