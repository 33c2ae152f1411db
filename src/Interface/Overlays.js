export { Confirmation } from './Overlays/Confirmation';
export { CutterCalibration } from './Overlays/CutterCalibration';
export { DiceResult } from './Overlays/DiceResult';
export { GameHistory } from './Overlays/GameHistory';
export { NewGame } from './Overlays/NewGame';
export { PrinterModelChoice } from './Overlays/PrinterModelChoice';
export { SeatDetail } from './Overlays/SeatDetail';
export { TypedCommand } from './Overlays/TypedCommand';
