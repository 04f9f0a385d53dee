import axios from 'axios';
import { io } from 'socket.io-client';

import type { ServerTransport } from '../platform/transport';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const networkTransport: ServerTransport = {
  httpAdapter: axios.defaults.adapter,
  openSocket(serverUrl, auth) {
    // Socket.IO would read a path in the URL as a namespace.
    const pathPrefix = serverUrl.replace(/^https?:\/\/[^/]+/, '');
    const origin = serverUrl.slice(0, serverUrl.length - pathPrefix.length);
    return io(origin, {
      path: `${pathPrefix}/socket.io`,
      auth,
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
  },
};
