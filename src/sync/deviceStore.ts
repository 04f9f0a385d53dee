import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkState } from '../platform/device';

export interface DeviceState {
  installationId: string;
  network: NetworkState;
  isForeground: boolean;
  /** Steps open in an editor, once per holder. */
  heldStepIds: string[];
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    installationId: '',
    network: { isConnected: true, isWifi: false },
    isForeground: true,
    heldStepIds: [],
  }));
}
