import type { AxiosInstance } from 'axios';

import { ApiError, createApi, getSharedTrip } from '../../src/api';
import { pageData, serverUrl } from './pageData';
import { getFollower, useVisitorStore } from './visitorStore';

let isReloading = false;

/** Never settles, so the page shows no error while the browser replaces it. */
function reloadPage(): Promise<never> {
  // Several requests fail together, and a second reload would cancel the visitor's next navigation.
  if (!isReloading) {
    isReloading = true;
    window.location.reload();
  }
  return new Promise(() => {});
}

/** All reading uses the link, so it goes on when the owner removes a follower. */
export const linkApi = createApi({
  serverUrl,
  credential: { shareToken: pageData.shareToken },
  async onError(error) {
    if (error.code === 'link_revoked') {
      // The server answers with its page for a revoked link.
      await reloadPage();
    }
  },
});

/** Throws `invalid_token` while the visitor is not a follower. */
export function createFollowerApi(): AxiosInstance {
  const follower = getFollower();
  if (!follower) {
    throw new ApiError('invalid_token', 'The visitor has no follower token');
  }
  return createApi({
    serverUrl,
    credential: { token: follower.token },
    async onError(error) {
      if (error.code === 'link_revoked' || error.code === 'invalid_token') {
        // Reloads if the link itself was revoked. The token then stays, for a new link.
        await getSharedTrip(linkApi);
        useVisitorStore.setState({ follower: null });
      }
    },
  });
}
