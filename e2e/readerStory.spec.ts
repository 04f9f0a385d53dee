import { deleteStep, getTripStats, removeFollower } from '../src/api';
import { MAX_TEXT_LENGTH } from '../src/domain/limits';
import {
  clickButton,
  createDailySteps,
  DESKTOP,
  followInReader,
  getDialog,
  getStepCard,
  openReader,
  PHONE,
  sendComment,
} from './flows/reader';
import { createPhoto, expect, test as baseTest } from './support';
import { swipeAcross } from './support/swipe';

const test = baseTest.extend({
  /** "Stop 1" with two photos, then "Stop 2" on the next day. */
  stepUrl: async ({ ownerApi, trip }, provide) => {
    const media = [await createPhoto(), await createPhoto()];
    const [step] = await createDailySteps(ownerApi, trip.id, 1, { media });
    await ownerApi.createStep(trip.id, { placeName: 'Stop 2' });
    await provide(`${await ownerApi.getShareUrl(trip.id)}/steps/${step.id}`);
  },
});

test.use(PHONE);

function getProgress(page, name) {
  return page.getByRole('dialog').getByRole('img', { name, exact: true });
}

const INPUT_METHODS = [
  {
    name: 'swipes',
    windowOptions: PHONE,
    showNextPhoto: page => swipeAcross(page, 'left', page.getByRole('dialog')),
    showNextDay: page => swipeAcross(page, 'up', page.getByRole('dialog')),
  },
  {
    name: 'taps',
    windowOptions: PHONE,
    showNextPhoto: page => page.touchscreen.tap(360, 422),
    showNextDay: page => page.getByRole('button', { name: 'Next day' }).tap(),
  },
  {
    name: 'arrows',
    windowOptions: DESKTOP,
    showNextPhoto: page => clickButton(page, 'Next'),
    showNextDay: page => clickButton(page, 'Next day: Day 9'),
  },
  {
    name: 'keys',
    windowOptions: DESKTOP,
    showNextPhoto: page => page.keyboard.press('ArrowRight'),
    showNextDay: page => page.keyboard.press('ArrowDown'),
  },
];

for (const method of INPUT_METHODS) {
  test(`${method.name} move between photos and days`, async ({
    createPage,
    stepUrl,
  }) => {
    const page = await createPage(method.windowOptions);
    await openReader(page, stepUrl);
    await expect(getProgress(page, '1 of 2')).toBeVisible();

    await method.showNextPhoto(page);
    await expect(getProgress(page, '2 of 2')).toBeVisible();
    await method.showNextDay(page);

    await expect(getDialog(page, 'Stop 2')).toBeVisible();
  });
}

test('the longest text stays below the header on a small phone', async ({
  page,
  ownerApi,
  trip,
}) => {
  const step = await ownerApi.createStep(trip.id, {
    placeName: 'W'.repeat(MAX_TEXT_LENGTH.placeName),
    text: 'W'.repeat(MAX_TEXT_LENGTH.stepText),
  });
  await page.setViewportSize({ width: 320, height: 568 });

  await openReader(
    page,
    `${await ownerApi.getShareUrl(trip.id)}/steps/${step.id}`,
  );

  const header = await page.locator('.story-header').boundingBox();
  const caption = await page.locator('.story-caption').boundingBox();
  expect(caption.y).toBeGreaterThanOrEqual(header.y + header.height);
});

test('opening a step from its card marks its notification as read', async ({
  page,
  ownerApi,
  trip,
}) => {
  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await followInReader(page);
  await clickButton(page, 'Close');
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await page.getByRole('button', { name: 'Updates, 1 unread' }).waitFor();

  await page.getByRole('link', { name: 'Florence', exact: true }).click();
  await clickButton(page, 'Close');

  await expect(
    page.getByRole('button', { name: 'Updates', exact: true }),
  ).toBeVisible();
});

test('closing a linked step shows its card', async ({
  page,
  ownerApi,
  trip,
}) => {
  const steps = await createDailySteps(ownerApi, trip.id, 20);
  await openReader(
    page,
    `${await ownerApi.getShareUrl(trip.id)}/steps/${steps[12].id}`,
  );
  await expect(getDialog(page, 'Stop 13')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getStepCard(page, 'Stop 13')).toBeInViewport();
});

