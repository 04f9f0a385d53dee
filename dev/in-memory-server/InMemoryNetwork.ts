import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { TransferError } from '../../src/platform/files';
import type {
  ServerSocket,
  ServerTransport,
  SocketAuth,
} from '../../src/platform/transport';
import type { HttpRequest, HttpResponse } from './http';
import type { InMemoryServer } from './InMemoryServer';

type OutgoingRequest = Pick<HttpRequest, 'method'> &
  Partial<Pick<HttpRequest, 'query' | 'body'>> & {
    url: string;
    headers: Record<string, unknown>;
  };

/** A Roampost server, or another HTTP server such as the fake photo server. */
export type ReachableServer = Pick<InMemoryServer, 'url' | 'sendRequest'> &
  Partial<Pick<InMemoryServer, 'sockets'>>;

const UNREACHABLE_SOCKET: ServerSocket = {
  active: true,
  on: () => undefined,
  emit: () => undefined,
  connect: () => undefined,
  disconnect: () => undefined,
};

/** Connects one device to in-memory servers. Any other address is unreachable. */
export class InMemoryNetwork implements ServerTransport {
  constructor(
    private readonly servers: ReachableServer[],
    private readonly isConnected: () => boolean = () => true,
  ) {}

  readonly httpAdapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    const {
      status,
      headers = {},
      body = '',
    } = await this.sendRequest({
      method: config.method?.toUpperCase() ?? 'GET',
      url: `${config.baseURL}${config.url}`,
      query: config.params,
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    }).catch((error: unknown) => {
      if (error instanceof TransferError) {
        throw new AxiosError(
          error.message,
          error.reason === 'timeout'
            ? AxiosError.ETIMEDOUT
            : AxiosError.ERR_NETWORK,
        );
      }
      throw error;
    });
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers, data, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `Request failed with status ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  openSocket(serverUrl: string, auth: SocketAuth): ServerSocket {
    return (
      this.servers
        .find(({ url }) => url === serverUrl)
        ?.sockets?.openSocket(auth) ?? UNREACHABLE_SOCKET
    );
  }

  async sendRequest({
    method,
    url,
    headers,
    query = {},
    body,
  }: OutgoingRequest): Promise<HttpResponse> {
    const server = this.servers.find(candidate =>
      url.startsWith(`${candidate.url}/`),
    );
    if (!server || !this.isConnected()) {
      throw new TransferError('network');
    }
    return server.sendRequest({
      method,
      path: url.slice(server.url.length),
      query,
      headers: Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [
          name.toLowerCase(),
          String(value),
        ]),
      ),
      body,
    });
  }
}
