export { Confirmation } from './Overlays/Confirmation';
