import { getTripStats } from '../src/api';
import {
  clickButton,
  followInReader,
  getDialog,
  getStepCard,
  openReader,
  PHONE,
  sendComment,
} from './flows/reader';
import { createPhoto, expect, test } from './support';

const MARKUP = '</script><img src=x onerror=alert(1)>';

test.use(PHONE);

function isTileUrl({ host }) {
  return host === new URL(process.env.E2E_TILE_URL).host;
}

test('a route from Tokyo to Honolulu crosses the Pacific', async ({
  page,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Tokyo',
    lat: 35.7,
    lon: 139.7,
  });
  await ownerApi.createStep(trip.id, {
    placeName: 'Honolulu',
    lat: 21.3,
    lon: -157.9,
    takenAt: '2026-06-10T09:00:00Z',
  });

  await openReader(page, await ownerApi.getShareUrl(trip.id));

  await expect(page.getByRole('banner')).toContainText(/6,[12]\d\d km/);
  const [tokyo, honolulu] = await Promise.all(
    ['Tokyo', 'Honolulu'].map(async placeName => {
      const pin = page.getByRole('button', { name: `Pin: ${placeName}` });
      await expect(pin).toBeInViewport();
      return pin.boundingBox();
    }),
  );
  const line = await page.locator('.route-line').boundingBox();
  expect(honolulu.x).toBeGreaterThan(tokyo.x + 150);
  expect(Math.abs(line.width - (honolulu.x - tokyo.x))).toBeLessThan(20);
});

test('a chat app gets a title and an image without JavaScript', async ({
  createPage,
  ownerApi,
  trip,
}) => {
  const step = await ownerApi.createStep(trip.id, {
    media: [await createPhoto()],
  });
  const page = await createPage({ javaScriptEnabled: false });
  const readTag = name =>
    page.locator(`meta[property="${name}"]`).getAttribute('content');

  await page.goto(`${await ownerApi.getShareUrl(trip.id)}/steps/${step.id}`);

  expect(await readTag('og:title')).toBe('Day 9 · Alps to Sicily');
  const image = await fetch(await readTag('og:image'));
  expect([image.status, image.headers.get('content-type')]).toEqual([
    200,
    'image/jpeg',
  ]);
  const { followers, steps } = await getTripStats(ownerApi.api, trip.id);
  expect([
    ...followers,
    ...steps.filter(({ viewCount }) => viewCount > 0),
  ]).toEqual([]);
});

test('tile requests carry the origin as their Referer', async ({
  page,
  server,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id);

  const [tileResponse] = await Promise.all([
    page.waitForResponse(response => isTileUrl(new URL(response.url()))),
    page.goto(await ownerApi.getShareUrl(trip.id)),
  ]);

  expect(tileResponse.status()).toBe(200);
  expect(await tileResponse.request().headerValue('referer')).toBe(
    `${server.url}/`,
  );
});

test('the route and its pins work when tiles fail', async ({
  page,
  ownerApi,
  trip,
  monitor,
}) => {
  monitor.allowFailedRequests();
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await page.route(isTileUrl, route => route.abort());
  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await expect(
    page.getByText('The map background could not be loaded.'),
  ).toBeVisible();

  await clickButton(page, 'Pin: Florence');

  await expect(getDialog(page, 'Florence')).toBeVisible();
});

test('the page requests only the server and the tile source', async ({
  page,
  server,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: '전주 Jeonju',
    media: [await createPhoto()],
  });
  const hosts = new Set();
  page.on('request', request => hosts.add(new URL(request.url()).host));

  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await clickButton(page, 'Pin: 전주 Jeonju');
  await page
    .getByRole('dialog')
    .getByRole('link', { name: 'Write a comment' })
    .click();
  await expect(page.getByLabel('Your name')).toBeVisible();

  expect(hosts).toEqual(
    new Set(
      [server.url, process.env.E2E_TILE_URL].map(url => new URL(url).host),
    ),
  );
});

test('markup in a title, text, name or comment stays text', async ({
  page,
  ownerApi,
}) => {
  const trip = await ownerApi.createTrip({
    title: MARKUP,
    description: MARKUP,
  });
  await ownerApi.createStep(trip.id, { placeName: MARKUP, text: MARKUP });
  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await followInReader(page, MARKUP);
  await expect(page.getByText(`Following as ${MARKUP}`)).toBeVisible();
  await clickButton(page, 'Close');

  await page.getByRole('link', { name: 'Write a comment' }).click();
  await sendComment(page, MARKUP);

  const comment = getDialog(page, 'Comments').getByRole('listitem');
  await expect(comment.getByText(MARKUP)).toHaveCount(2);
  await expect(getStepCard(page, MARKUP).getByText(MARKUP)).toHaveCount(2);
  await expect(page.locator('h1')).toHaveText(MARKUP);
  await expect(page.locator('[onerror]')).toHaveCount(0);
});
