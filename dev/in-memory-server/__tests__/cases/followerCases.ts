import { randomUUID } from 'node:crypto';

import * as requests from '../../../../src/api';

/** A follower, and a step that was created after they joined. */
async function createFollowedStep({ addFollower, createStep }) {
  const follower = await addFollower();
  return { follower, stepId: (await createStep()).id };
}

export function createFollowerCases({ expect, expectError }) {
  return {
    'a repeated comment changes nothing': async fixture => {
      const { follower, stepId } = await createFollowedStep(fixture);
      const comment = await fixture.createComment(follower, stepId);

      expect(await fixture.createComment(follower, stepId, comment.id)).toEqual(
        comment,
      );
    },

    'a repeated comment notifies once': async fixture => {
      const { follower, stepId } = await createFollowedStep(fixture);
      const { id: commentId } = await fixture.createComment(follower, stepId);

      await fixture.createComment(follower, stepId, commentId);

      expect(await requests.listNotifications(fixture.owner.api)).toMatchObject(
        {
          unreadCount: 1,
          results: [
            {
              type: 'new_comment',
              commentId,
              actorName: 'Mia',
              commentText: 'Lovely',
            },
          ],
        },
      );
    },

    'a follower deletes their own comment': async fixture => {
      const { follower, stepId } = await createFollowedStep(fixture);
      const { id, revision } = await fixture.createComment(follower, stepId);

      await requests.deleteComment(follower.api, id);

      const page = await fixture.getSyncPage(fixture.owner, revision);
      expect(page.deletedCommentIds).toEqual([id]);
    },

    "a follower may not delete the owner's comment": async fixture => {
      const { follower, stepId } = await createFollowedStep(fixture);
      const { id } = await fixture.createComment(fixture.owner, stepId);

      await expectError(
        requests.deleteComment(follower.api, id),
        'permission_denied',
      );
    },

    'a read mark lowers the unread count': async fixture => {
      const { api } = (await createFollowedStep(fixture)).follower;
      const { results } = await requests.listNotifications(api);

      await requests.markNotificationsRead(api, [results[0].id]);

      expect((await requests.listNotifications(api)).unreadCount).toBe(0);
    },

    'a view counts once per device and day': async fixture => {
      const { owner, tripId } = fixture;
      const { follower, stepId } = await createFollowedStep(fixture);
      const view = { deviceId: randomUUID(), day: '2026-06-01' };

      await requests.recordView(follower.api, stepId, view);
      await requests.recordView(follower.api, stepId, view);

      expect(await requests.getTripStats(owner.api, tripId)).toMatchObject({
        followers: [{ name: 'Mia' }],
        steps: [{ stepId, viewCount: 1 }],
      });
    },

    'a share token reads its trip': async fixture => {
      const shareToken = await fixture.getShareToken();

      const trip = await requests.getSharedTrip(
        fixture.createApi({ shareToken }),
      );

      expect(trip.id).toBe(fixture.tripId);
    },

    'an unknown share token is invalid': async ({ createApi }) => {
      const api = createApi({ shareToken: 'abc' });

      await expectError(requests.getSharedTrip(api), 'invalid_token');
    },

    'a new link ends a follower': async fixture => {
      const follower = await fixture.addFollower();

      await requests.createShareLink(fixture.owner.api, fixture.tripId);

      await expectError(fixture.getSyncPage(follower), 'link_revoked');
    },

    'a follower returns as the same person under a new link': async fixture => {
      const follower = await fixture.addFollower();

      await requests.createShareLink(fixture.owner.api, fixture.tripId);

      expect((await fixture.addFollower(follower)).id).toBe(follower.id);
    },

    'a follower can unfollow': async ({ addFollower, getSyncPage }) => {
      const follower = await addFollower();

      await requests.removeFollower(follower.api, follower.id);

      await expectError(getSyncPage(follower), 'link_revoked');
    },
  };
}
