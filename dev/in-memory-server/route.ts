import type { Health } from '../../src/api';
import type { paths } from '../../src/api/schema';
import type { Caller } from './access';
import type { Database, TripRow } from './database';
import type { HttpRequest, HttpResponse } from './http';
import type { SocketHub } from './SocketHub';

export interface ServerOptions extends Omit<Health, 'epoch'> {
  url: string;
  syncPageSize: number;
  /** While true, uploaded media stay in the `processing` state. */
  isProcessingPaused: boolean;
}

export interface ServerState {
  database: Database;
  options: ServerOptions;
  sockets: SocketHub;
}

export interface RouteContext extends ServerState {
  request: HttpRequest;
  /** The values of the path's parameters, in order. */
  id: string;
  secondId: string;
  getCaller(): Caller;
}

type RouteKey = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

export type Routes = Partial<
  Record<RouteKey, (context: RouteContext) => HttpResponse>
>;

export function incrementRevision(
  { sockets }: ServerState,
  trip: TripRow,
  eventName = 'trip:changed',
): number {
  trip.revision += 1;
  sockets.emitToTrip(eventName, { tripId: trip.id, revision: trip.revision });
  return trip.revision;
}
