import { ApiError, getHealth, redeemCode, updateProfile } from '../../api';
import { isServerOutdated } from '../../domain/version';
import {
  omitKey,
  toServerInfo,
  type ServerInfo,
  type Session,
} from '../../store';
import type { SyncContext } from '../context';
import type { Refresher } from '../Refresher';
import { assertUuid } from '../util/assertUuid';
import { runInBackground } from '../util/tasks';
import {
  removeIdentity,
  removeIdentityWithOutbox,
  removeOrphanedData,
} from './accountData';
import { RequestIds } from './RequestIds';

export interface ConnectRequest {
  serverUrl: string;
  code: string;
  name?: string;
  /** Asks the user whether `serverUrl` is the new address of the server at `previousUrl`. */
  confirmServerMove?(previousUrl: string): Promise<boolean>;
}

export class SessionCommands {
  private readonly requestIds = new RequestIds();

  constructor(
    private readonly context: SyncContext,
    private readonly refresher: Refresher,
  ) {}

  /** Stores nothing. An outdated server resolves too, with `isOutdated`. */
  async checkServer(serverUrl: string): Promise<ServerInfo> {
    const api = this.context.accounts.createDetachedApi(serverUrl);
    return toServerInfo(serverUrl, await getHealth(api));
  }

  /** Another user's unsent work stays stored until that user connects again. */
  async connect(request: ConnectRequest): Promise<Session> {
    const { serverUrl, code, name } = request;
    const { accounts, services, stores } = this.context;
    const { version } = await accounts.refreshHealth(serverUrl);
    if (isServerOutdated(version)) {
      throw new ApiError('server_outdated', `Server version is ${version}`);
    }
    // With the earlier token, a co-author who redeems a second invite stays one user.
    await accounts.loadMissingTokens();
    const earlier = accounts.getSessionAccount();
    const api = accounts.createDetachedApi(
      serverUrl,
      earlier?.serverUrl === serverUrl ? { token: earlier.token } : undefined,
    );
    const reply = await this.requestIds.sendWithRequestId(code, requestId =>
      redeemCode(api, {
        code,
        name: name || undefined,
        deviceName: services.deviceName,
        requestId,
      }),
    );

    const { userId, role, sessionToken } = reply;
    assertUuid(userId);
    if (userId in stores.followedTrips.getState()) {
      throw new ApiError(
        'unexpected_response',
        `User id ${userId} is the id of a followed trip`,
      );
    }
    await this.bindUserToServer(userId, request);
    if (accounts.getSessionIdentity()?.id !== userId) {
      await this.releasePreviousUser();
      this.refresher.errors.setState(errors => omitKey(errors, userId), true);
    }
    const session = { serverUrl, userId, name: reply.name, role };
    await accounts.saveToken(userId, serverUrl, sessionToken);
    await stores.session.updateState(() => ({ session, isExpired: false }));
    runInBackground(this.refresher.refreshAccount(userId));
    return session;
  }

  /** Also deletes the author's unsent work. */
  async signOut(): Promise<void> {
    const identity = this.context.accounts.getSessionIdentity();
    if (identity) {
      await removeIdentityWithOutbox(this.context, identity);
      await removeOrphanedData(this.context);
      await this.context.stores.userServerUrls.updateState(urls =>
        omitKey(urls, identity.id),
      );
    }
  }

  async rename(name: string): Promise<void> {
    const account = this.context.accounts.getSessionAccount();
    if (!account) {
      throw new ApiError('invalid_token', 'rename requires a session');
    }
    const profile = await updateProfile(account.api, name);
    await this.context.stores.session.updateState(state => ({
      ...state,
      session: state.session && { ...state.session, name: profile.name },
    }));
    runInBackground(this.refresher.refreshAccount(account.id));
  }

  /**
   * Any server can reply with a user id that it has learned, and would then receive
   * that user's unsent work and cached trips. Only the user can vouch for a new address.
   */
  private async bindUserToServer(
    userId: string,
    { serverUrl, confirmServerMove }: ConnectRequest,
  ): Promise<void> {
    const { userServerUrls } = this.context.stores;
    const previousUrl = userServerUrls.getState()[userId] ?? serverUrl;
    if (
      previousUrl !== serverUrl &&
      !(await confirmServerMove?.(previousUrl))
    ) {
      throw new ApiError(
        'server_move_declined',
        `User ${userId} belongs to ${previousUrl}, not to ${serverUrl}`,
      );
    }
    await userServerUrls.updateState(urls => ({
      ...urls,
      [userId]: serverUrl,
    }));
  }

  /** An expired session keeps its trips, since its server may yet be restored from a backup. */
  private async releasePreviousUser(): Promise<void> {
    const { accounts } = this.context;
    const identity = accounts.getSessionIdentity();
    if (identity?.isRefused) {
      await accounts.removeToken(identity.id);
    } else if (identity) {
      await removeIdentity(this.context, identity);
    }
  }
}
