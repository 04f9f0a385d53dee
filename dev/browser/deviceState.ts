import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Position } from '../../src/domain/types';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/device';
import type {
  NotificationTarget,
  SystemNotification,
} from '../../src/platform/notifications';
import type { LoginRole } from '../demo/logins';

/** What the phone's operating system knows. It survives a reload. */
export interface DeviceState {
  isAirplaneMode: boolean;
  isWifi: boolean;
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user answers to a permission prompt. */
  promptAnswer: PermissionStatus;
  /** Null when the phone has no GPS fix. */
  position: Position | null;
  clipboardText: string;
  /** The texts that the app passed to the share sheet. */
  sharedTexts: string[];
  notifications: SystemNotification[];
  /** The paths that the app saved to the photo library, by album name. */
  albums: Record<string, string[]>;
  settingsOpenCount: number;
  /** The link or notification that opens the app at its next start. */
  launchUrl: string | null;
  launchTarget: NotificationTarget | null;
  loginRole: LoginRole | null;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  isAirplaneMode: false,
  isWifi: true,
  isForeground: true,
  permissions: {
    camera: 'requestable',
    location: 'requestable',
    notifications: 'requestable',
    photoLibrary: 'requestable',
  },
  promptAnswer: 'granted',
  position: { lat: 40.8518, lon: 14.2681 },
  clipboardText: '',
  sharedTexts: [],
  notifications: [],
  albums: {},
  settingsOpenCount: 0,
  launchUrl: null,
  launchTarget: null,
  loginRole: null,
};

export const deviceStore = createStore<DeviceState>()(
  persist(() => INITIAL_DEVICE_STATE, {
    name: 'roampost-device',
    partialize: state => ({ ...state, isForeground: true }),
  }),
);

/** Calls `listener` whenever one of `keys` changes. */
export function subscribeToDevice(
  keys: (keyof DeviceState)[],
  listener: (state: DeviceState) => void,
): () => void {
  return deviceStore.subscribe((state, previous) => {
    if (keys.some(key => state[key] !== previous[key])) {
      listener(state);
    }
  });
}
