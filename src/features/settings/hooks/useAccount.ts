import { useIsFocused } from '@react-navigation/native';

import {
  useExpiredSession,
  useNetworkState,
  useServerInfo,
  useSession,
} from '../../../hooks';
import type { Account, Connection } from '../components/AccountSection';
import { useDeviceCount, useServerStatus } from './queries';

export function useAccount(): Account {
  const session = useSession();
  const expiredSession = useExpiredSession();
  const serverInfo = useServerInfo();
  const { isConnected } = useNetworkState();
  const deviceCount = useDeviceCount(useIsFocused());
  const serverStatus = useServerStatus();

  function getConnection(): Connection {
    if (!isConnected) {
      return 'offline';
    }
    if (serverInfo?.isOutdated) {
      return 'outdated';
    }
    if (deviceCount.isPending) {
      return 'checking';
    }
    return deviceCount.isError ? 'unreachable' : 'online';
  }

  if (!session) {
    return expiredSession
      ? { type: 'expired', serverUrl: expiredSession.serverUrl }
      : { type: 'none' };
  }
  return {
    type: 'signedIn',
    session,
    connection: getConnection(),
    deviceCount: deviceCount.data,
    freeBytes: serverStatus.data?.freeBytes,
  };
}
