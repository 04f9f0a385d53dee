import { randomUUID } from 'node:crypto';

import { REQUIRED_SERVER_VERSION } from '../../src/domain/version';
import { TransferError } from '../../src/platform/files';
import { authenticate } from './access';
import { createDatabase, issueCode, listRows, type Database } from './database';
import {
  createErrorResponse,
  RouteError,
  type HttpRequest,
  type HttpResponse,
} from './http';
import type { ServerOptions, ServerState } from './route';
import { accountRoutes } from './routes/accounts';
import { followerRoutes } from './routes/followers';
import { mediaRoutes, updateMedia } from './routes/media';
import { notificationRoutes } from './routes/notifications';
import { stepRoutes } from './routes/steps';
import { tripRoutes } from './routes/trips';
import { SocketHub } from './SocketHub';

/** A response replaces the server's, which never sees the request. */
export type Fault =
  | 'drop'
  | 'timeout'
  | 'lose-reply'
  | 'duplicate'
  | { delayMs: number }
  | HttpResponse;

const ROUTES = Object.entries({
  ...accountRoutes,
  ...tripRoutes,
  ...stepRoutes,
  ...mediaRoutes,
  ...followerRoutes,
  ...notificationRoutes,
}).map(([key, handleRoute]) => ({
  pattern: new RegExp(`^${key.replace(/\{\w+\}/g, '([^/]+)')}$`),
  handleRoute,
}));

/** The HTTP and socket contract without Django, for tests. */
export class InMemoryServer implements ServerState {
  database = createDatabase();
  readonly options: ServerOptions;
  readonly sockets = new SocketHub(() => this.database);
  /** Every request that a client sent, whatever became of it. */
  readonly requests: HttpRequest[] = [];
  private getFault: ((request: HttpRequest) => Fault | null) | null = null;

  constructor(options: Partial<ServerOptions> = {}) {
    this.options = {
      url: 'https://roampost.test',
      version: REQUIRED_SERVER_VERSION,
      tileUrl: 'https://tiles.test/{z}/{x}/{y}.png',
      tileAttribution: 'Test tiles',
      emailEnabled: false,
      syncPageSize: 500,
      isProcessingPaused: false,
      ...options,
    };
  }

  get url(): string {
    return this.options.url;
  }

  createOwnerCode(): string {
    return issueCode(this.database, { role: 'owner' }).code;
  }

  setFault(getFault: ((request: HttpRequest) => Fault | null) | null): void {
    this.getFault = getFault;
  }

  finishProcessing(processingState: 'ready' | 'failed' = 'ready'): void {
    listRows(
      this.database.media,
      media => media.processingState === 'processing',
    ).forEach(media => updateMedia(this, media, { processingState }));
  }

  createBackup(): Database {
    return structuredClone(this.database);
  }

  restoreBackup(backup: Database): void {
    this.database = { ...structuredClone(backup), epoch: randomUUID() };
    this.sockets.disconnectSocketsWithoutAccess();
  }

  /** Rejects with `TransferError` when no response arrives. */
  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    this.requests.push(request);
    const fault = this.getFault?.(request) ?? null;
    if (fault === 'drop' || fault === 'timeout') {
      throw new TransferError(fault === 'drop' ? 'network' : 'timeout');
    }
    if (fault && typeof fault === 'object' && 'status' in fault) {
      return fault;
    }
    const response = this.routeRequest(request);
    if (fault === 'lose-reply') {
      throw new TransferError('network');
    }
    if (fault === 'duplicate') {
      return this.routeRequest(request);
    }
    if (fault) {
      await new Promise(resolve => setTimeout(resolve, fault.delayMs));
    }
    return response;
  }

  private routeRequest(request: HttpRequest): HttpResponse {
    const { database, options, sockets } = this;
    const getCaller = () =>
      authenticate(database, request.headers.authorization);
    try {
      for (const { pattern, handleRoute } of ROUTES) {
        const match = pattern.exec(`${request.method} ${request.path}`);
        if (match) {
          const [, id = '', secondId = ''] = match;
          return handleRoute({
            database,
            options,
            sockets,
            request,
            id,
            secondId,
            getCaller,
          });
        }
      }
      return createErrorResponse('not_found');
    } catch (error) {
      if (error instanceof RouteError) {
        return createErrorResponse(error.code);
      }
      throw error;
    } finally {
      if (request.method !== 'GET') {
        sockets.disconnectSocketsWithoutAccess();
      }
    }
  }
}
