import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOwnerWithTrip } from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';
import { buildConnectAppLink } from '../../../domain/links';

setUpFakeTimers();

function QrScanner() {
  return null;
}

async function openScanner(services) {
  await renderApp(services);
  await pressButton('Open a trip link');
  await pressButton('Scan a QR code');
}

async function scanText(text) {
  const { onScan } = screen.UNSAFE_getByType(QrScanner).props;
  await runAndSettle(() => onScan(text));
}

test('a trip code fills the link form', async () => {
  const { server, shareUrl } = await createOwnerWithTrip();
  await openScanner(createFakeServices({ server, QrScanner }));

  await scanText(shareUrl);

  expect(screen.getByLabelText('Trip link')).toHaveDisplayValue(shareUrl);
});

test('an invite code fills the server form', async () => {
  const { server } = await createOwnerWithTrip();
  await openScanner(createFakeServices({ server, QrScanner }));

  await scanText(buildConnectAppLink(server.url, 'K7QM2XWD'));

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    server.url,
  );
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM-2XWD');
});

test('another kind of code is named', async () => {
  await openScanner(createFakeServices({ QrScanner }));

  await scanText('WIFI:S:Hostel;T:WPA;P:secret;;');

  expect(screen.getByText('This is not a Roampost code.')).toBeOnTheScreen();
});

describe('with the camera blocked', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices({ QrScanner });
    services.permissions.setStatus('camera', 'blocked');
    await openScanner(services);
  });

  test('pasting remains', async () => {
    await pressButton('Paste or type instead');

    expect(screen.getByRole('button', { name: 'Paste' })).toBeOnTheScreen();
  });

  test('scanning starts after access is granted in system settings', async () => {
    await pressButton('Open settings');
    services.permissions.setStatus('camera', 'granted');

    await runAndSettle(() => services.lifecycle.setForeground(true));

    expect(screen.UNSAFE_queryByType(QrScanner)).not.toBeNull();
  });
});
