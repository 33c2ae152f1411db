export { PrintPreview } from './Widgets/PrintPreview';
export { PrintProgress } from './Widgets/PrintProgress';
export { QueuePill } from './Widgets/QueuePill';
export { SeatBadge } from './Widgets/SeatBadge';
export { StatIcon } from './Widgets/StatIcon';
