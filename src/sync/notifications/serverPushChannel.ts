import { v4 as createUuid } from 'uuid';

import type {
  NotificationFeed,
  PushChannel,
} from '../../platform/notifications';

/** Delivers what the socket and the background poll find on the user's own server. */
export function createServerPushChannel(feed: NotificationFeed): PushChannel {
  let pushToken: string | null = null;
  return {
    async register() {
      pushToken ??= createUuid();
      return pushToken;
    },
    onMessage: handler =>
      feed.subscribe(messages => (pushToken ? handler(messages) : undefined)),
    async unregister() {
      pushToken = null;
    },
  };
}
