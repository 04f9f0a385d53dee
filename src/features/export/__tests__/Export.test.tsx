import { screen } from '@testing-library/react-native';

import { createExportScenario } from '../../../../dev/testing/exportScenario';
import { openRoute } from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  openTab,
  pressButton,
  runAndSettle,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

let scenario;

beforeEach(async () => {
  scenario = await createExportScenario();
});

async function openExport() {
  await renderApp(scenario.services);
  await openRoute('Export', { tripId: scenario.tripId });
}

async function submitSettings(url, apiKey) {
  await renderApp(scenario.services);
  await openTab('Settings');
  await pressButton(/^Photo server/);
  await typeText('Address', url);
  await typeText('API key', apiKey);
  await pressButton('Test and save');
}

function setIsConnected(isConnected) {
  return runAndSettle(() =>
    scenario.services.network.setState({ isConnected }),
  );
}

describe('an export that lost its connection', () => {
  beforeEach(async () => {
    await scenario.connection.saveConfig(scenario.config);
    scenario.photoServer.getFault = () => 'drop';
    await openExport();
    await pressButton('Send to photo server');
    await setIsConnected(false);
  });

  test('does not blame the photo server while the phone is offline', () => {
    expect(screen.queryByText(/Can’t reach the photo server/)).toBeNull();
  });

  test('continues when the phone is online again', async () => {
    scenario.photoServer.getFault = null;

    await setIsConnected(true);

    expect(screen.getByText('3 of 3 done')).toBeOnTheScreen();
  });
});

describe('offline album', () => {
  test('its size shows before the download', async () => {
    await openExport();

    expect(screen.getByText('3 photos · 12 kB')).toBeOnTheScreen();
  });

  test('a grown trip offers the new media', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    await scenario.addMedia({ kind: 'video' });
    await openExport();

    await pressButton('Download 1 more');

    expect(
      screen.getByText('3 photos and 1 video on this phone · 17 kB'),
    ).toBeOnTheScreen();
  });

  test('a full phone says how much to free', async () => {
    scenario.services.fileSystem.freeBytes = 50_000_000;
    await openExport();

    await pressButton('Download album');

    expect(screen.getByText(/Free 150 MB, then try again/)).toBeOnTheScreen();
  });

  test('it can be removed offline', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    scenario.services.network.setState({ isConnected: false });
    await openExport();

    await pressButton('Remove album');
    await pressButton('Remove');

    expect(
      screen.getByRole('button', { name: 'Download album' }),
    ).toBeDisabled();
  });

  test('it can be saved again after its library copy was deleted', async () => {
    const { savedItems } = scenario.services.photoLibrary;
    await scenario.offlineAlbum.downloadAlbum();
    await openExport();
    await pressButton(/^Save to photo library/);
    savedItems.length = 0;

    await pressButton('Save again');
    await pressButton('Save again');

    expect(savedItems).toHaveLength(3);
  });

  test('a blocked library is explained and gets no file', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    scenario.services.permissions.setStatus('photoLibrary', 'blocked');
    await openExport();

    await pressButton(/^Save to photo library/);

    expect(screen.getByText(/needs access to your photos/)).toBeOnTheScreen();
    expect(scenario.services.photoLibrary.savedItems).toEqual([]);
  });
});

describe('photo server', () => {
  test('saved settings show as connected', async () => {
    await submitSettings(' Photos.test/api/ ', `${scenario.config.apiKey} `);
    expect(screen.getByText('Connected to Immich 4.0.1')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test.each([
    ['', 'key', /Enter your photo server’s address/],
    ['http://photos.example.org', 'key', /Use https/],
    ['elsewhere.test', 'key', /Can’t reach the photo server/],
    ['roampost.test', 'key', /it is not an Immich server/],
    ['photos.test', 'wrong', /does not accept this API key/],
  ])('address %j with key %j shows %s', async (url, apiKey, message) => {
    await submitSettings(url, apiKey);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('setting it up from Export returns there', async () => {
    await openExport();
    await pressButton('Set up photo server');
    await typeText('Address', scenario.config.url);
    await typeText('API key', scenario.config.apiKey);

    await pressButton('Test and save');

    expect(
      screen.getByRole('button', { name: 'Send to photo server' }),
    ).toBeOnTheScreen();
  });

  test('leaving with unsaved text asks first', async () => {
    await submitSettings('photos.test', 'wrong');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('removing it clears the keychain entry', async () => {
    await submitSettings(scenario.config.url, scenario.config.apiKey);

    await pressButton('Remove photo server');
    await pressButton('Remove');

    expect(
      await scenario.services.secureStorage.getSecret('photoServer'),
    ).toBeNull();
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('');
  });

  test('a failed item can be retried', async () => {
    const { photoServer } = scenario;
    await scenario.connection.saveConfig(scenario.config);
    photoServer.getFault = ({ path }) =>
      path === '/api/assets' && photoServer.assets.length === 2 ? 'drop' : null;
    await openExport();
    await pressButton('Send to photo server');
    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
    photoServer.getFault = null;

    await pressButton('Retry Place 3');

    expect(screen.getByText('3 of 3 done')).toBeOnTheScreen();
  });

  test('a revoked key leads to the settings', async () => {
    await scenario.connection.saveConfig(scenario.config);
    scenario.photoServer.apiKey = 'rotated';
    await openExport();

    await pressButton('Send to photo server');
    await pressButton('Check photo server settings');

    expect(screen.getByText(/could not use these settings/)).toBeOnTheScreen();
  });
});
