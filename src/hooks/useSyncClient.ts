import { useSyncExternalStore } from 'react';

import { useServices } from '../platform/ServicesContext';
import { getSyncClient, type SyncClient } from '../sync';

export function useSyncClient(): SyncClient {
  return getSyncClient(useServices());
}

/** Re-renders when the result of `select` changes identity. */
export function useSyncSelector<Value>(
  select: (client: SyncClient) => Value,
): Value {
  const client = useSyncClient();
  return useSyncExternalStore(client.subscribe, () => select(client));
}
