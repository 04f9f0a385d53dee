import { getTripStats } from '../src/api';
import { confirmDialog, openTab } from './flows/social';
import { expect, test } from './support';

test('the owner sees the version and free space of the server', async ({
  ownerDevice,
}) => {
  await openTab(ownerDevice, 'Settings');

  await ownerDevice.tapButton(/^Server/);

  await expect(ownerDevice.getText(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await expect(ownerDevice.getText(/B free of /)).toBeVisible();
});

test('a changed name reaches the server', async ({
  ownerDevice,
  ownerApi,
  trip,
}) => {
  await openTab(ownerDevice, 'Settings');

  await ownerDevice.tapButton(/^Lea/);
  await ownerDevice.getField('Name').fill('Lea Marie');
  await ownerDevice.tapButton('Save');

  await expect(ownerDevice.getText('Name changed')).toBeVisible();
  await expect(ownerDevice.getField('Name')).toBeHidden();
  const content = await ownerApi.getTripContent(trip.id);
  expect(content.trip.authors[0].name).toBe('Lea Marie');
});

test('a switch keeps its state across a restart', async ({ ownerDevice }) => {
  const toggle = ownerDevice.page.getByRole('switch', {
    name: 'Videos on Wi-Fi only',
  });
  await openTab(ownerDevice, 'Settings');
  await toggle.tap();
  await expect(toggle).toBeChecked();

  await ownerDevice.restart();
  await openTab(ownerDevice, 'Settings');

  await expect(toggle).toBeChecked();
});

test('forgetting a trip also unfollows it', async ({
  followerDevice,
  ownerApi,
  trip,
}) => {
  const listFollowers = async () =>
    (await getTripStats(ownerApi.api, trip.id)).followers;
  await openTab(followerDevice, 'Settings');
  expect(await listFollowers()).toHaveLength(1);

  await followerDevice.tapButton(`Forget this trip: ${trip.title}`);
  await confirmDialog(followerDevice, 'Forget this trip');

  await expect(followerDevice.getText('Run your own server')).toBeVisible();
  await expect.poll(listFollowers).toEqual([]);
});

test('signing out names unsent work', async ({ ownerDevice }) => {
  await ownerDevice.setAirplaneMode(true);
  await ownerDevice.tapButton('New trip');
  await ownerDevice.getField('Title').fill('Iceland ring road');
  await ownerDevice.tapButton('Create trip');
  await ownerDevice.tapButton('Back');
  await openTab(ownerDevice, 'Settings');

  await ownerDevice.tapButton('Sign out');

  await expect(ownerDevice.getText(/Not uploaded yet: 1 trip\./)).toBeVisible();
});

test('a signed-out phone starts on Welcome', async ({ ownerDevice }) => {
  await openTab(ownerDevice, 'Settings');
  await ownerDevice.tapButton('Sign out');
  await confirmDialog(ownerDevice, 'Sign out');
  await expect(ownerDevice.getText('Run your own server')).toBeVisible();
  // A restart before the server's reply repeats the request, which then gets a 401.
  await expect
    .poll(() =>
      ownerDevice.page.evaluate(() =>
        window.phone.services.storage.getItem('revocations'),
      ),
    )
    .toBe('{}');

  await ownerDevice.restart();

  await expect(ownerDevice.getText('Run your own server')).toBeVisible();
});
