export { PrintPreview } from './Widgets/PrintPreview';
export { PrintProgress } from './Widgets/PrintProgress';
export { QueuePill } from './Widgets/QueuePill';
