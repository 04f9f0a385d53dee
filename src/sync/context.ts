import type { Services } from '../platform/services';
import { createAppStores, type AppStores } from '../store';
import { Accounts } from './accounts/Accounts';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { MediaCache } from './media/MediaCache';
import { Outbox } from './outbox/Outbox';
import { TripCache } from './trips/TripCache';

/** The state that the commands, workers and selectors of one client share. */
export interface SyncContext {
  services: Services;
  stores: AppStores;
  device: DeviceStore;
  accounts: Accounts;
  outbox: Outbox;
  tripCache: TripCache;
  mediaCache: MediaCache;
}

export function createSyncContext(services: Services): SyncContext {
  const stores = createAppStores(services.storage);
  return {
    services,
    stores,
    device: createDeviceStore(),
    accounts: new Accounts(services, stores),
    outbox: new Outbox(services),
    tripCache: new TripCache(services.storage),
    mediaCache: new MediaCache(services, stores.settings),
  };
}
