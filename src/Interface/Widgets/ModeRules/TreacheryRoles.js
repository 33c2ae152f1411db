import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { ROLE_COUNTS, ROLES } from 'Domain/Modes/treachery';
import { FactRow, Section, Text } from 'Interface/Components';
import { ROLE_ICONS } from 'Interface/format/modeIcons';
import { roleColors } from 'res/themes/modes';

function TableRow({ title, values, color, ...viewProps }) {
    return (
        <View style={styles.tableRow} {...viewProps}>
            <Text variant='caption' color={color} style={styles.rowTitle}>
                {title}
            </Text>
            {values.map((value, columnIndex) => (
                <Text key={columnIndex} variant='captionStrong' color={color} isCentered style={styles.cell}>
                    {value}
                </Text>
            ))}
        </View>
    );
}

export function TreacheryRoles() {
    const { t } = useTranslation();

    function renderCounts(role) {
        const roleName = t(`modes.roles.${role}`);
        const counts = Object.values(ROLE_COUNTS).map((roleCounts) => roleCounts[role]);
        const label = t('treachery.roleCountsRow', { roleName, counts: counts.join(', ') });
        return <TableRow key={role} accessible aria-label={label} title={roleName} values={counts} />;
    }

    return (
        <>
            <Section title={t('treachery.goalsTitle')}>
                {ROLES.map((role) => (
                    <FactRow
                        key={role}
                        icon={ROLE_ICONS[role]}
                        tint={roleColors[role]}
                        title={t(`modes.roles.${role}`)}
                        text={t(`treachery.goals.${role}`)}
                    />
                ))}
            </Section>
            <Section title={t('treachery.roleCounts')}>
                <View style={styles.table}>
                    <TableRow
                        aria-hidden
                        title={t('treachery.players')}
                        values={Object.keys(ROLE_COUNTS)}
                        color='textSecondary'
                    />
                    {ROLES.map(renderCounts)}
                </View>
            </Section>
        </>
    );
}
