export { useForgetTrip } from './hooks/useForgetTrip';
export { FollowingScreen } from './screens/FollowingScreen';
export { TripEditorScreen } from './screens/TripEditorScreen';
export { TripScreen } from './screens/TripScreen';
export { TripsScreen } from './screens/TripsScreen';
