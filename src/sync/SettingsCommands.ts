import type { Settings } from '../store';
import type { SyncContext } from './context';
import type { NotificationCenter } from './notifications/NotificationCenter';
import { runInBackground } from './util/tasks';

export class SettingsCommands {
  constructor(
    private readonly context: SyncContext,
    private readonly notifications: NotificationCenter,
  ) {}

  getSettings(): Settings {
    return this.context.stores.settings.getState();
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.context.stores.settings.updateState(settings => ({
      ...settings,
      ...changes,
    }));
    if (changes.cacheByteLimit !== undefined) {
      await this.context.mediaCache.applyByteLimit();
    }
    if (changes.notificationsEnabled !== undefined) {
      await this.notifications.registration.setEnabled(
        changes.notificationsEnabled,
      );
      runInBackground(this.notifications.refreshNotifications());
    }
  }
}
