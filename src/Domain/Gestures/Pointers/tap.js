import { addStrip, isStripHeld } from '../strips';

/** A stationary pointer is a tap before this delay and a hold after it. */
export const HOLD_DELAY_MS = 500;

/** Returns the Transition for a tap on the seat control that `pointer` landed on. */
export function tapControl({ seatIndex, control }, { strips }) {
    switch (control.type) {
        case 'life': {
            const event = { kind: 'changeLife', payload: { seatIndex, amount: control.sign } };
            return { gestures: [{ type: 'lifeTap', event }] };
        }
        case 'chip':
            if (isStripHeld(strips, seatIndex)) return {};
            return { strips: addStrip(strips, { seatIndex, stat: control.stat }), gestures: [{ type: 'chipTap' }] };
        case 'seatNumber':
            return { gestures: [{ type: 'seatNumberTap', seatIndex }] };
        default:
            return {};
    }
}
