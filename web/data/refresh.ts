import { refreshNotifications } from './notificationStore';
import { syncTrip } from './tripStore';

// Events are lost while the server's Redis is down or a proxy blocks WebSockets.
const POLL_INTERVAL_MS = 60_000;

export async function refreshAll(): Promise<void> {
  await Promise.all([syncTrip(), refreshNotifications()]);
}

function refreshIfVisible(): void {
  if (document.visibilityState === 'visible') {
    void refreshAll();
  }
}

/** Loads the rest of the trip, then keeps it current for the life of the page. */
export async function startRefreshing(): Promise<void> {
  window.addEventListener('online', refreshIfVisible);
  document.addEventListener('visibilitychange', refreshIfVisible);
  setInterval(refreshIfVisible, POLL_INTERVAL_MS);
  await refreshAll();
  const { startLiveUpdates } = await import('./liveUpdates');
  startLiveUpdates(refreshAll);
}
