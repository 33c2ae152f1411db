export { AccentGradient } from './Primitives/AccentGradient';
export { GlowBackground } from './Primitives/GlowBackground';
export { Touchable } from './Primitives/Touchable';
