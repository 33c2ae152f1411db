import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DialSweep } from './DialSweep';
import { DialTicks } from './DialTicks';
import { Microphone } from './Microphone';
import styles from './style';
import { getButtonProps } from 'Interface/accessibility';
import { getCircleStyle } from '../style';
import { useManagers, useManagerState } from 'App/AppContext';
import { SEAT_GAP_DP } from 'Domain/Gestures/Layout/boardLayout';

/** The undo dial, with the microphone at its center. */
export function Dial({ dial, touchTracks }) {
    const { t } = useTranslation();
    const { board } = useManagers();
    const pointerId = useManagerState('board', ({ pointers }) => pointers.find(({ phase }) => phase === 'dial')?.id);

    return (
        <>
            <View style={[styles.cutout, getCircleStyle(dial, dial.radius + SEAT_GAP_DP)]} />
            <View
                {...getButtonProps(t('board.dialLabel'), () => board.performGesture({ type: 'dialTap' }))}
                testID='dial'
                style={getCircleStyle(dial, dial.radius)}
            >
                <DialTicks radius={dial.radius} />
                {pointerId !== undefined && <DialSweep dial={dial} pointerId={pointerId} touchTracks={touchTracks} />}
            </View>
            <Microphone dial={dial} />
        </>
    );
}
