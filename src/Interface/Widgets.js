export { PrintProgress } from './Widgets/PrintProgress';
export { QueuePill } from './Widgets/QueuePill';
