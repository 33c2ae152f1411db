import Minus from 'lucide-react-native/icons/minus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Skull from 'lucide-react-native/icons/skull';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LifeSign } from './LifeSign';
import styles from './style';
import { Numeral } from '../Numeral';
import boardStyles, { getBoxStyle } from '../style';
import { useManagerState } from 'App/AppContext';
import { getPublicRole } from 'Domain/Modes/modeState';
import { Icon } from 'Interface/Components';
import { describeGameEvent } from 'Interface/format/describeGame';
import { ROLE_ICONS } from 'Interface/format/modeIcons';
import { colors } from 'res/themes';

function CaptionPill({ box, icon, color, text, label, testID }) {
    const fontSize = box.height * 0.6;
    return (
        <View style={[boardStyles.centered, getBoxStyle(box)]}>
            <View accessible aria-label={label} aria-live='polite' testID={testID} style={styles.caption}>
                {icon && <Icon icon={icon} size={fontSize} color={color} />}
                <Numeral fontSize={fontSize} color={colors[color]} style={styles.captionText}>
                    {text}
                </Numeral>
            </View>
        </View>
    );
}

const ACTION_ICONS = { undo: Undo2, redo: Redo2 };

/** The bottom line of a seat: the first of a dial step, the defeat, the latest event, a public role and the minus sign. */
export function SeatCaption({ seatIndex, defeat, contentLayout }) {
    const { t } = useTranslation();
    const caption = useManagerState('game', (state) => state.captions[seatIndex]);
    const role = useManagerState('game', (state) => getPublicRole(state.game, seatIndex));
    const roleName = role && t(`modes.roles.${role}`);
    const seatNumber = seatIndex + 1;

    if (caption && (caption.actionType !== 'apply' || !defeat)) {
        const text = describeGameEvent(caption.event);
        return (
            <CaptionPill
                box={contentLayout.caption}
                icon={ACTION_ICONS[caption.actionType]}
                color='highlight'
                text={text}
                label={t(`board.captionLabels.${caption.actionType}`, { text })}
                testID={`seat-${seatNumber}-caption`}
            />
        );
    }
    if (defeat) {
        const cause = t(`game.defeats.${defeat.cause}`, { value: defeat.value });
        const text = role ? t('modes.defeatedRole', { roleName, cause }) : cause;
        return (
            <CaptionPill
                box={contentLayout.caption}
                icon={Skull}
                color='danger'
                text={text}
                label={t('board.defeatLabel', { seatNumber, text })}
                testID={`seat-${seatNumber}-defeat`}
            />
        );
    }
    if (role) {
        return (
            <CaptionPill
                box={contentLayout.caption}
                icon={ROLE_ICONS[role]}
                color='warning'
                text={roleName}
                label={t('modes.roleLabel', { seatNumber, roleName })}
                testID={`seat-${seatNumber}-role`}
            />
        );
    }
    return <LifeSign icon={Minus} box={contentLayout.minusSign} testID={`seat-${seatNumber}-minus`} />;
}
