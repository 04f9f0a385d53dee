import {
  createShareLink,
  getTripStats,
  revokeShareLink,
  updateStep,
} from '../src/api';
import {
  clickButton,
  createDailySteps,
  DESKTOP,
  expectNoAxeViolations,
  followInReader,
  getDialog,
  getStepCard,
  openReader,
  PHONE,
  sendComment,
} from './flows/reader';
import { createPhoto, expect, test } from './support';

for (const windowOptions of [PHONE, DESKTOP]) {
  test.describe(`at ${windowOptions.viewport.width} px`, () => {
    test.use(windowOptions);

    test('the link alone shows the trip', async ({ page, ownerApi, trip }) => {
      await ownerApi.createStep(trip.id, {
        placeName: 'Florence',
        text: '463 steps up the dome.',
        media: [await createPhoto(), await createPhoto()],
      });

      await openReader(page, await ownerApi.getShareUrl(trip.id));

      const card = getStepCard(page, 'Florence');
      await expect(
        page.getByRole('heading', { name: trip.title }),
      ).toBeVisible();
      await expect(card).toContainText(/Day 9.*9 June.*463 steps up the dome/);
      await expect(card.locator('img').last()).toHaveJSProperty(
        'naturalWidth',
        480,
      );
      await expect(
        page.getByRole('button', { name: 'Pin: Florence' }),
      ).toBeVisible();
      await expect(
        page.getByRole('link', { name: 'Open in the app' }),
      ).toHaveAttribute(
        'href',
        `roampost://follow?url=${encodeURIComponent(page.url())}`,
      );
      await expectNoAxeViolations(page);
    });

    test('the map follows a timeline that mounts few cards', async ({
      page,
      ownerApi,
      trip,
    }) => {
      await createDailySteps(ownerApi, trip.id, 20);
      await openReader(page, await ownerApi.getShareUrl(trip.id));

      await clickButton(page, 'Latest');

      await expect(getStepCard(page, 'Stop 20')).toBeInViewport();
      const pin = page.getByRole('button', { name: 'Pin: Stop 20' });
      await expect(pin).toHaveAttribute('aria-current', 'true');
      await expect(pin).toBeInViewport();
      expect(await page.getByRole('article').count()).toBeLessThan(10);
    });

    test('a step has its own URL, and Back closes it', async ({
      page,
      ownerApi,
      trip,
    }) => {
      const step = await ownerApi.createStep(trip.id, {
        placeName: 'Florence',
        media: [await createPhoto()],
      });
      const shareUrl = await ownerApi.getShareUrl(trip.id);
      await openReader(page, shareUrl);

      await page.getByRole('link', { name: 'Florence', exact: true }).click();
      await expect(getDialog(page, 'Florence')).toBeVisible();
      await expect(page).toHaveURL(`${shareUrl}/steps/${step.id}`);
      await expectNoAxeViolations(page);
      await page.goBack();

      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page).toHaveURL(shareUrl);
    });

    test('a name is needed only to follow, and appears in Stats', async ({
      page,
      ownerApi,
      trip,
    }) => {
      const listNames = async () =>
        (await getTripStats(ownerApi.api, trip.id)).followers.map(
          ({ name }) => name,
        );
      await openReader(page, await ownerApi.getShareUrl(trip.id));
      expect(await listNames()).toEqual([]);

      await followInReader(page, ' Mia ');

      await expect(page.getByLabel('Email address')).toBeVisible();
      expect(await listNames()).toEqual(['Mia']);
      await expectNoAxeViolations(page);
    });

    test('a first comment asks for a name', async ({
      page,
      ownerApi,
      trip,
    }) => {
      await ownerApi.createStep(trip.id);
      await openReader(page, await ownerApi.getShareUrl(trip.id));
      await page.getByRole('link', { name: 'Write a comment' }).click();

      await sendComment(page, 'That view!');
      await expect(page.getByText('Enter your name.')).toBeVisible();
      await page.getByLabel('Your name').fill('Mia');
      await clickButton(page, 'Send comment');

      await expect(
        getDialog(page, 'Comments').getByRole('listitem'),
      ).toContainText(/Mia.*That view!/);
      const { comments } = await ownerApi.getTripContent(trip.id);
      expect(comments).toMatchObject([
        { authorName: 'Mia', text: 'That view!' },
      ]);
      await expectNoAxeViolations(page);
    });

    test('new steps, edits and comments arrive live', async ({
      page,
      ownerApi,
      trip,
    }) => {
      await openReader(page, await ownerApi.getShareUrl(trip.id));
      await expect(page.getByText('Nothing here yet')).toBeVisible();
      await expectNoAxeViolations(page);

      const step = await ownerApi.createStep(trip.id, { placeName: 'Firenze' });
      await expect(getStepCard(page, 'Firenze').getByText('New')).toBeVisible();
      await updateStep(ownerApi.api, step.id, { placeName: 'Florence' });
      await ownerApi.addComment(step.id, 'Ciao');

      await expect(getStepCard(page, 'Florence')).toContainText('1 comment');
    });

    test('the bell opens a new step', async ({ page, ownerApi, trip }) => {
      await openReader(page, await ownerApi.getShareUrl(trip.id));
      await followInReader(page);
      await clickButton(page, 'Close');

      await ownerApi.createStep(trip.id, { placeName: 'Florence' });
      await clickButton(page, 'Updates, 1 unread');
      await expect(page.getByLabel('Email address')).toBeVisible();
      await expectNoAxeViolations(page);
      await page.getByRole('link', { name: 'Lea posted a new step' }).click();

      await expect(getDialog(page, 'Florence')).toBeVisible();
      await page.goBack();
      await expect(
        page.getByRole('button', { name: 'Updates', exact: true }),
      ).toBeVisible();
    });

    test('revoking the link ends an open page', async ({
      page,
      ownerApi,
      trip,
      monitor,
    }) => {
      monitor.allowFailedRequests();
      await openReader(page, await ownerApi.getShareUrl(trip.id));

      await revokeShareLink(ownerApi.api, trip.id);

      await expect(page.getByRole('heading')).toHaveText([
        'Link no longer valid',
      ]);
      await expectNoAxeViolations(page);
    });

    test('a follower stays the same person under a new link', async ({
      page,
      ownerApi,
      trip,
      monitor,
    }) => {
      monitor.allowFailedRequests();
      await openReader(page, await ownerApi.getShareUrl(trip.id));
      await followInReader(page);
      const [follower] = (await getTripStats(ownerApi.api, trip.id)).followers;
      const { url } = await createShareLink(ownerApi.api, trip.id);
      await expect(page.getByText('Link no longer valid')).toBeVisible();

      await openReader(page, url);

      await expect(page.getByRole('button', { name: 'Updates' })).toBeVisible();
      const { followers } = await getTripStats(ownerApi.api, trip.id);
      expect(followers).toMatchObject([{ id: follower.id }]);
    });

    test('the root and an unknown link have accessible pages', async ({
      page,
      server,
      monitor,
    }) => {
      monitor.allowFailedRequests();
      for (const [path, title] of [
        ['/', 'A private travel journal'],
        ['/t/0123', 'We can’t find this trip'],
      ]) {
        await page.goto(server.url + path);

        await expect(page.getByRole('heading')).toHaveText(title);
        await expectNoAxeViolations(page);
      }
    });
  });
}
