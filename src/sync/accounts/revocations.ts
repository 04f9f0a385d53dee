import { v4 as createUuid } from 'uuid';

import { deleteSession, removeFollower, toApiError } from '../../api';
import { isAuthor } from '../../domain/permissions';
import { omitKey, type PendingRevocation } from '../../store';
import type { SyncContext } from '../context';
import type { Identity } from './Accounts';

function getSecretName(revocationId: string): string {
  return `revocation.${revocationId}`;
}

/** Keeps the token aside until the server can be told to end it. */
export async function queueRevocation(
  context: SyncContext,
  identity: Identity,
): Promise<void> {
  const token = context.accounts.getToken(identity.id);
  if (!token || identity.isRefused) {
    return;
  }
  const revocation: PendingRevocation = {
    id: createUuid(),
    serverUrl: identity.serverUrl,
    followerId: isAuthor(identity.viewer) ? null : identity.viewer.id,
  };
  await context.services.secureStorage.setSecret(
    getSecretName(revocation.id),
    token,
  );
  await context.stores.revocations.updateState(revocations => ({
    ...revocations,
    [revocation.id]: revocation,
  }));
}

async function sendRevocation(
  context: SyncContext,
  { id, serverUrl, followerId }: PendingRevocation,
): Promise<void> {
  const { secureStorage } = context.services;
  try {
    const token = await secureStorage.getSecret(getSecretName(id));
    if (token) {
      const api = context.accounts.createDetachedApi(serverUrl, { token });
      await (followerId ? removeFollower(api, followerId) : deleteSession(api));
    }
  } catch (error) {
    if (toApiError(error).isTransient) {
      return;
    }
  }
  await secureStorage.removeSecret(getSecretName(id));
  await context.stores.revocations.updateState(revocations =>
    omitKey(revocations, id),
  );
}

export async function sendRevocations(context: SyncContext): Promise<void> {
  const revocations = Object.values(context.stores.revocations.getState());
  await Promise.all(
    revocations.map(revocation => sendRevocation(context, revocation)),
  );
}
