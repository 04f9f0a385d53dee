import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getServerStatus, type ServerStatus } from '../../../api';
import { useSession, useSessionApi } from '../../../hooks';

const queryKeys = {
  serverStatus: (userId?: string) => ['serverStatus', userId],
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
