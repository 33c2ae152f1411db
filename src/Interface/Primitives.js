export { AccentGradient } from './Primitives/AccentGradient';
export { GlowBackground } from './Primitives/GlowBackground';
export { GradientFill } from './Primitives/GradientFill';
export { Touchable } from './Primitives/Touchable';
