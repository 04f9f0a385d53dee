export { CoauthorsScreen } from './screens/CoauthorsScreen';
