import { View } from 'react-native';

import { LifeDelta, LifeTotal } from './LifeTotal';
import { SeatBackground } from './SeatBackground';
import { SeatCaption } from './SeatCaption';
import { SeatChips } from './SeatChips';
import { SeatHighlight } from './SeatHighlight';
import styles from './style';
import { getFrameStyle } from '../style';
import { useManagerState } from 'App/AppContext';
import { findDefeat } from 'Domain/Game/stats';
import { computeSeatContentLayout } from 'Domain/Gestures/Layout/seatContentLayout';
import { SeatArt } from 'Interface/Widgets';

export function Seat({ seatLayout }) {
    const { seatIndex } = seatLayout;
    const seat = useManagerState('game', (state) => state.game.seats[seatIndex]);
    const contentLayout = computeSeatContentLayout(seatLayout, seat);
    const defeat = findDefeat(seat);

    return (
        <View testID={`seat-${seatIndex + 1}`} style={[styles.seat, getFrameStyle(seatLayout)]}>
            <SeatBackground seatLayout={seatLayout} isDefeated={defeat !== null} />
            {defeat === null && <SeatArt seatIndex={seatIndex} />}
            <LifeTotal seatIndex={seatIndex} life={seat.life} box={contentLayout.life} isDefeated={defeat !== null} />
            <LifeDelta seatIndex={seatIndex} contentLayout={contentLayout} />
            <SeatCaption seatIndex={seatIndex} defeat={defeat} contentLayout={contentLayout} />
            <SeatChips seatIndex={seatIndex} seat={seat} contentLayout={contentLayout} />
            <SeatHighlight seatLayout={seatLayout} isMonarch={seat.isMonarch} />
        </View>
    );
}
