import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showErrorToast } from '../../../components';
import { useCurrentTimeMs, useRefresh } from '../../../components/remote';
import {
  useNetworkState,
  useNotifications,
  useSession,
  useSyncClient,
} from '../../../hooks';
import { NotificationOffer } from '../components/NotificationOffer';
import { getStoryParams } from '../storyParams';
import { NotificationsView } from './NotificationsScreen.view';

export function NotificationsScreen() {
  const navigation = useNavigation();
  const client = useSyncClient();
  const notifications = useNotifications();
  const { isConnected } = useNetworkState();
  const nowMs = useCurrentTimeMs();
  const tripsTab = useSession() ? 'Trips' : 'Following';
  const refreshNotifications = useCallback(
    () => client.notifications.refreshNotifications().catch(showErrorToast),
    [client],
  );
  const refresh = useRefresh(refreshNotifications);

  useFocusEffect(
    useCallback(() => {
      void refreshNotifications();
    }, [refreshNotifications]),
  );

  return (
    <NotificationsView
      {...refresh}
      notifications={notifications}
      nowMs={nowMs}
      isOffline={!isConnected}
      permissionOffer={<NotificationOffer />}
      onOpen={notification =>
        navigation.navigate('Story', getStoryParams(notification))
      }
      onMarkAllRead={() =>
        client.notifications.markAllRead().catch(showErrorToast)
      }
      onOpenTrips={() => navigation.navigate('Tabs', { screen: tripsTab })}
    />
  );
}
