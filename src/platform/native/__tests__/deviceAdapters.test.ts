import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import * as Keychain from 'react-native-keychain';

import {
  backgroundScheduler,
  registerHeadlessTask,
} from '../backgroundScheduler';
import { lifecycle } from '../device';
import { createLocationProvider } from '../location';
import { createNetworkMonitor } from '../network';
import { secureStorage } from '../secureStorage';
import { setPlatform } from './setPlatform';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the lifecycle treats the inactive state as foreground', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'active', 'background', 'active'].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('network', () => {
  test('disables the reachability check', () => {
    createNetworkMonitor();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  test('counts a network without internet access as connected', async () => {
    NetInfo.fetch.mockResolvedValue({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: false,
    });
    expect(await createNetworkMonitor().getState()).toEqual({
      isConnected: true,
      isWifi: true,
    });
  });
});

describe('location', () => {
  test('uses the system provider, in the foreground only', () => {
    createLocationProvider();
    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      locationProvider: 'android',
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  test('falls back to low accuracy when GPS fails', async () => {
    Geolocation.getCurrentPosition.mockImplementation(
      (onSuccess, onError, { enableHighAccuracy }) =>
        enableHighAccuracy
          ? onError({ code: 3 })
          : onSuccess({ coords: { latitude: 3, longitude: 4 } }),
    );
    expect(await createLocationProvider().getCurrentPosition()).toEqual({
      lat: 3,
      lon: 4,
    });
  });

  test('converts the position', async () => {
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 1, longitude: 2 } }),
    );
    expect(await createLocationProvider().getCurrentPosition()).toEqual({
      lat: 1,
      lon: 2,
    });
  });
});

describe('secure storage', () => {
  test('stores each secret under its own service, on this device only', async () => {
    Keychain.setGenericPassword.mockResolvedValue({ service: 'session' });
    await secureStorage.setSecret('session', 'token');
    expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      'token',
      { service: 'session', accessible: 'afterFirstUnlock' },
    );
  });

  test('rejects when the keychain stores nothing', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);
    await expect(secureStorage.setSecret('session', 'token')).rejects.toThrow(
      'session',
    );
  });

  test('resolves a missing secret to null', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);
    expect(await secureStorage.getSecret('session')).toBeNull();
  });

  test('rejects on a read error', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('locked'));
    await expect(secureStorage.getSecret('session')).rejects.toThrow('locked');
  });

  test('removes every service', async () => {
    Keychain.getAllGenericPasswordServices.mockResolvedValue(['a', 'b']);
    await secureStorage.removeAllSecrets();
    expect(Keychain.resetGenericPassword.mock.calls).toEqual([
      [{ service: 'a' }],
      [{ service: 'b' }],
    ]);
  });
});

describe('background tasks', () => {
  test('run every 15 minutes, also after termination and reboot', async () => {
    await backgroundScheduler.schedule(jest.fn());
    expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('are not scheduled while Background App Refresh is off', async () => {
    const deniedStatus = 1;
    BackgroundFetch.status.mockResolvedValueOnce(deniedStatus);
    await backgroundScheduler.schedule(jest.fn());
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('run the headless task for a fetch event on iOS', async () => {
    setPlatform('ios');
    const task = jest.fn();
    registerHeadlessTask(task);
    await waitFor(() => expect(BackgroundFetch.configure).toHaveBeenCalled());
    const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
    await handleEvent('task');
    expect(task).toHaveBeenCalledTimes(1);
  });

  test('finish when the task fails', async () => {
    await backgroundScheduler.schedule(() =>
      Promise.reject(new Error('failed')),
    );
    const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
    await expect(handleEvent('task')).rejects.toThrow('failed');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'finish an Android headless event with timeout %s after %i runs',
    async (timeout, expectedRunCount) => {
      setPlatform('android');
      const task = jest.fn();
      registerHeadlessTask(task);
      await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
        taskId: 'task',
        timeout,
      });
      expect(task).toHaveBeenCalledTimes(expectedRunCount);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
    },
  );
});
