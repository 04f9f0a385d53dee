import type { Unsubscribe } from '../platform/device';
import type { Services } from '../platform/services';
import type { Account } from './accounts/Accounts';
import { FollowCommands } from './accounts/FollowCommands';
import { SessionCommands } from './accounts/SessionCommands';
import { AppSelectors } from './AppSelectors';
import { createSyncContext, type SyncContext } from './context';
import type { MediaLoader } from './media/MediaLoader';
import type { NotificationCenter } from './notifications/NotificationCenter';
import { OutboxCommands } from './outbox/OutboxCommands';
import { OutboxSelectors } from './outbox/OutboxSelectors';
import { SettingsCommands } from './SettingsCommands';
import { SyncEngine } from './SyncEngine';
import { CommentCommands } from './trips/CommentCommands';
import { StepCommands } from './trips/StepCommands';
import { TripCommands } from './trips/TripCommands';
import { TripSelectors } from './trips/TripSelectors';

/** The app's data layer: commands by subject, and the selectors behind the hooks. */
export class SyncClient {
  readonly session: SessionCommands;
  readonly following: FollowCommands;
  readonly settings: SettingsCommands;
  readonly trips: TripCommands;
  readonly steps: StepCommands;
  readonly comments: CommentCommands;
  readonly outbox: OutboxCommands;
  readonly media: MediaLoader;
  readonly notifications: NotificationCenter;
  readonly selectors: {
    app: AppSelectors;
    trips: TripSelectors;
    outbox: OutboxSelectors;
  };
  private readonly context: SyncContext;
  private readonly engine: SyncEngine;
  private readonly listeners = new Set<() => void>();

  constructor(services: Services) {
    const context = createSyncContext(services);
    const engine = new SyncEngine(context);
    const { importer, notifications, refresher, sender, tripSyncer, uploader } =
      engine;
    const outboxSelectors = new OutboxSelectors(
      context,
      engine.getStatuses,
      uploader,
      sender.activeItemIds.getState,
    );
    const tripSelectors = new TripSelectors(
      context,
      outboxSelectors,
      tripId => tripSyncer.errors.getState()[tripId] ?? null,
    );

    this.context = context;
    this.engine = engine;
    this.selectors = {
      app: new AppSelectors(context, refresher),
      trips: tripSelectors,
      outbox: outboxSelectors,
    };
    this.session = new SessionCommands(context, refresher);
    this.following = new FollowCommands(context, refresher);
    this.settings = new SettingsCommands(context, notifications);
    this.trips = new TripCommands(
      context,
      tripSelectors,
      tripSyncer,
      refresher,
    );
    this.steps = new StepCommands(
      context,
      tripSelectors,
      outboxSelectors,
      importer,
    );
    this.comments = new CommentCommands(context);
    this.outbox = new OutboxCommands(context, () => engine.flushOutbox());
    this.media = engine.mediaLoader;
    this.notifications = notifications;

    const sources = [
      ...Object.values(context.stores),
      context.accounts,
      context.device,
      context.outbox,
      context.tripCache.store,
      context.mediaCache.store,
      notifications.inboxes,
      refresher.errors,
      sender.activeItemIds,
      tripSyncer.errors,
      uploader.uploadedFractions,
    ];
    sources.forEach(source =>
      source.subscribe(() => this.listeners.forEach(listener => listener())),
    );
  }

  /** Calls `listener` whenever the result of any selector may have changed. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once storage is read; it never waits for the network. */
  start(): Promise<void> {
    return this.engine.start();
  }

  stop(): void {
    this.engine.stop();
  }

  /** Works without `start`, as in Android's headless task. */
  runBackgroundSync(): Promise<void> {
    return this.engine.runBackgroundSync();
  }

  getInstallationId(): string {
    return this.context.device.getState().installationId;
  }

  getTripAccess(tripId: string): Account | null {
    return this.context.accounts.getTripAccount(tripId);
  }
}

const clientsByServices = new WeakMap<Services, SyncClient>();

export function getSyncClient(services: Services): SyncClient {
  const client = clientsByServices.get(services) ?? new SyncClient(services);
  clientsByServices.set(services, client);
  return client;
}
