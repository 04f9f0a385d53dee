import { createApi, followTrip, removeFollower } from '../../src/api';
import { RequestIds } from '../../src/sync/accounts/RequestIds';
import { createFollowerApi } from './api';
import { pageData, serverUrl } from './pageData';
import { getFollower, useVisitorStore } from './visitorStore';

const requestIds = new RequestIds();

export async function startFollowing(name: string): Promise<void> {
  const { shareToken } = pageData;
  // The token from an earlier link keeps the follower the same person.
  const earlierFollower = useVisitorStore.getState().follower;
  const api = createApi({
    serverUrl,
    credential: earlierFollower ? { token: earlierFollower.token } : undefined,
  });
  const reply = await requestIds.sendWithRequestId(name, requestId =>
    followTrip(api, { shareToken, name, requestId }),
  );
  useVisitorStore.setState({
    follower: {
      id: reply.followerId,
      token: reply.followerToken,
      name,
      shareToken,
    },
  });
}

/** Moves the follower of an earlier link to the link of this page. */
export async function resumeFollowing(): Promise<void> {
  const { follower } = useVisitorStore.getState();
  if (follower && !getFollower()) {
    await startFollowing(follower.name);
  }
}

export async function stopFollowing(followerId: string): Promise<void> {
  await removeFollower(createFollowerApi(), followerId);
  useVisitorStore.setState({ follower: null });
}
