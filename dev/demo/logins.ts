import * as requests from '../../src/api';
import { ApiAuthor } from '../api/ApiAuthor';
import type { ServerStack } from '../stack/ServerStack';

const OWNER_NAME = 'Lea';
export const COAUTHOR_NAME = 'Jonas';

export type LoginRole = 'owner' | 'coauthor' | 'follower';

export type Login =
  | { serverUrl: string; code: string; name?: string }
  | { shareUrls: string[]; name: string };

/** Runs `task` in an owner session that does not stay in the device list. */
export async function runAsOwner<Result>(
  stack: ServerStack,
  task: (owner: ApiAuthor) => Promise<Result>,
): Promise<Result> {
  const code = await stack.admin.createOwnerCode();
  const owner = await ApiAuthor.signIn(stack.url, code, OWNER_NAME);
  try {
    return await task(owner);
  } finally {
    await requests.deleteSession(owner.api);
  }
}

async function createCoauthorLogin(owner: ApiAuthor): Promise<Login> {
  const coauthor = (await requests.listTrips(owner.api))
    .flatMap(trip => trip.authors)
    .find(author => author.isActive && author.id !== owner.id);
  if (!coauthor) {
    throw new Error('No trip has a co-author');
  }
  const { code } = await requests.createSignInCode(owner.api, coauthor.id);
  return { serverUrl: owner.serverUrl, code };
}

async function createFollowerLogin(owner: ApiAuthor): Promise<Login> {
  const trips = await requests.listTrips(owner.api);
  const links = await Promise.all(
    trips.map(trip => requests.getShareLink(owner.api, trip.id)),
  );
  return { shareUrls: links.flatMap(({ url }) => url ?? []), name: 'Noor' };
}

export async function createLogin(
  stack: ServerStack,
  role: LoginRole,
): Promise<Login> {
  switch (role) {
    case 'owner':
      return {
        serverUrl: stack.url,
        code: await stack.admin.createOwnerCode(),
      };
    case 'coauthor':
      return runAsOwner(stack, createCoauthorLogin);
    case 'follower':
      return runAsOwner(stack, createFollowerLogin);
  }
}
