export { OfflineCacheScreen } from './screens/OfflineCacheScreen';
export { ServerStatusScreen } from './screens/ServerStatusScreen';
export { SettingsScreen } from './screens/SettingsScreen';
