import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openPhotoPicker,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../device';

const { ANDROID, IOS } = PERMISSIONS;

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

interface PermissionGroup {
  required: Permission[];
  /** Requested together with `required`; on its own it gives limited access. */
  partial?: Permission;
}

// Without ACCESS_MEDIA_LOCATION, Android removes the GPS tags from every copy.
function getAndroidLibraryGroup(apiLevel: number): PermissionGroup {
  if (apiLevel >= 33) {
    return {
      required: [
        ANDROID.READ_MEDIA_IMAGES,
        ANDROID.READ_MEDIA_VIDEO,
        ANDROID.ACCESS_MEDIA_LOCATION,
      ],
      partial: ANDROID.READ_MEDIA_VISUAL_USER_SELECTED,
    };
  }
  return {
    required: [
      ANDROID.READ_EXTERNAL_STORAGE,
      apiLevel >= 29
        ? ANDROID.ACCESS_MEDIA_LOCATION
        : ANDROID.WRITE_EXTERNAL_STORAGE,
    ],
  };
}

function getGroup(
  name: Exclude<PermissionName, 'notifications'>,
): PermissionGroup {
  if (Platform.OS === 'android') {
    return {
      camera: { required: [ANDROID.CAMERA] },
      location: {
        required: [ANDROID.ACCESS_FINE_LOCATION],
        partial: ANDROID.ACCESS_COARSE_LOCATION,
      },
      photoLibrary: getAndroidLibraryGroup(Platform.Version),
    }[name];
  }
  return {
    camera: { required: [IOS.CAMERA] },
    location: { required: [IOS.LOCATION_WHEN_IN_USE] },
    photoLibrary: { required: [IOS.PHOTO_LIBRARY] },
  }[name];
}

async function queryGroup(
  { required, partial }: PermissionGroup,
  queryStatuses: typeof checkMultiple,
): Promise<PermissionStatus> {
  const statuses = await queryStatuses(
    partial ? [...required, partial] : required,
  );
  const missing = required.find(entry => statuses[entry] !== 'granted');
  if (!missing) {
    return 'granted';
  }
  const isPartlyGranted =
    partial &&
    statuses[partial] === 'granted' &&
    missing !== ANDROID.ACCESS_MEDIA_LOCATION;
  return isPartlyGranted
    ? 'limited'
    : STATUS_BY_SYSTEM_STATUS[statuses[missing]];
}

async function checkStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    return STATUS_BY_SYSTEM_STATUS[(await checkNotifications()).status];
  }
  return queryGroup(getGroup(name), checkMultiple);
}

async function requestStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return STATUS_BY_SYSTEM_STATUS[status];
  }
  return queryGroup(getGroup(name), requestMultiple);
}

export async function extendLimitedSelection(): Promise<void> {
  if (Platform.OS === 'ios') {
    await openPhotoPicker();
  } else {
    // Android shows its selection dialog for every repeated request.
    await requestStatus('photoLibrary');
  }
}

export function createPermissions(): Permissions {
  // Android reports a blocked permission only in the result of a request.
  const blockedNames = new Set<PermissionName>();

  return {
    async checkPermission(name) {
      const status = await checkStatus(name);
      return status === 'requestable' && blockedNames.has(name)
        ? 'blocked'
        : status;
    },

    async requestPermission(name) {
      const status = await requestStatus(name);
      if (status === 'blocked') {
        blockedNames.add(name);
      }
      return status;
    },

    async openSettings() {
      // The user may reset a permission to "Ask every time" there.
      blockedNames.clear();
      await openSettings();
    },
  };
}
