import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import * as requests from '../../../src/api';
import { TRIP } from './contractFixture';

/** What the app relies on. Jest runs it on `InMemoryServer`, Playwright on Django. */
export function listContractCases(expect) {
  const expectError = (request, code) =>
    expect(request).rejects.toMatchObject({ code, isTransient: false });

  return Object.entries({
    'health and sync report the same epoch': async ({ owner, getSyncPage }) => {
      expect((await requests.getHealth(owner.api)).epoch).toBe(
        (await getSyncPage()).epoch,
      );
    },

    'a code works once, unless the request is repeated': async ({
      signIn,
      createInviteCode,
    }) => {
      const [code, requestId] = [await createInviteCode(), randomUUID()];
      const { id } = await signIn(code, { requestId });
      expect((await signIn(code, { requestId })).id).toBe(id);
      await expectError(signIn(code), 'invalid_code');
    },

    'a device code adds a device to the same user': async ({
      owner,
      signIn,
    }) => {
      await signIn((await requests.createDeviceCode(owner.api)).code);
      expect(
        (await requests.listDevices(owner.api))
          .map(device => device.isCurrent)
          .sort(),
      ).toEqual([false, true]);
    },

    'a recovery code signs in to the same user': async ({ owner, signIn }) => {
      expect(
        (await signIn((await requests.createRecoveryCode(owner.api)).code)).id,
      ).toBe(owner.id);
    },

    'a token is refused after signing out': async ({ owner }) => {
      await requests.deleteSession(owner.api);
      await expectError(requests.listTrips(owner.api), 'invalid_token');
    },

    'only PATCH changes an existing trip': async ({ owner, tripId }) => {
      expect(
        (
          await requests.createTrip(owner.api, tripId, {
            ...TRIP,
            title: 'New',
          })
        ).title,
      ).toBe(TRIP.title);
      expect(
        (await requests.updateTrip(owner.api, tripId, { title: 'New' })).title,
      ).toBe('New');
    },

    'a deleted trip is not found by authors and ended for followers': async ({
      owner,
      tripId,
      addFollower,
      getSyncPage,
    }) => {
      const follower = await addFollower();
      await requests.deleteTrip(owner.api, tripId);
      await expectError(getSyncPage(), 'not_found');
      await expectError(getSyncPage(follower), 'link_revoked');
    },

    'a repeated step changes nothing and never restores a deleted one': async ({
      owner,
      createStep,
    }) => {
      const step = await createStep();
      expect(await createStep({ text: 'Other' }, step.id)).toEqual(step);
      await requests.deleteStep(owner.api, step.id);
      await requests.deleteStep(owner.api, step.id);
      await expectError(createStep({}, step.id), 'not_found');
    },

    'a text edit conflicts only when the stored text is neither version':
      async ({ owner, createStep }) => {
        const { id } = await createStep();
        const editText = text =>
          requests.updateStep(owner.api, id, {
            text,
            previousText: 'Original',
          });
        await editText(' First ');
        expect((await editText(' First ')).text).toBe(' First ');
        await expectError(editText('Second'), 'edit_conflict');
      },

    "a co-author may not edit the owner's step": async ({
      addCoauthor,
      createStep,
    }) => {
      const { api } = await addCoauthor();
      await expectError(
        requests.updateStep(api, (await createStep()).id, {
          placeName: 'Thun',
        }),
        'permission_denied',
      );
    },

    'a removed co-author loses the trip and stays listed as inactive': async ({
      owner,
      tripId,
      addCoauthor,
      getSyncPage,
    }) => {
      const coauthor = await addCoauthor();
      await requests.removeAuthor(owner.api, tripId, coauthor.id);
      await expectError(getSyncPage(coauthor), 'not_found');
      expect(
        (await getSyncPage()).trip.authors.map(author => author.isActive),
      ).toEqual([true, false]);
    },

    'a sync returns only the changes since its cursor': async ({
      owner,
      createStep,
      getSyncPage,
    }) => {
      await createStep();
      const deleted = await createStep({ takenAt: '2026-06-02T10:00:00Z' });
      const { revision } = await getSyncPage();
      await requests.deleteStep(owner.api, deleted.id);
      const { id } = await createStep({ takenAt: '2026-06-03T10:00:00Z' });
      expect(await getSyncPage(owner, revision)).toMatchObject({
        steps: [{ id }],
        deletedStepIds: [deleted.id],
        hasMore: false,
      });
    },

    'a full sync lists deleted steps': async ({
      owner,
      createStep,
      getSyncPage,
    }) => {
      const { id } = await createStep();
      await requests.deleteStep(owner.api, id);
      expect((await getSyncPage()).deletedStepIds).toEqual([id]);
    },

    'a cursor beyond the revision still gets the epoch': async ({
      owner,
      getSyncPage,
    }) => {
      expect((await getSyncPage(owner, 1000)).epoch).toBe(
        (await getSyncPage()).epoch,
      );
    },

    'the trip list has the revision of the sync': async ({
      owner,
      createStep,
      getSyncPage,
    }) => {
      await createStep();
      expect(await requests.listTrips(owner.api)).toMatchObject([
        { stepCount: 1, revision: (await getSyncPage()).revision },
      ]);
    },

    'an upload resumes at the stored offset and refuses any other': async ({
      owner,
      createStep,
      buildMediaRequest,
      sendChunk,
      photoBytes,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      expect(
        await sendChunk(media.id, 0, photoBytes.subarray(0, 100)),
      ).toMatchObject({ status: 204, headers: { 'upload-offset': '100' } });
      expect(
        (await sendChunk(media.id, 0, photoBytes.subarray(0, 100))).status,
      ).toBe(409);
      expect((await requests.createMedia(owner.api, media)).uploadOffset).toBe(
        100,
      );
    },

    'a finished upload reports its full size and becomes ready': async ({
      owner,
      createStep,
      buildMediaRequest,
      sendChunk,
      photoBytes,
      getSyncPage,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      await sendChunk(media.id, 0, photoBytes);
      expect((await requests.createMedia(owner.api, media)).uploadOffset).toBe(
        media.byteSize,
      );
      const getState = async () =>
        (await getSyncPage()).steps[0].media[0].processingState;
      while ((await getState()) === 'processing') {
        await delay(100);
      }
      expect(await getState()).toBe('ready');
    },

    'a wrong checksum resets the offset': async ({
      owner,
      createStep,
      buildMediaRequest,
      sendChunk,
      photoBytes,
    }) => {
      const media = {
        ...buildMediaRequest((await createStep()).id),
        sha256: '0'.repeat(64),
      };
      await requests.createMedia(owner.api, media);
      expect((await sendChunk(media.id, 0, photoBytes)).status).toBe(460);
      expect((await requests.createMedia(owner.api, media)).uploadOffset).toBe(
        0,
      );
    },

    'only authors see an unfinished medium': async ({
      owner,
      createStep,
      buildMediaRequest,
      addFollower,
      getSyncPage,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      await requests.updateMediaOrder(owner.api, media.id, 3);
      expect((await getSyncPage()).steps[0].media).toMatchObject([
        { order: 3, assetId: media.assetId, byteSize: media.byteSize },
      ]);
      expect((await getSyncPage(await addFollower())).steps[0].media).toEqual(
        [],
      );
    },

    'a deleted medium is not registered again': async ({
      owner,
      createStep,
      buildMediaRequest,
    }) => {
      const media = buildMediaRequest((await createStep()).id);
      await requests.createMedia(owner.api, media);
      await requests.deleteMedia(owner.api, media.id);
      await expectError(requests.createMedia(owner.api, media), 'not_found');
    },

    'a repeated comment is stored once and notifies once': async ({
      owner,
      addFollower,
      createStep,
      createComment,
    }) => {
      const [follower, step] = [await addFollower(), await createStep()];
      const comment = await createComment(follower, step.id);
      expect(await createComment(follower, step.id, comment.id)).toEqual(
        comment,
      );
      expect(await requests.listNotifications(owner.api)).toMatchObject({
        unreadCount: 1,
        results: [
          {
            type: 'new_comment',
            commentId: comment.id,
            actorName: 'Mia',
            commentText: 'Lovely',
          },
        ],
      });
    },

    'a follower deletes only their own comment': async ({
      owner,
      addFollower,
      createStep,
      createComment,
      getSyncPage,
    }) => {
      const [follower, step] = [await addFollower(), await createStep()];
      const [own, other] = [
        await createComment(follower, step.id),
        await createComment(owner, step.id),
      ];
      await requests.deleteComment(follower.api, own.id);
      await expectError(
        requests.deleteComment(follower.api, other.id),
        'permission_denied',
      );
      expect(
        (await getSyncPage(owner, other.revision)).deletedCommentIds,
      ).toEqual([own.id]);
    },

    'a read mark lowers the unread count': async ({
      addFollower,
      createStep,
    }) => {
      const { api } = await addFollower();
      await createStep();
      await requests.markNotificationsRead(api, [
        (await requests.listNotifications(api)).results[0].id,
      ]);
      expect((await requests.listNotifications(api)).unreadCount).toBe(0);
    },

    'a view counts once per device and day': async ({
      owner,
      tripId,
      addFollower,
      createStep,
    }) => {
      const [{ api }, { id: stepId }] = [
        await addFollower(),
        await createStep(),
      ];
      const view = {
        deviceId: randomUUID(),
        day: new Date().toISOString().slice(0, 10),
      };
      await requests.recordView(api, stepId, view);
      await requests.recordView(api, stepId, view);
      expect(await requests.getTripStats(owner.api, tripId)).toMatchObject({
        followers: [{ name: 'Mia' }],
        steps: [{ stepId, viewCount: 1 }],
      });
    },

    'a share token reads its trip, and an unknown one is invalid': async ({
      tripId,
      createApi,
      getShareToken,
    }) => {
      expect(
        (
          await requests.getSharedTrip(
            createApi({ shareToken: await getShareToken() }),
          )
        ).id,
      ).toBe(tripId);
      await expectError(
        requests.getSharedTrip(createApi({ shareToken: 'abc' })),
        'invalid_token',
      );
    },

    'a new link ends a follower, who returns as the same person': async ({
      owner,
      tripId,
      addFollower,
      getSyncPage,
    }) => {
      const follower = await addFollower();
      await requests.createShareLink(owner.api, tripId);
      await expectError(getSyncPage(follower), 'link_revoked');
      expect((await addFollower(follower)).id).toBe(follower.id);
    },

    'a follower can unfollow': async ({ addFollower, getSyncPage }) => {
      const follower = await addFollower();
      await requests.removeFollower(follower.api, follower.id);
      await expectError(getSyncPage(follower), 'link_revoked');
    },

    'the socket announces a new step with its revision': async ({
      tripId,
      addFollower,
      openConnection,
      createStep,
      getSyncPage,
    }) => {
      const { waitForEvent } = await openConnection(await addFollower());
      const [event] = await Promise.all([
        waitForEvent('tripChange'),
        createStep(),
      ]);
      expect(event).toEqual({
        tripId,
        revision: (await getSyncPage()).revision,
      });
    },

    'the socket announces a notification that is already listed': async ({
      addFollower,
      openConnection,
      createStep,
    }) => {
      const follower = await addFollower();
      const { waitForEvent } = await openConnection(follower);
      await Promise.all([waitForEvent('notification'), createStep()]);
      expect((await requests.listNotifications(follower.api)).unreadCount).toBe(
        1,
      );
    },

    'the socket asks for a sync once the link is revoked': async ({
      owner,
      tripId,
      addFollower,
      openConnection,
      getSyncPage,
    }) => {
      const follower = await addFollower();
      const { waitForEvent } = await openConnection(follower);
      await Promise.all([
        waitForEvent('syncNeeded'),
        requests.revokeShareLink(owner.api, tripId),
      ]);
      await expectError(getSyncPage(follower), 'link_revoked');
    },
  });
}
