export { Confirmation } from './Overlays/Confirmation';
export { DiceResult } from './Overlays/DiceResult';
