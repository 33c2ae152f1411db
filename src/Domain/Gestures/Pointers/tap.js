import { addStrip, isStripHeld } from '../strips';
import { createLifeEvent } from 'Domain/Game/stats';

/** A stationary pointer is a tap before this delay and a hold after it. */
export const HOLD_DELAY_MS = 500;

/** Returns the Transition for a tap on the seat control that `pointer` landed on. */
export function tapControl({ seatIndex, control }, { strips }) {
    switch (control.type) {
        case 'life':
            return { gestures: [{ type: 'lifeTap', event: createLifeEvent(seatIndex, control.sign) }] };
        case 'chip':
            if (isStripHeld(strips, seatIndex)) return {};
            return { strips: addStrip(strips, { seatIndex, stat: control.stat }), gestures: [{ type: 'chipTap' }] };
        case 'seatNumber':
            return { gestures: [{ type: 'seatNumberTap', seatIndex }] };
        default:
            return {};
    }
}
