import type { AxiosRequestConfig } from 'axios';

export type SocketAuth = { token: string } | { shareToken: string };

/** The part of a Socket.IO client socket that the app uses. */
export interface ServerSocket {
  /** False once the socket has stopped reconnecting by itself. */
  readonly active: boolean;
  on(event: string, listener: (payload?: unknown) => void): unknown;
  emit(event: string, payload: unknown, acknowledge: () => void): unknown;
  connect(): unknown;
  disconnect(): unknown;
}

/** How JSON requests and live events reach a server. */
export interface ServerTransport {
  httpAdapter: AxiosRequestConfig['adapter'];
  /** Connects at once, and again with backoff after a network failure. */
  openSocket(serverUrl: string, auth: SocketAuth): ServerSocket;
}
