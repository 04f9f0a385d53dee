export {
  useFollowerRemoval,
  useShareLinkCreation,
  useTripStats,
} from './hooks/queries';
export { ShareScreen } from './screens/ShareScreen';
