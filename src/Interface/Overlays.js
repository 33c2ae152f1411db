export { Confirmation } from './Overlays/Confirmation';
export { DiceResult } from './Overlays/DiceResult';
export { GameHistory } from './Overlays/GameHistory';
export { NewGame } from './Overlays/NewGame';
export { SeatDetail } from './Overlays/SeatDetail';
export { TypedCommand } from './Overlays/TypedCommand';
