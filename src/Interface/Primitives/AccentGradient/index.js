import { GradientFill } from '../GradientFill';
import { colors } from 'res/themes';

const STOP_COLORS = [colors.accentStart, colors.accentEnd];
const END_POINT = { x: 1, y: 0.4 };

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function AccentGradient() {
    return <GradientFill stopColors={STOP_COLORS} end={END_POINT} />;
}
