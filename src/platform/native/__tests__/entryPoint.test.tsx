import notifee from '@notifee/react-native';
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { getRouteName } from '../../../../dev/testing/navigation';
import {
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';
import { getSyncClient } from '../../../sync';
import { registerHeadlessTask } from '../backgroundScheduler';
import * as nativeServices from '../createNativeServices';
import './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));
jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { setMaximumAmbientCacheSize: jest.fn() },
  TransformRequestManager: { addHeader: jest.fn() },
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: async () => [],
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('../backgroundScheduler', () => ({
  ...jest.requireActual('../backgroundScheduler'),
  registerHeadlessTask: jest.fn(),
}));

setUpFakeTimers();

let Root;
let services;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const createServices = jest.spyOn(nativeServices, 'createNativeServices');
  require('../../../../index');
  const [, getRoot] = registerComponent.mock.lastCall;
  Root = getRoot();
  services = createServices.mock.results[0].value;
});

function runHeadlessTask() {
  const [runTask] = registerHeadlessTask.mock.lastCall;
  return runTask();
}

async function startApp(initialProps = {}) {
  render(<Root {...initialProps} />);
  await runAndSettle();
}

test('registers the component that both native projects start', () => {
  expect(AppRegistry.registerComponent.mock.lastCall[0]).toBe('Roampost');
});

test('registers a handler for notification presses in the background', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledWith(expect.any(Function));
});

test('finishes the headless task without a mounted app', async () => {
  await expect(runHeadlessTask()).resolves.toBeUndefined();
});

test('inspects media in the headless task', async () => {
  const { steps } = getSyncClient(services);
  const setMediaInspector = jest.spyOn(steps, 'setMediaInspector');
  await runHeadlessTask();
  expect(setMediaInspector).toHaveBeenCalledTimes(1);
});

test('sets the tile cache limit at each start', async () => {
  const setByteLimit = jest.spyOn(services.tileCache, 'setByteLimit');
  await startApp();
  expect(setByteLimit).toHaveBeenCalledWith(100_000_000);
});

test('opens the welcome screen with the native services', async () => {
  await startApp();
  expect(getRouteName()).toBe('Welcome');
});

test('opens the link that the iOS scene passes', async () => {
  await startApp({
    launchUrl: 'roampost://connect?server=trips.example.org&code=7K3M9QXD',
  });
  expect(getRouteName()).toBe('ServerConnect');
});

test('schedules the background sync at each start', async () => {
  BackgroundFetch.configure.mockClear();
  await startApp();
  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});
