export { RecoveryOffer } from './components/RecoveryOffer';
export { SignInCodeSheet } from './components/SignInCodeSheet';
export { useDevices } from './hooks/queries';
export { useCodeSheet } from './hooks/useCodeSheet';
export { DevicesScreen } from './screens/DevicesScreen';
