import { useIsFocused } from '@react-navigation/native';

import {
  useExpiredSession,
  useNetworkState,
  useServerInfo,
  useSession,
} from '../../../hooks';
import { useDevices } from '../../devices';
import type { Account, Connection } from '../components/AccountSection';
import { useServerStatus } from './queries';

export function useAccount(): Account {
  const session = useSession();
  const expiredSession = useExpiredSession();
  const serverInfo = useServerInfo();
  const { isConnected } = useNetworkState();
  const devices = useDevices(useIsFocused());
  const serverStatus = useServerStatus();

  function getConnection(): Connection {
    if (!isConnected) {
      return 'offline';
    }
    if (serverInfo?.isOutdated) {
      return 'outdated';
    }
    if (devices.isPending) {
      return 'checking';
    }
    return devices.isError ? 'unreachable' : 'online';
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
    deviceCount: devices.data?.length,
    freeBytes: serverStatus.data?.freeBytes,
  };
}
