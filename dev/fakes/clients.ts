import type { AxiosInstance } from 'axios';

import { createInvite, getShareLink } from '../../src/api';
import { parseShareLink, type ShareLink } from '../../src/domain/links';
import type { Services } from '../../src/platform/services';
import { getSyncClient, type SyncClient } from '../../src/sync';
import type { InMemoryServer } from '../in-memory-server';

async function startClient(
  services: Services,
  signIn: (client: SyncClient) => Promise<unknown>,
): Promise<SyncClient> {
  const client = getSyncClient(services);
  await client.start();
  await signIn(client);
  await client.outbox.flushOutbox();
  return client;
}

function getTripAccess(
  client: SyncClient,
  tripId: string,
): { api: AxiosInstance; serverUrl: string } {
  const access = client.getTripAccess(tripId);
  if (!access) {
    throw new Error(`The client has no access to trip ${tripId}`);
  }
  return access;
}

export async function fetchShareLink(
  author: SyncClient,
  tripId: string,
): Promise<ShareLink> {
  await author.outbox.flushOutbox();
  const { url } = await getShareLink(getTripAccess(author, tripId).api, tripId);
  const link = parseShareLink(url ?? '');
  if (!link.ok) {
    throw new Error(`Share link ${url} is ${link.reason}`);
  }
  return link.value;
}

export function connectOwner(
  services: Services,
  server: InMemoryServer,
  name = 'Ana',
): Promise<SyncClient> {
  return startClient(services, client =>
    client.session.connect({
      serverUrl: server.url,
      code: server.createOwnerCode(),
      name,
    }),
  );
}

export async function connectCoauthor(
  services: Services,
  owner: SyncClient,
  tripId: string,
  name = 'Ben',
): Promise<SyncClient> {
  await owner.outbox.flushOutbox();
  const { api, serverUrl } = getTripAccess(owner, tripId);
  const { code } = await createInvite(api, tripId);
  return startClient(services, client =>
    client.session.connect({ serverUrl, code, name }),
  );
}

export async function connectFollower(
  services: Services,
  author: SyncClient,
  tripId: string,
  name = 'Mia',
): Promise<SyncClient> {
  const link = await fetchShareLink(author, tripId);
  return startClient(services, client =>
    client.following.followTrip({ link, name }),
  );
}