test('two opens on one day count as one view', async ({
  page,
  ownerApi,
  trip,
  stepUrl,
}) => {
  for (let openCount = 0; openCount < 2; openCount++) {
    await Promise.all([page.waitForResponse(/\/views$/), page.goto(stepUrl)]);
  }

  const { steps } = await getTripStats(ownerApi.api, trip.id);
  expect(steps.filter(({ viewCount }) => viewCount > 0)).toMatchObject([
    { viewCount: 1 },
  ]);
});

test('a step that is deleted while open says so', async ({
  page,
  ownerApi,
  stepUrl,
}) => {
  await openReader(page, stepUrl);

  await deleteStep(ownerApi.api, stepUrl.split('/').at(-1));

  await expect(page.getByText('This step was deleted')).toBeVisible();
});

test('"New" marks what came since the last visit', async ({
  page,
  ownerApi,
  trip,
}) => {
  await createDailySteps(ownerApi, trip.id, 8);
  const shareUrl = await ownerApi.getShareUrl(trip.id);
  await openReader(page, shareUrl);
  await page.goto('about:blank');
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await openReader(page, shareUrl);

  await clickButton(page, '1 new step');

  await expect(getStepCard(page, 'Florence').getByText('New')).toBeInViewport();
  await expect(page.getByText('New', { exact: true })).toHaveCount(1);
});

test('a comment whose reply was lost is sent once', async ({
  page,
  server,
  ownerApi,
  trip,
  stepUrl,
}) => {
  await openReader(page, `${stepUrl}?comments`);
  await page.getByLabel('Your name').fill('Mia');
  server.gateway.setFault(({ method }) =>
    method === 'PUT' ? { type: 'loseReply' } : null,
  );
  await sendComment(page, 'That view!');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  server.gateway.setFault(null);

  await clickButton(page, 'Send comment');

  await expect(page.getByRole('textbox')).toHaveValue('');
  expect((await ownerApi.getTripContent(trip.id)).comments).toHaveLength(1);
});

test('closing the comments keeps the typed text', async ({ page, stepUrl }) => {
  await openReader(page, `${stepUrl}?comments`);
  const field = page.getByRole('textbox', { name: 'Write a comment' });
  await field.fill('Half a thought');

  await page.keyboard.press('Escape');
  await page
    .getByRole('dialog')
    .getByRole('link', { name: 'Write a comment' })
    .click();

  await expect(field).toHaveValue('Half a thought');
});

test('a follower can delete only their own comment', async ({
  page,
  ownerApi,
  stepUrl,
}) => {
  await ownerApi.addComment(stepUrl.split('/').at(-1), 'Ciao');
  await openReader(page, `${stepUrl}?comments`);
  await page.getByLabel('Your name').fill('Mia');
  await sendComment(page, 'Oops');

  await clickButton(page, 'Delete the comment by Mia');
  await clickButton(page, 'Delete');

  const comments = getDialog(page, 'Comments').getByRole('listitem');
  await expect(comments).toHaveText([/Ciao/]);
  await expect(comments.getByRole('button')).toHaveCount(0);
});

test('a removed follower goes on reading with the link', async ({
  page,
  ownerApi,
  trip,
  monitor,
}) => {
  monitor.allowFailedRequests();
  await openReader(page, await ownerApi.getShareUrl(trip.id));
  await followInReader(page);
  await clickButton(page, 'Close');
  const [follower] = (await getTripStats(ownerApi.api, trip.id)).followers;

  await removeFollower(ownerApi.api, follower.id);
  await expect(page.getByRole('button', { name: 'Follow' })).toBeVisible();
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });

  await expect(getStepCard(page, 'Florence')).toBeVisible();
});

test('a failed sync keeps the first steps and offers a retry', async ({
  page,
  server,
  ownerApi,
  trip,
}) => {
  await createDailySteps(ownerApi, trip.id, 12);
  server.gateway.setFault(({ path }) =>
    /\/sync|socket\.io/.test(path) ? { type: 'htmlPage', status: 502 } : null,
  );
  await page.goto(await ownerApi.getShareUrl(trip.id));
  await expect(getStepCard(page, 'Stop 1')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'The server has a problem',
  );
  server.gateway.setFault(({ path }) =>
    path.includes('socket.io') ? { type: 'cut' } : null,
  );

  await clickButton(page, 'Retry');

  await expect(page.getByRole('button', { name: 'Latest' })).toBeVisible();
});
