import { randomUUID } from 'node:crypto';

import * as requests from '../../../../src/api';

export function createFollowerCases({ expect, expectError }) {
  return {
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

    'a share token reads its trip': async ({
      tripId,
      createApi,
      getShareToken,
    }) => {
      const api = createApi({ shareToken: await getShareToken() });
      expect((await requests.getSharedTrip(api)).id).toBe(tripId);
    },

    'an unknown share token is invalid': async ({ createApi }) => {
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
  };
}
