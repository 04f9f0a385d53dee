import {
  ApiError,
  followTrip,
  getSharedTrip,
  type TripRecord,
} from '../../api';
import type { ShareLink } from '../../domain/links';
import type { SyncContext } from '../context';
import type { Refresher } from '../Refresher';
import { assertUuid } from '../util/assertUuid';
import { runInBackground } from '../util/tasks';
import { removeIdentityWithOutbox } from './accountData';
import { RequestIds } from './RequestIds';

export class FollowCommands {
  private readonly requestIds = new RequestIds();

  constructor(
    private readonly context: SyncContext,
    private readonly refresher: Refresher,
  ) {}

  /** Rejects with `invalid_token` for an unknown share token, and `link_revoked` for an old one. */
  previewTrip({ serverUrl, shareToken }: ShareLink): Promise<TripRecord> {
    return getSharedTrip(
      this.context.accounts.createDetachedApi(serverUrl, { shareToken }),
    );
  }

  /** Resolves to the trip id. An author of the trip does not become a follower. */
  async followTrip({
    link,
    name,
  }: {
    link: ShareLink;
    name: string;
  }): Promise<string> {
    const { accounts, stores, tripCache } = this.context;
    const { serverUrl, shareToken } = link;
    const [{ epoch }, trip] = await Promise.all([
      accounts.refreshHealth(serverUrl),
      this.previewTrip(link),
    ]);
    const tripId = trip.id;
    const author = accounts.getSessionIdentity();
    assertUuid(tripId);
    if (tripId === author?.id) {
      throw new ApiError(
        'unexpected_response',
        `Trip id ${tripId} is the session's user id`,
      );
    }
    if (author && tripCache.getHeader(tripId)?.accountId === author.id) {
      return tripId;
    }

    // The earlier token keeps the follower the same person under a new link.
    await accounts.loadMissingTokens();
    const isSameServer = accounts.getIdentity(tripId)?.serverUrl === serverUrl;
    const token = isSameServer && accounts.getToken(tripId);
    const api = accounts.createDetachedApi(
      serverUrl,
      token ? { token } : undefined,
    );
    const { followerId, followerToken } =
      await this.requestIds.sendWithRequestId(shareToken, requestId =>
        followTrip(api, { shareToken, name, requestId }),
      );

    await accounts.saveToken(tripId, serverUrl, followerToken);
    await tripCache.saveSummary(tripId, trip, epoch);
    await stores.followedTrips.updateState(trips => ({
      ...trips,
      [tripId]: { tripId, serverUrl, followerId, name, isEnded: false },
    }));
    await stores.settings.updateState(settings => ({
      ...settings,
      displayName: name,
    }));
    runInBackground(this.refresher.refreshAccount(tripId));
    return tripId;
  }

  async forgetTrip(tripId: string): Promise<void> {
    const identity = this.context.accounts.getIdentity(tripId);
    if (identity) {
      await removeIdentityWithOutbox(this.context, identity);
    }
  }
}
