import { useNavigation } from '@react-navigation/native';

import { useRefresh } from '../../../components/remote';
import { getDeviceDate } from '../../../domain/days';
import { useSyncClient } from '../../../hooks';
import type { TripListProps } from '../components/TripList';

/** The props that the Trips and Following tabs share. */
export function useTripListActions(): Omit<TripListProps, 'entries'> {
  const navigation = useNavigation();
  const client = useSyncClient();
  return {
    ...useRefresh(() => client.trips.refreshAll()),
    today: getDeviceDate(),
    onOpen: tripId => navigation.navigate('Trip', { tripId }),
    onOpenOutbox: tripId => navigation.navigate('Outbox', { tripId }),
  };
}
