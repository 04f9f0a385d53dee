import { randomUUID } from 'node:crypto';

import type { FollowReply, FollowRequest, TripStats } from '../../../src/api';
import { isAuthor } from '../../../src/domain/permissions';
import { identifyCaller } from '../access';
import { createToken } from '../database';
import { ensure, NO_CONTENT, replyWith } from '../http';
import { listFollowers, listSteps } from '../queries';
import type { RouteContext, Routes } from '../route';
import { replyOnce } from './accounts';
import { getPermittedTrip } from './trips';

function addFollower(
  { database, request }: RouteContext,
  { shareToken, name }: FollowRequest,
): FollowReply {
  const trip = database.trips.get(database.shareTokens.get(shareToken) ?? '');
  ensure(trip, 'not_found');
  ensure(trip.shareToken === shareToken, 'link_revoked');
  const earlier = database.followers.get(
    identifyCaller(database, request.headers.authorization)?.id ?? '',
  );
  const identity =
    earlier?.tripId === trip.id && !earlier.isRemoved
      ? earlier
      : {
          id: randomUUID(),
          token: createToken(),
          tripId: trip.id,
          joinedAt: new Date().toISOString(),
          isRemoved: false,
        };
  database.followers.set(identity.id, { ...identity, name, shareToken });
  return {
    followerId: identity.id,
    followerToken: identity.token,
    tripId: trip.id,
  };
}

export const followerRoutes: Routes = {
  'POST /follow': context => {
    const body = context.request.body as FollowRequest;
    return replyOnce(context, body.requestId, () => addFollower(context, body));
  },
  'DELETE /followers/{followerId}': ({ database, getCaller, id }) => {
    const caller = getCaller();
    const follower = database.followers.get(id);
    ensure(follower, 'not_found');
    ensure(caller.role === 'owner' || caller.id === id, 'permission_denied');
    follower.isRemoved = true;
    return NO_CONTENT;
  },
  'GET /trips/{tripId}/stats': context => {
    const { database } = context;
    const trip = getPermittedTrip(context, isAuthor);
    return replyWith<TripStats>({
      followers: listFollowers(database, trip).map(
        ({ id, name, joinedAt }) => ({
          id,
          name,
          joinedAt,
          lastSeenAt: joinedAt,
        }),
      ),
      steps: listSteps(database, trip.id).map(({ id }) => ({
        stepId: id,
        viewCount: database.views.get(id)?.size ?? 0,
      })),
    });
  },
};
