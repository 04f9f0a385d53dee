export { EmailUpdatesScreen } from './screens/EmailUpdatesScreen';
