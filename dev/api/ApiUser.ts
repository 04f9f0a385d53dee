import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import * as requests from '../../src/api';

/** A person who uses the public API directly, to set up demo or test data. */
export class ApiUser {
  readonly api: AxiosInstance;

  constructor(
    readonly serverUrl: string,
    /** The user id or follower id. */
    readonly id: string,
    readonly token: string,
  ) {
    this.api = requests.createApi({ serverUrl, credential: { token } });
  }

  static async followTrip(shareUrl: string, name: string): Promise<ApiUser> {
    const [serverUrl, shareToken] = shareUrl.split('/t/') as [string, string];
    const { followerId, followerToken } = await requests.followTrip(
      requests.createApi({ serverUrl }),
      { shareToken, name },
    );
    return new ApiUser(serverUrl, followerId, followerToken);
  }

  addComment(stepId: string, text: string) {
    return requests.createComment(this.api, randomUUID(), { stepId, text });
  }

  /** Returns the steps and comments of a trip that fits in one sync page. */
  getTripContent(tripId: string) {
    return requests.getSyncPage(this.api, tripId, 0);
  }
}
