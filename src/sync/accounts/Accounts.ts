import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import {
  createApi,
  formatAuthorization,
  getHealth,
  type ApiError,
  type Credential,
  type Health,
} from '../../api';
import type { Viewer } from '../../domain/permissions';
import type { Unsubscribe } from '../../platform/device';
import type { Services } from '../../platform/services';
import {
  omitKey,
  toServerInfo,
  type AppStores,
  type ServerInfo,
} from '../../store';
import { Memo } from '../util/Memo';

/** Who this phone is on a server: the author, or the follower of one trip. */
export interface Identity {
  /** The author's user id, or the id of the followed trip. */
  id: string;
  serverUrl: string;
  viewer: Viewer;
  name: string;
  /** The server refused the token: an expired session or a revoked link. */
  isRefused: boolean;
}

/** An identity with a token that the server is believed to accept. */
export interface Account {
  id: string;
  serverUrl: string;
  viewer: Viewer;
  token: string;
  authorization: string;
  api: AxiosInstance;
}

export function isCredentialError(error: ApiError): boolean {
  return error.code === 'invalid_token' || error.code === 'link_revoked';
}

function getSecretName(accountId: string): string {
  return `token.${accountId}`;
}

export class Accounts {
  private readonly tokens = createStore<Record<string, string>>(() => ({}));
  private readonly memo = new Memo();

  constructor(
    private readonly services: Services,
    private readonly stores: AppStores,
  ) {}

  subscribe(listener: () => void): Unsubscribe {
    const unsubscribers = [
      this.tokens,
      this.stores.session,
      this.stores.followedTrips,
    ].map(store => store.subscribe(listener));
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  listIdentities(): Identity[] {
    const sessionState = this.stores.session.getState();
    const followedTrips = this.stores.followedTrips.getState();
    return this.memo.getValue(
      'identities',
      [sessionState, followedTrips],
      () => {
        const identities = Object.values(followedTrips).map(
          (followed): Identity => ({
            id: followed.tripId,
            serverUrl: followed.serverUrl,
            viewer: this.getViewer('follower', followed.followerId),
            name: followed.name,
            isRefused: followed.isEnded,
          }),
        );
        const { session, isExpired } = sessionState;
        if (session) {
          identities.unshift({
            id: session.userId,
            serverUrl: session.serverUrl,
            viewer: this.getViewer(session.role, session.userId),
            name: session.name,
            isRefused: isExpired,
          });
        }
        return identities;
      },
    );
  }

  getIdentity(accountId: string | undefined): Identity | null {
    return this.listIdentities().find(({ id }) => id === accountId) ?? null;
  }

  getSessionIdentity(): Identity | null {
    return this.getIdentity(this.stores.session.getState().session?.userId);
  }

  getTripIdentity(tripId: string): Identity | null {
    return this.getIdentity(tripId) ?? this.getSessionIdentity();
  }

  getTokens(): Readonly<Record<string, string>> {
    return this.tokens.getState();
  }

  getToken(accountId: string): string | undefined {
    return this.getTokens()[accountId];
  }

  getAccount(accountId: string | undefined): Account | null {
    const identity = this.getIdentity(accountId);
    const token = identity && this.getToken(identity.id);
    if (!identity || !token || identity.isRefused) {
      return null;
    }
    const { id, serverUrl, viewer } = identity;
    return this.memo.getValue(
      `account/${id}`,
      [token, serverUrl, viewer],
      () => {
        const account: Account = {
          id,
          serverUrl,
          viewer,
          token,
          authorization: formatAuthorization({ token }),
          api: createApi({
            serverUrl,
            credential: { token },
            adapter: this.services.serverTransport.httpAdapter,
            onError: error => this.handleError(account, error),
          }),
        };
        return account;
      },
    );
  }

  getSessionAccount(): Account | null {
    return this.getAccount(this.getSessionIdentity()?.id);
  }

  getTripAccount(tripId: string): Account | null {
    return this.getAccount(this.getTripIdentity(tripId)?.id);
  }

  listAccounts(): Account[] {
    return this.listIdentities().flatMap(({ id }) => this.getAccount(id) ?? []);
  }

  isCurrent(account: Account): boolean {
    return this.getAccount(account.id) === account;
  }

  /** For requests that belong to no account, so a 401 signs nobody out. */
  createDetachedApi(serverUrl: string, credential?: Credential): AxiosInstance {
    const adapter = this.services.serverTransport.httpAdapter;
    return createApi({ serverUrl, credential, adapter });
  }

  getServerInfos(): Record<string, ServerInfo> {
    const servers = this.stores.servers.getState();
    return this.memo.getValue('servers', [servers], () =>
      Object.fromEntries(
        Object.entries(servers).map(([url, health]) => [
          url,
          toServerInfo(url, health),
        ]),
      ),
    );
  }

  getServerInfo(url: string): ServerInfo | null {
    return this.getServerInfos()[url] ?? null;
  }

  async refreshHealth(serverUrl: string): Promise<Health> {
    const health = await getHealth(this.createDetachedApi(serverUrl));
    await this.stores.servers.updateState(servers => ({
      ...servers,
      [serverUrl]: health,
    }));
    return health;
  }

  /** A keychain read error is no sign-out: the next call reads that token again. */
  async loadMissingTokens(): Promise<void> {
    const identities = this.listIdentities().filter(
      ({ id }) => !this.getToken(id),
    );
    await Promise.allSettled(
      identities.map(async ({ id }) => {
        const token = await this.services.secureStorage.getSecret(
          getSecretName(id),
        );
        if (this.getToken(id)) {
          return;
        }
        if (token === null) {
          await this.markRefused(id);
        } else {
          this.tokens.setState({ [id]: token });
        }
      }),
    );
  }

  /** An identity at another address is ended first, so that address never gets `token`. */
  async saveToken(
    accountId: string,
    serverUrl: string,
    token: string,
  ): Promise<void> {
    if (this.getIdentity(accountId)?.serverUrl !== serverUrl) {
      await this.markRefused(accountId);
    }
    await this.services.secureStorage.setSecret(
      getSecretName(accountId),
      token,
    );
    this.tokens.setState({ [accountId]: token });
  }

  async removeToken(accountId: string): Promise<void> {
    this.tokens.setState(tokens => omitKey(tokens, accountId), true);
    await this.services.secureStorage.removeSecret(getSecretName(accountId));
  }

  /** Ends only the credential that was refused, never one that replaced it. */
  async handleError(account: Account, error: ApiError): Promise<void> {
    if (isCredentialError(error) && this.isCurrent(account)) {
      await this.markRefused(account.id);
    }
  }

  private async markRefused(accountId: string): Promise<void> {
    await Promise.all([
      this.stores.session.updateState(state =>
        state.session?.userId === accountId
          ? { ...state, isExpired: true }
          : state,
      ),
      this.stores.followedTrips.updateState(trips => {
        const followed = trips[accountId];
        return followed
          ? { ...trips, [accountId]: { ...followed, isEnded: true } }
          : trips;
      }),
    ]);
  }

  private getViewer(role: Viewer['role'], id: string): Viewer {
    return this.memo.stabilizeValue(`viewer/${id}`, { role, id });
  }
}
