import { networkTransport } from '../../src/api/networkTransport';
import { LiveConnection } from '../../src/sync/LiveConnection';
import { refreshNotifications } from './notificationStore';
import { pageData, serverUrl, tripId } from './pageData';
import { syncTrip } from './tripStore';
import { getFollower, useVisitorStore } from './visitorStore';

function openConnection(
  token: string | undefined,
  onSyncNeeded: () => void,
): LiveConnection {
  const auth = token ? { token } : { shareToken: pageData.shareToken };
  const connection = new LiveConnection(
    networkTransport.openSocket(serverUrl, auth),
    {
      onTripChange: syncTrip,
      onNotification: refreshNotifications,
      onSyncNeeded,
    },
  );
  connection.setTripIds([tripId]);
  return connection;
}

/** Only a follower's socket receives notifications, so it is reopened when the token changes. */
export function startLiveUpdates(onSyncNeeded: () => void): void {
  let token = getFollower()?.token;
  let connection = openConnection(token, onSyncNeeded);
  useVisitorStore.subscribe(() => {
    if (token !== getFollower()?.token) {
      token = getFollower()?.token;
      connection.closeSocket();
      connection = openConnection(token, onSyncNeeded);
    }
  });
}
