import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl, Text } from 'Interface/Components';

export function ArchenemySeatChoice({ setup, onChange }) {
    const { t } = useTranslation();
    const options = Array.from({ length: setup.playerCount }, (_, index) => ({ value: index, label: `${index + 1}` }));

    return (
        <Section title={t('modes.newGame.archenemySeat')}>
            <SegmentedControl
                label={t('modes.newGame.archenemySeat')}
                options={options}
                value={setup.archenemyIndex}
                onChange={(archenemyIndex) => onChange({ archenemyIndex })}
            />
            <Text variant='caption' color='textSecondary'>
                {t('modes.newGame.archenemyLife')}
            </Text>
        </Section>
    );
}
