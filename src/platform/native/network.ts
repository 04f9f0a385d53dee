import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkState } from '../device';

function convertState({ isConnected, type }: NetInfoState): NetworkState {
  // `isConnected` is null while unknown, and a request is the only way to find out.
  return { isConnected: isConnected !== false, isWifi: type === 'wifi' };
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls clients3.google.com.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => convertState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(convertState(state))),
  };
}
