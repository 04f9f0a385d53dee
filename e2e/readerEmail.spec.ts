import {
  getEmailSubscription,
  revokeShareLink,
  saveEmailSubscription,
} from '../src/api';
import {
  clickButton,
  expectNoAxeViolations,
  followInReader,
  getDialog,
  openReader,
  sendDueMail,
} from './flows/reader';
import { createPhoto, expect, test as baseTest } from './support';

const ADDRESS = 'mia@example.org';

async function waitForMail({ mailInbox }, index) {
  await expect.poll(() => mailInbox.messages.length).toBeGreaterThan(index);
  return mailInbox.messages[index];
}

function findLink({ text }, action) {
  return new RegExp(`http\\S+/${action}`).exec(text)[0];
}

const test = baseTest.extend({
  /** Mia, with a confirmed address. The inbox holds her confirmation mail. */
  subscriber: async ({ server, ownerApi, trip }, provide) => {
    const follower = await ownerApi.addFollower(trip.id);
    await saveEmailSubscription(follower.api, ADDRESS);
    const confirmUrl = findLink(await waitForMail(server, 0), 'confirm');
    await fetch(confirmUrl, { method: 'POST' });
    await provide(follower);
  },
  digest: async (
    { server, ownerApi, trip, subscriber: _subscriber },
    provide,
  ) => {
    await ownerApi.createStep(trip.id, {
      placeName: 'Florence',
      text: '<b>463</b> steps up the dome',
      media: [await createPhoto()],
    });
    await sendDueMail(server);
    await provide(await waitForMail(server, 1));
  },
});

test('a reader confirms an address by the link in the mail', async ({
  page,
  createPage,
  server,
  ownerApi,
  trip,
}) => {
  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await followInReader(page);
  await page.getByLabel('Email address').fill(ADDRESS);
  await clickButton(page, 'Email me updates');
  const confirmation = await waitForMail(server, 0);

  const mailPage = await createPage();
  await mailPage.goto(findLink(confirmation, 'confirm'));
  await expectNoAxeViolations(mailPage);
  await clickButton(mailPage, 'Confirm email updates');

  expect(confirmation.to.text).toBe(ADDRESS);
  await expect(mailPage.getByRole('heading')).toHaveText('You’re on the list');
  await expect(page.getByText('Email updates are on')).toBeVisible();
});

test('changing the address starts from the previous one', async ({
  page,
  ownerApi,
  trip,
}) => {
  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await followInReader(page);
  await page.getByLabel('Email address').fill(ADDRESS);
  await clickButton(page, 'Email me updates');

  await clickButton(page, 'Change address');

  await expect(page.getByLabel('Email address')).toHaveValue(ADDRESS);
});

test('the digest shows a picture and links to the step', async ({
  page,
  server,
  digest,
}) => {
  const mailUrl = `${server.url}/digest.html`;
  await page.route(mailUrl, route =>
    route.fulfill({ contentType: 'text/html', body: digest.html }),
  );

  await page.goto(mailUrl);

  await expect(page.getByText('<b>463</b> steps up the dome')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Florence' })).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await page.getByRole('link', { name: 'Open this step' }).click();

  await expect(getDialog(page, 'Florence')).toBeVisible();
});

test('only the one-click POST unsubscribes, not a scanner', async ({
  subscriber,
  digest,
}) => {
  const { url } = digest.headers.get('list').unsubscribe;

  await fetch(url);
  expect((await getEmailSubscription(subscriber.api)).email).toBe(ADDRESS);
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });

  expect((await getEmailSubscription(subscriber.api)).email).toBeNull();
});

test('the unsubscribe page ends the emails', async ({
  page,
  subscriber,
  digest,
}) => {
  await page.goto(findLink(digest, 'unsubscribe'));

  await clickButton(page, 'Unsubscribe');

  await expect(page.getByRole('heading')).toHaveText('You’re unsubscribed');
  expect((await getEmailSubscription(subscriber.api)).email).toBeNull();
});

test('revoking the link ends mail', async ({
  server,
  ownerApi,
  trip,
  subscriber: _subscriber,
}) => {
  await ownerApi.createStep(trip.id);
  await revokeShareLink(ownerApi.api, trip.id);

  await sendDueMail(server);

  expect(server.mailInbox.messages).toHaveLength(1);
});

test('a follower subscribes in the app', async ({
  followerDevice,
  server,
  trip,
}) => {
  await followerDevice.page.getByRole('tab', { name: 'Following' }).tap();
  await followerDevice.getText(trip.title).tap();
  await followerDevice.tapButton('Trip menu');
  await followerDevice.getText('Email updates').tap();

  await followerDevice.getField('Email address').fill(ADDRESS);
  await followerDevice.tapButton('Email me updates');
  await expect(followerDevice.getText('Check your inbox')).toBeVisible();
  await fetch(findLink(await waitForMail(server, 0), 'confirm'), {
    method: 'POST',
  });

  await expect(followerDevice.getText('Email updates are on')).toBeVisible();
});
