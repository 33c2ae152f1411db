import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Dial } from './Dial';
import { GlyphHelp } from './GlyphHelp';
import { Seat } from './Seat';
import { Strip } from './Strip';
import { Trails } from './Trails';
import { useTouchGesture } from './useTouchGesture';
import { useManagerState } from 'App/AppContext';

function SeatPanels({ seatLayouts }) {
    const strips = useManagerState('board', (state) => state.strips);
    const glyphHelpLayout = useManagerState('board', (state) => seatLayouts[state.glyphHelpSeatIndex]);
    return (
        <>
            {glyphHelpLayout && <GlyphHelp seatLayout={glyphHelpLayout} />}
            {strips
                .filter((strip) => strip.seatIndex < seatLayouts.length)
                .map((strip) => (
                    <Strip key={strip.seatIndex} strip={strip} seatLayout={seatLayouts[strip.seatIndex]} />
                ))}
        </>
    );
}

/** One gesture receives every touch. The children only draw and serve screen readers. */
export function TouchSurface({ layout }) {
    const { gesture, touchTracks } = useTouchGesture();
    return (
        <GestureDetector gesture={gesture}>
            <View testID='board' collapsable={false} style={StyleSheet.absoluteFill}>
                {layout.seats.map((seatLayout) => (
                    <Seat key={seatLayout.seatIndex} seatLayout={seatLayout} />
                ))}
                <Dial dial={layout.dial} touchTracks={touchTracks} />
                <Trails touchTracks={touchTracks} />
                <SeatPanels seatLayouts={layout.seats} />
            </View>
        </GestureDetector>
    );
}
