import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { BAR_HEIGHT_DP } from 'Domain/Gestures/Layout/boardLayout';
import { hasPanel } from 'Domain/Gestures/strips';
import { Icon } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { ModeChip, QueuePill } from 'Interface/Widgets';

/** The ordinary buttons on both sides of the dial. They are hidden while they would overlap a seat's panel. */
export function CenterBar({ layout: { dial, barCoveringSeatIndexes } }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const isCovered = useManagerState('board', (state) => hasPanel(state, barCoveringSeatIndexes));
    const sideStyle = { top: dial.y - BAR_HEIGHT_DP / 2, width: dial.x - dial.touchRadius };
    if (isCovered) return null;

    return (
        <>
            <View style={[styles.barSide, styles.leftBarSide, sideStyle]}>
                <QueuePill />
            </View>
            <View style={[styles.barSide, styles.rightBarSide, sideStyle]}>
                <ModeChip />
                <Touchable
                    aria-label={t('guide.title')}
                    onPress={() => navigation.openPage('Guide')}
                    style={styles.guideButton}
                >
                    <View style={styles.guideButtonFace}>
                        <Icon icon={Info} size={18} />
                    </View>
                </Touchable>
            </View>
        </>
    );
}
