import * as requests from '../../../../src/api';

export function createSocketCases({ expect, expectError }) {
  return {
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
  };
}
