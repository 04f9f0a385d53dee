import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getServerStatus, listDevices, type ServerStatus } from '../../../api';
import { useSession, useSessionApi } from '../../../hooks';

const queryKeys = {
  serverStatus: (userId?: string) => ['serverStatus', userId],
  deviceCount: (userId?: string) => ['deviceCount', userId],
};

/** Only the owner may read it; for others the query stays idle. */
export function useServerStatus(): UseQueryResult<ServerStatus> {
  const api = useSessionApi();
  const session = useSession();

  return useQuery({
    queryKey: queryKeys.serverStatus(session?.userId),
    queryFn:
      api && session?.role === 'owner' ? () => getServerStatus(api) : skipToken,
  });
}

/** Fetches whenever `isVisible` turns true, since the tab stays mounted. */
export function useDeviceCount(isVisible: boolean): UseQueryResult<number> {
  const api = useSessionApi();
  const session = useSession();

  return useQuery({
    queryKey: queryKeys.deviceCount(session?.userId),
    queryFn: api ? async () => (await listDevices(api)).length : skipToken,
    subscribed: isVisible,
  });
}
