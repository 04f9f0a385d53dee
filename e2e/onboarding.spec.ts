import { buildConnectAppLink, buildFollowAppLink } from '../src/domain/links';
import { connectWithCode, submitConnectForm } from './flows/social';
import { createPhoto, expect, test, type Device } from './support';

const EMPTY_TRIPS_TEXT = 'No trips yet – create one';
const WRONG_CODE = 'K7QM-2XWD';

test('acceptance 1: a fresh install shows the self-hosting guide, and later no trips', async ({
  device,
  server,
}) => {
  await expect(device.getButton('Open a trip link')).toBeVisible();
  await expect(device.getText('Run your own server')).toBeVisible();
  await expect(device.getText('Copy the owner code')).toBeVisible();

  await connectWithCode(
    device,
    server.url,
    await server.admin.createOwnerCode(),
  );

  await expect(device.getText(EMPTY_TRIPS_TEXT)).toBeVisible();
});

test('acceptance 2: a wrong code shows "Invalid code", and the owner code leads to the trips', async ({
  device,
  server,
  trip,
  monitor,
}) => {
  monitor.allowFailedRequests();

  await connectWithCode(device, server.url, WRONG_CODE);
  await expect(device.getText('Invalid code')).toBeVisible();
  await submitConnectForm(
    device,
    server.url,
    await server.admin.createOwnerCode(),
  );

  await expect(device.getText(trip.title)).toBeVisible();
});

test.describe('bad input gets its own message and stays in the form', () => {
  async function expectRefusal(
    device: Device,
    serverUrl: string,
    expectedMessage: string | RegExp,
  ) {
    await connectWithCode(device, serverUrl, WRONG_CODE);

    await expect(device.getText(expectedMessage)).toBeVisible();
    await expect(device.getField('Server address')).toHaveValue(serverUrl);
    await expect(device.getField('Invite code')).toHaveValue(WRONG_CODE);
  }

  test('an unreachable server', async ({ device, server }) => {
    server.gateway.setFault(() => ({ type: 'cut' }));

    await expectRefusal(device, server.url, /Can’t reach this server/);
  });

  test('a page that is not a Roampost server', async ({ device, server }) => {
    server.gateway.setFault(() => ({ type: 'htmlPage', status: 200 }));

    await expectRefusal(device, server.url, /it is not a Roampost server/);
  });

  test('a wrong code', async ({ device, server, monitor }) => {
    monitor.allowFailedRequests();

    await expectRefusal(device, server.url, 'Invalid code');
  });

  test('an old server version', async ({ device, server }) => {
    await device.page.route(`${server.url}/health`, async route => {
      const response = await route.fetch();
      const json = { ...(await response.json()), version: '0.9.0' };
      await route.fulfill({ response, json });
    });

    await expectRefusal(device, server.url, 'Update your server');
  });
});

test('the focused field stays in view when a keyboard takes half the screen', async ({
  device,
}) => {
  await device.tapButton('Connect my server');
  await device.getField('Your name').tap();

  await device.page.setViewportSize({ width: 390, height: 440 });

  await expect(device.getField('Your name')).toBeInViewport({ ratio: 1 });
  await expect(device.getButton('Connect')).toBeInViewport({ ratio: 1 });
});

test('a scanned invite signs a co-author in', async ({
  device,
  server,
  ownerApi,
  trip,
}) => {
  const code = await ownerApi.createInviteCode(trip.id);
  await device.tapButton('Connect my server');

  await device.tapButton('Scan an invite instead');
  await device.scanQrCode(buildConnectAppLink(server.url, code));
  await device.getField('Your name').fill('Jonas');
  await device.tapButton('Connect');

  await expect(device.getText(trip.title)).toBeVisible();
});

test('a link that starts the app previews its trip and follows it', async ({
  device,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto()],
  });
  const launchUrl = buildFollowAppLink(await ownerApi.getShareUrl(trip.id));

  await device.restart({ launchUrl });
  await expect(device.getText('By Lea · 1 step')).toBeVisible();
  await device.getField('Your name').fill('Mia');
  await device.tapButton('Follow this trip');

  await expect(device.getText('Florence')).toBeVisible();
});

test('a link that lost its last characters is named', async ({
  device,
  ownerApi,
  trip,
  monitor,
}) => {
  monitor.allowFailedRequests();
  const shareUrl = await ownerApi.getShareUrl(trip.id);
  await device.setState({ clipboardText: shareUrl.slice(0, -3) });

  await device.tapButton('Open a trip link');
  await device.tapButton('Paste');

  await expect(device.getText(/Check that you copied all of it/)).toBeVisible();
});
