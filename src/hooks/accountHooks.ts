import type { AxiosInstance } from 'axios';

import type { NetworkState } from '../platform/device';
import type { AppNotification, ServerInfo, Session, Settings } from '../sync';
import { useSyncSelector } from './useSyncClient';

export function useSession(): Session | null {
  return useSyncSelector(client => client.selectors.app.getSession());
}

/** The session whose token the server refused; its unsent work is kept. */
export function useExpiredSession(): Session | null {
  return useSyncSelector(client => client.selectors.app.getExpiredSession());
}

/** True with a session, an expired session or a followed trip. */
export function useHasAccount(): boolean {
  return useSyncSelector(client => client.selectors.app.hasAccount());
}

/** Without `tripId`, describes the session's server. */
export function useServerInfo(tripId?: string): ServerInfo | null {
  return useSyncSelector(client => client.selectors.app.getServerInfo(tripId));
}

/** Keyed by server URL. */
export function useServerInfos(): Record<string, ServerInfo> {
  return useSyncSelector(client => client.selectors.app.getServerInfos());
}

export function useSessionApi(): AxiosInstance | null {
  return useSyncSelector(
    client => client.selectors.app.getSessionAccount()?.api ?? null,
  );
}

export function useTripApi(tripId: string): AxiosInstance | null {
  return useSyncSelector(client => client.getTripAccess(tripId)?.api ?? null);
}

export function useNetworkState(): NetworkState {
  return useSyncSelector(client => client.selectors.app.getNetworkState());
}

export function useSettings(): Settings {
  return useSyncSelector(client => client.settings.getSettings());
}

export function useNotifications(): AppNotification[] {
  return useSyncSelector(client => client.notifications.listNotifications());
}

export function useUnreadCount(): number {
  return useSyncSelector(client => client.notifications.getUnreadCount());
}
