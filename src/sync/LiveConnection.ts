import type { ServerSocket } from '../platform/transport';

const TRIP_EVENTS = ['step:new', 'step:deleted', 'comment:new', 'trip:changed'];
const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 120_000;

export interface TripEvent {
  tripId: string;
  revision: number;
}

export interface LiveHandlers {
  onTripChange(event: TripEvent): void;
  /** Events may have been missed, or access may have ended: sync to find out. */
  onSyncNeeded(): void;
  onNotification?(): void;
}

/** Keeps one socket in the rooms of a set of trips. Events carry no content. */
export class LiveConnection {
  private tripIds: string[] = [];
  private isConnected = false;
  private isClosed = false;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: ServerSocket,
    private readonly handlers: LiveHandlers,
  ) {
    socket.on('connect', () => this.handleConnect());
    socket.on('disconnect', () => this.handleDisconnect());
    socket.on('connect_error', () => this.handleDisconnect());
    socket.on('link:revoked', () => handlers.onSyncNeeded());
    socket.on('notification:new', () => handlers.onNotification?.());
    for (const eventName of TRIP_EVENTS) {
      socket.on(eventName, event => handlers.onTripChange(event as TripEvent));
    }
  }

  setTripIds(tripIds: string[]): void {
    const addedTripIds = tripIds.filter(id => !this.tripIds.includes(id));
    this.tripIds = tripIds;
    if (this.isConnected) {
      this.joinTrips(addedTripIds);
    }
  }

  closeSocket(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect();
  }

  private handleConnect(): void {
    this.isConnected = true;
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    if (this.tripIds.length === 0) {
      this.handlers.onSyncNeeded();
    }
    this.joinTrips(this.tripIds);
  }

  /** Syncs after the last join, so no change falls between the sync and the events. */
  private joinTrips(tripIds: string[]): void {
    let pendingCount = tripIds.length;
    for (const tripId of tripIds) {
      this.socket.emit('trip:join', { tripId }, () => {
        pendingCount -= 1;
        if (pendingCount === 0) {
          this.handlers.onSyncNeeded();
        }
      });
    }
  }

  /** Socket.IO does not reconnect after the server refused or closed the socket. */
  private handleDisconnect(): void {
    this.isConnected = false;
    if (this.isClosed || this.socket.active) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(
      () => this.socket.connect(),
      this.reconnectDelayMs,
    );
    this.reconnectDelayMs = Math.min(
      this.reconnectDelayMs * 2,
      MAX_RECONNECT_DELAY_MS,
    );
    this.handlers.onSyncNeeded();
  }
}
