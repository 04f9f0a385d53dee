import type { ServerSocket, SocketAuth } from '../../src/platform/transport';
import { formatAuthorization } from '../../src/api';
import { authenticate, canRead, type Caller } from './access';
import type { Database } from './database';

type Listener = (payload?: unknown) => void;

class InMemorySocket implements ServerSocket {
  active = true;
  readonly tripIds = new Set<string>();
  private readonly listeners = new Map<string, Listener>();

  constructor(
    private readonly hub: SocketHub,
    readonly authorization: string,
  ) {}

  on(eventName: string, listener: Listener): void {
    this.listeners.set(eventName, listener);
  }

  emit(_eventName: string, payload: unknown, acknowledge: () => void): void {
    this.hub.joinTrip(this, (payload as { tripId: string }).tripId);
    void Promise.resolve().then(acknowledge);
  }

  connect(): void {
    this.hub.addSocket(this);
  }

  disconnect(): void {
    this.hub.removeSocket(this);
  }

  /** Like a real socket, it never calls a listener synchronously. */
  deliverEvent(eventName: string, payload?: unknown): void {
    void Promise.resolve().then(() => this.listeners.get(eventName)?.(payload));
  }
}

/** The server side of the Socket.IO contract. */
export class SocketHub {
  /** Models a server whose Redis is down. */
  dropsEvents = false;
  private readonly sockets = new Set<InMemorySocket>();

  constructor(private readonly getDatabase: () => Database) {}

  openSocket(auth: SocketAuth): ServerSocket {
    const socket = new InMemorySocket(this, formatAuthorization(auth));
    socket.connect();
    return socket;
  }

  addSocket(socket: InMemorySocket): void {
    socket.active = this.getCaller(socket) !== null;
    if (socket.active) {
      this.sockets.add(socket);
    }
    socket.deliverEvent(socket.active ? 'connect' : 'connect_error');
  }

  removeSocket(socket: InMemorySocket): void {
    this.sockets.delete(socket);
    socket.tripIds.clear();
    socket.active = false;
    socket.deliverEvent('disconnect');
  }

  joinTrip(socket: InMemorySocket, tripId: string): void {
    if (this.canJoin(socket, tripId)) {
      socket.tripIds.add(tripId);
    }
  }

  emitToTrip(
    eventName: string,
    payload: { tripId: string; revision: number },
  ): void {
    this.emitEvent(eventName, payload, socket =>
      socket.tripIds.has(payload.tripId),
    );
  }

  emitToRecipient(eventName: string, recipientId: string): void {
    this.emitEvent(
      eventName,
      {},
      socket => this.getCaller(socket)?.id === recipientId,
    );
  }

  disconnectSocketsWithoutAccess(): void {
    for (const socket of this.sockets) {
      const hasAccess =
        this.getCaller(socket) &&
        [...socket.tripIds].every(tripId => this.canJoin(socket, tripId));
      if (!hasAccess) {
        this.removeSocket(socket);
      }
    }
  }

  emitEvent(
    eventName: string,
    payload: unknown,
    isRecipient: (socket: InMemorySocket) => boolean,
  ): void {
    const recipients = this.dropsEvents
      ? []
      : [...this.sockets].filter(isRecipient);
    recipients.forEach(socket => socket.deliverEvent(eventName, payload));
  }

  private canJoin(socket: InMemorySocket, tripId: string): boolean {
    const caller = this.getCaller(socket);
    const trip = this.getDatabase().trips.get(tripId);
    return Boolean(caller && trip && canRead(caller, trip));
  }

  private getCaller(socket: InMemorySocket): Caller | null {
    try {
      return authenticate(this.getDatabase(), socket.authorization);
    } catch {
      return null;
    }
  }
}
