import { clickButton, openReader, PHONE } from './flows/reader';
import { createVideo, expect, test as baseTest } from './support';

const test = baseTest.extend({
  videoUrl: async ({ ownerApi, trip }, provide) => {
    const step = await ownerApi.createStep(trip.id, {
      media: [await createVideo()],
    });
    await provide(`${await ownerApi.getShareUrl(trip.id)}/steps/${step.id}`);
  },
});

test.use(PHONE);

function expectVideoToPlay(page) {
  return expect
    .poll(() =>
      page.locator('video').evaluate(({ currentTime }) => currentTime),
    )
    .toBeGreaterThan(0);
}

test('a video plays without sound until it is unmuted', async ({
  page,
  videoUrl,
}) => {
  await openReader(page, videoUrl);
  const video = page.locator('video');

  await expectVideoToPlay(page);
  await expect(video).toHaveJSProperty('muted', true);
  await clickButton(page, 'Turn sound on');

  await expect(video).toHaveJSProperty('muted', false);
});

test('a video pauses under the comments', async ({ page, videoUrl }) => {
  await openReader(page, videoUrl);
  await expectVideoToPlay(page);

  await page
    .getByRole('dialog')
    .getByRole('link', { name: 'Write a comment' })
    .click();

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('a video that failed to load plays after a retry', async ({
  page,
  monitor,
  videoUrl,
}) => {
  monitor.allowFailedRequests();
  await page.route('**/playback', route => route.abort());
  await openReader(page, videoUrl);
  await page.getByText('This video could not be played.').waitFor();
  await page.unroute('**/playback');

  await clickButton(page, 'Retry');

  await expectVideoToPlay(page);
});
