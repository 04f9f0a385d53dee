import { screen } from '@testing-library/react-native';

import { connectOwner, createFakeServices } from '../../../../dev/fakes';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOwnerWithTrip } from '../../../../dev/testing/scenarios';
import {
  openTab,
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';
import { createRecoveryCode } from '../../../api';

const DEVICE_CODE_PATTERN = /^\w{4}-\w{4}$/;
const RECOVERY_CODE_PATTERN = /^\w{4}(-\w{4}){4}$/;
const MAX_CODE_LIFETIME_MS = 7 * 86_400_000;
const OFFER_TITLE = 'What if you lose this phone?';

setUpFakeTimers();

let owner;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
});

async function openDevices() {
  await renderApp(owner.services);
  await openTab('Settings');
  await pressButton(/^Devices and recovery/);
}

function saveRecoveryCode() {
  return createRecoveryCode(owner.client.getTripAccess(owner.tripId).api);
}

describe('the device list', () => {
  test('offers no sign-out for this device', async () => {
    await openDevices();

    expect(screen.getByText('Test phone')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sign out Test phone')).toBeNull();
  });

  test('signs another device out', async () => {
    const tablet = createFakeServices({
      server: owner.server,
      deviceName: 'Tablet',
    });
    await connectOwner(tablet, owner.server, 'Lea');
    await openDevices();

    await pressButton('Sign out Tablet');
    await pressButton('Sign out');

    expect(screen.queryByText('Tablet')).toBeNull();
  });

  test('copies the code for a new device', async () => {
    await openDevices();
    await pressButton('Add a device');

    await pressButton('Copy code');

    expect(owner.services.clipboard.text).toMatch(DEVICE_CODE_PATTERN);
  });

  async function openExpiredCode() {
    await openDevices();
    await pressButton('Add a device');
    jest.setSystemTime(Date.now() + MAX_CODE_LIFETIME_MS);
    await runAndSettle(() => jest.advanceTimersByTimeAsync(60_000));
  }

  test('hides a code once it has expired', async () => {
    await openExpiredCode();

    expect(screen.getByText('This code has expired')).toBeOnTheScreen();
    expect(screen.queryByText(DEVICE_CODE_PATTERN)).toBeNull();
  });

  test('replaces an expired code in the open sheet', async () => {
    await openExpiredCode();

    await pressButton('Create a new code');

    expect(screen.getByText(DEVICE_CODE_PATTERN)).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    owner.services.network.setState({ isConnected: false });

    await openDevices();

    expect(screen.getByText(/^Your devices are listed/)).toBeOnTheScreen();
  });
});

describe('the recovery code', () => {
  test('is shown only once', async () => {
    await openDevices();
    await pressButton('Create a recovery code');
    expect(screen.getByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();

    await pressButton('I have saved it');
    await pressButton('Back');
    await pressButton(/^Devices and recovery/);

    expect(screen.queryByText(RECOVERY_CODE_PATTERN)).toBeNull();
    expect(screen.getByText('Replace recovery code')).toBeOnTheScreen();
  });

  test('is replaced only after a confirmation', async () => {
    await saveRecoveryCode();
    await openDevices();

    await pressButton('Replace recovery code');
    expect(screen.queryByText(RECOVERY_CODE_PATTERN)).toBeNull();
    await pressButton('Replace');

    expect(screen.getByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();
  });
});

describe('the offer after the first sign-in', () => {
  test('leaves once the code was saved', async () => {
    await renderApp(owner.services);
    await pressButton('Get my code');

    await pressButton('I have saved it');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    await renderApp(owner.services);
    await pressButton('Not now');

    screen.unmount();
    await renderApp({ ...owner.services });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is not made to a user who has a code', async () => {
    await saveRecoveryCode();

    await renderApp(owner.services);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('leaves when a code is created in Settings', async () => {
    await openDevices();
    await pressButton('Create a recovery code');
    await pressButton('I have saved it');

    await pressButton('Back');
    await openTab('Trips');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
