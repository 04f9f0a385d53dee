export { CardRow } from './CardRow';
export { RequestBanner, RequestFallback } from './RequestProblemViews';
export { useCurrentTimeMs } from './useCurrentTimeMs';
export { useRefresh, type Refresh } from './useRefresh';
export {
  useRequestProblem,
  useTripRequestProblem,
  type RequestProblem,
} from './useRequestProblem';
export { PersonRow } from './PersonRow';
export { PrivateAddressNote } from './PrivateAddressNote';
export { requireApi } from './requireApi';
