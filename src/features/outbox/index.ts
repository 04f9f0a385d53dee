export { OutboxScreen } from './screens/OutboxScreen';
export { summarizeUnsentWork } from './unsentSummary';
