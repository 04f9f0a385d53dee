import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { HOST } from './processes';

/** Listens on loopback and resolves to the port; `port` 0 picks a free one. */
export async function listenOnPort(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}
