import { View } from 'react-native';

import { DeliveryControls } from './DeliveryControls';
import { SeatRow } from './SeatRow';
import styles from './style';
import { findUndeliveredSeat } from 'Domain/Modes/treachery';
import { useModeState } from 'Interface/hooks/useModeState';
import { ModeIntro, ModePage } from 'Interface/Widgets';

export function Treachery() {
    const modeState = useModeState('treachery');
    if (!modeState) return <ModeIntro mode='treachery' />;
    const nextSeatIndex = findUndeliveredSeat(modeState);

    return (
        <ModePage
            mode='treachery'
            footer={<DeliveryControls identities={modeState.identities} seatIndex={nextSeatIndex} />}
        >
            <View style={styles.seats}>
                {modeState.identities.map((identity, seatIndex) => (
                    <SeatRow
                        key={seatIndex}
                        seatIndex={seatIndex}
                        identity={identity}
                        isNext={seatIndex === nextSeatIndex}
                    />
                ))}
            </View>
        </ModePage>
    );
}
