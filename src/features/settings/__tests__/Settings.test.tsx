import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, Switch } from 'react-native';

import { connectFollower, createFakeServices } from '../../../../dev/fakes';
import { createErrorResponse } from '../../../../dev/in-memory-server';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createOwnerWithTrip,
  STEP_FIELDS,
} from '../../../../dev/testing/scenarios';
import {
  openTab,
  pressButton,
  runAndSettle,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

let owner;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
});

async function openSettings(services = owner.services) {
  await renderApp(services);
  await openTab('Settings');
}

// Testing Library's switch role matches only the iOS host component.
function getSwitch(name) {
  return screen
    .UNSAFE_getAllByType(Switch)
    .find(({ props }) => props.accessibilityLabel === name);
}

async function setSwitch(name, value) {
  await runAndSettle(() => fireEvent(getSwitch(name), 'valueChange', value));
}

describe('account', () => {
  test('shows the free disk space to the owner', async () => {
    await openSettings();

    expect(screen.getByText(/GB free$/)).toBeOnTheScreen();
  });

  test('says when the server does not answer', async () => {
    owner.server.setFault(() => 'timeout');
    await openSettings();

    expect(screen.getByText('No answer')).toBeOnTheScreen();
  });

  test('offers to sign in again after the server ended the session', async () => {
    owner.server.setFault(() => createErrorResponse('invalid_token'));
    await openSettings();
    owner.server.setFault(null);

    await pressButton('Sign in again');

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
      owner.server.url,
    );
  });

  test('changes the name', async () => {
    await openSettings();

    await pressButton('Lea');
    await typeText('Name', 'Lea Marie');
    await pressButton('Save');

    expect(screen.getByText('Lea Marie')).toBeOnTheScreen();
  });

  test('keeps the typed name when the server cannot be reached', async () => {
    await openSettings();
    await pressButton('Lea');
    await typeText('Name', 'Lea Marie');
    owner.server.setFault(() => 'drop');

    await pressButton('Save');

    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lea Marie');
  });
});

describe('this phone', () => {
  test('turning notifications on asks for the permission', async () => {
    owner.services.permissions.setStatus('notifications', 'requestable');
    await openSettings();
    expect(getSwitch('Notifications').props.value).toBe(false);

    await setSwitch('Notifications', true);

    expect(getSwitch('Notifications').props.value).toBe(true);
  });

  test('turning blocked notifications on opens system settings', async () => {
    owner.services.permissions.setStatus('notifications', 'blocked');
    await openSettings();

    await setSwitch('Notifications', true);

    expect(owner.services.permissions.openSettingsCount).toBe(1);
  });

  test('explains late notifications only on an iPhone', async () => {
    await openSettings();

    const notes = screen.queryAllByText(/your iPhone decides when/);

    expect(notes).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('keeps "Videos on Wi-Fi only" after a restart', async () => {
    await openSettings();
    await setSwitch('Videos on Wi-Fi only', true);

    screen.unmount();
    await openSettings({ ...owner.services });

    expect(getSwitch('Videos on Wi-Fi only').props.value).toBe(true);
  });

  test('changes the cache limit', async () => {
    await openSettings();
    await pressButton('Offline cache');

    await runAndSettle(() =>
      fireEvent.press(screen.getByRole('radio', { name: '2 GB' })),
    );

    expect(screen.getByText('0 kB of 2 GB used')).toBeOnTheScreen();
  });

  test('clears the cache after a confirmation', async () => {
    await openSettings();
    await pressButton('Offline cache');

    await pressButton('Clear cache');
    expect(owner.services.tileCache.clearCount).toBe(0);
    await pressButton('Clear cache');

    expect(owner.services.tileCache.clearCount).toBe(1);
  });
});

describe('signing out', () => {
  test('returns to Welcome', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByText('Run your own server')).toBeOnTheScreen();
  });

  describe('with unsent work', () => {
    beforeEach(async () => {
      owner.services.network.setState({ isConnected: false });
      await owner.client.steps.createStep(owner.tripId, STEP_FIELDS);
      await openSettings();

      await pressButton('Sign out');
    });

    test('names it', () => {
      expect(screen.getByText(/Not uploaded yet: 1 step\./)).toBeOnTheScreen();
    });

    test('keeps it after Cancel', async () => {
      await pressButton('Cancel');

      expect(screen.getByText('1 waiting')).toBeOnTheScreen();
    });
  });
});

describe('a follower without a server', () => {
  beforeEach(async () => {
    const services = createFakeServices({ server: owner.server });
    await connectFollower(services, owner.client, owner.tripId);
    await openSettings(services);
  });

  test('is offered to connect one', async () => {
    await pressButton('Connect my server');

    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  });

  test('returns to Welcome after forgetting the only trip', async () => {
    await pressButton('Forget this trip: Alps to Sicily');
    await pressButton('Forget this trip');

    expect(screen.getByText('Run your own server')).toBeOnTheScreen();
  });
});

test.each([true, false])(
  'offers email updates only when emailEnabled is true (%s)',
  async emailEnabled => {
    owner.server.options.emailEnabled = emailEnabled;
    const services = createFakeServices({ server: owner.server });
    await connectFollower(services, owner.client, owner.tripId);

    await openSettings(services);

    expect(screen.queryAllByText('Email updates')).toHaveLength(
      emailEnabled ? 1 : 0,
    );
  },
);
