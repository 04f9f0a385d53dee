export { HostingGuideScreen } from './screens/HostingGuideScreen';
export { LinkEntryScreen } from './screens/LinkEntryScreen';
export { QrScanScreen } from './screens/QrScanScreen';
export { ServerConnectScreen } from './screens/ServerConnectScreen';
export { UpdateServerScreen } from './screens/UpdateServerScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
