import { useNavigation } from '@react-navigation/native';

import {
  useAuthoredTrips,
  useExpiredSession,
  useNetworkState,
  useOutboxEntries,
  useServerInfo,
  useSession,
  useTripListStatus,
} from '../../../hooks';
import { RecoveryOffer } from '../../devices';
import { useTripListActions } from '../hooks/useTripListActions';
import { selectTripNotice } from '../tripNotice';
import { TripsView } from './TripsScreen.view';

export function TripsScreen() {
  const navigation = useNavigation();
  const session = useSession();
  const expiredSession = useExpiredSession();
  const server = useServerInfo();
  const { isLoading, error } = useTripListStatus();
  const entries = useAuthoredTrips();
  const orphanedWork = useOutboxEntries().find(
    ({ isAuthored, status, tripId }) =>
      isAuthored &&
      status === 'failed' &&
      !entries.some(({ trip }) => trip.id === tripId),
  );
  const notice = selectTripNotice({
    isOutdated: server?.isOutdated,
    isConnected: useNetworkState().isConnected,
    refreshErrorCode: error?.code,
  });

  return (
    <TripsView
      {...useTripListActions()}
      entries={entries}
      orphanedWork={orphanedWork}
      account={session?.role ?? (expiredSession ? 'expired' : 'none')}
      isLoading={isLoading}
      notice={notice}
      offer={<RecoveryOffer />}
      onCreate={() => navigation.navigate('TripEditor')}
      onConnect={() => navigation.navigate('ServerConnect')}
      onOpenUpdateGuide={() =>
        server &&
        navigation.navigate('UpdateServer', { version: server.version })
      }
    />
  );
}
