import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { BAR_HEIGHT_DP } from 'Domain/Gestures/Layout/boardLayout';
import { Icon } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { ModeChip, QueuePill } from 'Interface/Widgets';

/** The ordinary buttons on both sides of the dial. */
export function CenterBar({ dial }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const sideStyle = { top: dial.y - BAR_HEIGHT_DP / 2, width: dial.x - dial.touchRadius };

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
