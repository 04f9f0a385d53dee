import { useNavigation } from '@react-navigation/native';

import { useFollowedTrips, useNetworkState } from '../../../hooks';
import { useTripListActions } from '../hooks/useTripListActions';
import { selectTripNotice } from '../tripNotice';
import { FollowingView } from './FollowingScreen.view';

export function FollowingScreen() {
  const navigation = useNavigation();
  const { isConnected } = useNetworkState();

  return (
    <FollowingView
      {...useTripListActions()}
      entries={useFollowedTrips()}
      notice={selectTripNotice({ isConnected })}
      onOpenLink={() => navigation.navigate('LinkEntry')}
    />
  );
}
