import type { NetworkState, Unsubscribe } from '../platform/device';
import { loadInstallationId } from '../store';
import { removeOrphanedData } from './accounts/accountData';
import type { SyncContext } from './context';
import { LiveUpdates } from './LiveUpdates';
import { MediaImporter } from './media/MediaImporter';
import { MediaLoader } from './media/MediaLoader';
import { Uploader } from './media/Uploader';
import { NotificationCenter } from './notifications/NotificationCenter';
import { removeSupersededItems } from './outbox/deletion';
import { createStatusSelector, type ItemStatuses } from './outbox/itemStatus';
import { OutboxSender } from './outbox/OutboxSender';
import { retryTransientFailures } from './outbox/retryPolicy';
import { RetryTimer } from './outbox/RetryTimer';
import { Refresher } from './Refresher';
import { TripSyncer } from './trips/TripSyncer';
import { runInBackground } from './util/tasks';

// A server whose Redis is down keeps its sockets open but sends no events.
export const POLL_INTERVAL_MS = 120_000;

/** Decides when the workers run: on start, foreground, network changes and timers. */
export class SyncEngine {
  readonly getStatuses: () => ItemStatuses;
  readonly mediaLoader: MediaLoader;
  readonly importer: MediaImporter;
  readonly uploader: Uploader;
  readonly tripSyncer: TripSyncer;
  readonly sender: OutboxSender;
  readonly notifications: NotificationCenter;
  readonly refresher: Refresher;
  private readonly liveUpdates: LiveUpdates;
  private readonly retryTimer: RetryTimer;
  private stateLoad: Promise<void> | null = null;
  private cleanups: Unsubscribe[] = [];
  private isStarted = false;

  constructor(private readonly context: SyncContext) {
    this.getStatuses = createStatusSelector(context);
    this.mediaLoader = new MediaLoader(context);
    this.importer = new MediaImporter(context);
    this.uploader = new Uploader(context);
    this.tripSyncer = new TripSyncer(context, this.mediaLoader);
    this.sender = new OutboxSender(
      context,
      this.getStatuses,
      this.uploader,
      this.tripSyncer,
    );
    this.notifications = new NotificationCenter(context);
    this.refresher = new Refresher(
      context,
      this.tripSyncer,
      this.notifications,
    );
    this.liveUpdates = new LiveUpdates(
      context,
      this.tripSyncer,
      this.refresher,
      this.notifications,
    );
    this.retryTimer = new RetryTimer(context.outbox);
  }

  async start(): Promise<void> {
    this.isStarted = true;
    await this.loadState();
    await this.readDeviceState();
    if (!this.isStarted || this.cleanups.length > 0) {
      return;
    }
    const {
      accounts,
      device,
      mediaCache,
      outbox,
      services,
      stores,
      tripCache,
    } = this.context;
    const updateWorkers = () => this.updateWorkers();
    const pollTimer = setInterval(() => {
      // Restarts a worker that a failed storage write has ended.
      updateWorkers();
      runInBackground(this.refresher.refreshAll());
    }, POLL_INTERVAL_MS);
    this.cleanups = [
      ...[accounts, device, outbox, stores.settings, stores.servers].map(
        source => source.subscribe(updateWorkers),
      ),
      accounts.subscribe(() =>
        runInBackground(this.notifications.removeOrphanedInboxes()),
      ),
      tripCache.store.subscribe(() => this.liveUpdates.updateConnections()),
      services.network.subscribe(network => this.handleNetworkChange(network)),
      services.lifecycle.subscribe(isForeground =>
        this.handleLifecycleChange(isForeground),
      ),
      () => clearInterval(pollTimer),
    ];
    this.setWorkersEnabled(true);
    updateWorkers();
    runInBackground(this.resumeSync());
    runInBackground(mediaCache.applyByteLimit());
    runInBackground(
      services.backgroundScheduler.schedule(() => this.runBackgroundSync()),
    );
  }

  stop(): void {
    this.isStarted = false;
    this.cleanups.splice(0).forEach(cleanup => cleanup());
    this.setWorkersEnabled(false);
    this.retryTimer.cancelTimer();
    this.liveUpdates.closeConnections();
    runInBackground(this.notifications.feed.flushMessages());
  }

  /** Delivers notifications first, since the system may end the task during an upload. */
  async runBackgroundSync(): Promise<void> {
    await this.loadState();
    await this.readDeviceState();
    this.setWorkersEnabled(true);
    await this.resumeSync();
    await this.notifications.feed.flushMessages();
    await this.flushOutbox();
  }

  async flushOutbox(): Promise<void> {
    const tasks = [
      this.importer,
      this.sender,
      this.refresher,
      this.tripSyncer,
      this.notifications,
    ].map(({ runs }) => runs);
    let previousItems;
    while (
      previousItems !== this.context.outbox.getItems() ||
      !tasks.every(task => task.isIdle())
    ) {
      previousItems = this.context.outbox.getItems();
      this.importer.startImporting();
      this.sender.startSending();
      await Promise.all(tasks.map(task => task.waitUntilIdle()));
    }
  }

  private loadState(): Promise<void> {
    this.stateLoad ??= this.readState().catch((error: unknown) => {
      this.stateLoad = null;
      throw error;
    });
    return this.stateLoad;
  }

  private async readState(): Promise<void> {
    const { accounts, device, outbox, services, stores, tripCache } =
      this.context;
    const installationId = await loadInstallationId(
      services.storage,
      services.secureStorage,
    );
    device.setState({ installationId });
    await Promise.all([
      ...Object.values(stores).map(store => store.loadState()),
      outbox.loadItems(),
      tripCache.loadHeaders(),
      this.notifications.loadInboxes(),
    ]);
    await Promise.all([
      removeSupersededItems(outbox),
      removeOrphanedData(this.context),
      accounts.loadMissingTokens(),
      this.notifications.registration.setEnabled(
        stores.settings.getState().notificationsEnabled,
      ),
    ]);
  }

  private async readDeviceState(): Promise<void> {
    const { lifecycle, network } = this.context.services;
    this.context.device.setState({
      network: await network.getState(),
      isForeground: lifecycle.isForeground(),
    });
  }

  private async resumeSync(): Promise<void> {
    const { outbox, tripCache } = this.context;
    await retryTransientFailures(outbox);
    // The send order and the badges of pending uploads depend on the cached steps.
    const tripIds = new Set(outbox.getItems().map(item => item.tripId));
    await Promise.all([
      ...[...tripIds].map(tripId => tripCache.loadContent(tripId)),
      this.refresher.refreshAll(),
    ]);
  }

  private setWorkersEnabled(isEnabled: boolean): void {
    this.importer.isEnabled = isEnabled;
    this.sender.isEnabled = isEnabled;
  }

  private updateWorkers(): void {
    this.importer.startImporting();
    this.sender.startSending();
    this.retryTimer.scheduleTimer();
    this.liveUpdates.updateConnections();
  }

  private handleNetworkChange(network: NetworkState): void {
    const previous = this.context.device.getState().network;
    if (
      network.isConnected === previous.isConnected &&
      network.isWifi === previous.isWifi
    ) {
      return;
    }
    this.context.device.setState({ network });
    if (network.isConnected) {
      runInBackground(this.resumeSync());
    }
  }

  private handleLifecycleChange(isForeground: boolean): void {
    this.context.device.setState({ isForeground });
    runInBackground(
      isForeground
        ? this.resumeSync()
        : this.context.mediaCache.saveUsageOrder(),
    );
  }
}
