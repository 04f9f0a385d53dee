import { fetchShareLink } from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { createInvite, createShareLink } from '../../api';
import { advanceTime, createScenario, startClient } from './scenario';

setUpFakeTimers();

describe('following', () => {
  async function revokeLink() {
    const scenario = await createScenario();
    const { owner, tripId } = scenario;
    const { stepId } = await owner.addStep();
    const follower = await scenario.addFollower();
    await createShareLink(owner.client.getTripAccess(tripId).api, tripId);
    await advanceTime();
    return { ...scenario, follower, stepId };
  }

  it('keeps the trip, marked as ended, when the link is revoked', async () => {
    const { follower } = await revokeLink();

    expect(follower.getTripState()).toMatchObject({
      isEnded: true,
      steps: [{}],
    });
  });

  it('is the same follower again with the new link, and sends the waiting comment', async () => {
    const { owner, follower, server, stepId, tripId } = await revokeLink();
    await follower.client.comments.addComment(tripId, stepId, 'Lovely');
    expect(follower.getEntries()).toMatchObject([
      { status: 'failed', failureCode: 'link_revoked' },
    ]);

    await follower.client.following.followTrip({
      link: await fetchShareLink(owner.client, tripId),
      name: 'Mia',
    });
    await advanceTime();

    expect(server.database.followers.size).toBe(1);
    expect(owner.getComments(stepId)).toMatchObject([{ text: 'Lovely' }]);
  });

  it('tells an unknown link from a revoked one', async () => {
    const server = new InMemoryServer();
    const client = await startClient(server);
    const link = { serverUrl: server.url, shareToken: 'abc', stepId: null };

    await expect(
      client.following.followTrip({ link, name: 'Mia' }),
    ).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('refuses a trip whose id is no UUID', async () => {
    const server = new InMemoryServer();
    const client = await startClient(server);
    server.setFault(({ path }) =>
      path === '/shared-trip' ? { status: 200, body: { id: '..' } } : null,
    );
    const link = { serverUrl: server.url, shareToken: 'abc', stepId: null };

    await expect(
      client.following.followTrip({ link, name: 'Mia' }),
    ).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('does not make an author a follower of their own trip', async () => {
    const { owner, server, tripId } = await createScenario();

    await owner.client.following.followTrip({
      link: await fetchShareLink(owner.client, tripId),
      name: 'Ana',
    });

    expect(server.database.followers.size).toBe(0);
  });

  it('turns a follower who redeems an invite into a co-author', async () => {
    const { owner, addFollower, server, tripId } = await createScenario();
    await owner.addStep();
    const follower = await addFollower();
    const { code } = await createInvite(
      owner.client.getTripAccess(tripId).api,
      tripId,
    );

    await follower.client.session.connect({ serverUrl: server.url, code });
    await advanceTime();

    expect(follower.getTripState()).toMatchObject({
      viewer: { role: 'coauthor' },
      steps: [{}],
    });
  });

  it('sends the waiting comment of a follower who becomes a co-author', async () => {
    const { owner, follower, server, stepId, tripId } = await revokeLink();
    await follower.client.comments.addComment(tripId, stepId, 'Lovely');
    const { code } = await createInvite(
      owner.client.getTripAccess(tripId).api,
      tripId,
    );

    await follower.client.session.connect({ serverUrl: server.url, code });
    await advanceTime();

    expect(owner.getComments(stepId)).toMatchObject([{ text: 'Lovely' }]);
  });

  it('unfollows a trip that was forgotten offline', async () => {
    const { addFollower, server, tripId } = await createScenario();
    const follower = await addFollower();
    await follower.setConnected(false);
    await follower.client.following.forgetTrip(tripId);
    expect(follower.client.selectors.app.hasAccount()).toBe(false);

    await follower.setConnected(true);

    expect([...server.database.followers.values()]).toMatchObject([
      { isRemoved: true },
    ]);
  });

  it('sends one view per step and day', async () => {
    const { owner, addFollower, server, tripId } = await createScenario();
    const { stepId } = await owner.addStep();
    const follower = await addFollower();

    for (const device of [follower, follower, owner]) {
      await device.client.steps.recordView(tripId, stepId);
    }
    await advanceTime();

    expect(
      server.requests.filter(({ path }) => path.endsWith('/views')),
    ).toHaveLength(1);
  });
});
