import { createStore } from 'zustand/vanilla';

import type { Services } from '../../../platform/services';
import { ExportError, isSettingsFailure, toFailure } from '../jobs/failures';
import { checkConnection, type ConnectionInfo } from './checkConnection';
import type { PhotoServerConfig } from './config';
import { ImmichClient } from './ImmichClient';

const SECRET_NAME = 'photoServer';

export type ConnectionState =
  | { status: 'loading' | 'unreadable' | 'notConfigured' }
  /** `needsAttention` means that the server has since refused the settings. */
  | { status: 'connected' | 'needsAttention'; config: PhotoServerConfig };

export interface PhotoServerSession extends ConnectionInfo {
  url: string;
  immich: ImmichClient;
}

function throwKeychainError(): never {
  throw new ExportError({ code: 'keychain' });
}

/** The photo server's address and key, which are stored only in the keychain. */
export class PhotoServerConnection {
  readonly store = createStore<ConnectionState>(() => ({ status: 'loading' }));

  constructor(private readonly services: Services) {}

  getConfig(): PhotoServerConfig | null {
    const state = this.store.getState();
    return 'config' in state ? state.config : null;
  }

  /** Reads the keychain unless an earlier call succeeded. Never rejects. */
  async loadConfig(): Promise<void> {
    if (!['loading', 'unreadable'].includes(this.store.getState().status)) {
      return;
    }
    try {
      const json = await this.services.secureStorage.getSecret(SECRET_NAME);
      this.setConfig(json ? (JSON.parse(json) as PhotoServerConfig) : null);
    } catch {
      this.store.setState({ status: 'unreadable' }, true);
    }
  }

  /** Stores `config` only when it passes the connection test. */
  async saveConfig(config: PhotoServerConfig): Promise<ConnectionInfo> {
    const info = await checkConnection(new ImmichClient(this.services, config));
    await this.services.secureStorage
      .setSecret(SECRET_NAME, JSON.stringify(config))
      .catch(throwKeychainError);
    this.setConfig(config);
    return info;
  }

  async removeConfig(): Promise<void> {
    await this.services.secureStorage
      .removeSecret(SECRET_NAME)
      .catch(throwKeychainError);
    this.setConfig(null);
  }

  /** Tests the stored settings again: the server may have been upgraded or the key revoked. */
  async openSession(signal: AbortSignal): Promise<PhotoServerSession> {
    await this.loadConfig();
    const config = this.getConfig();
    if (!config) {
      throw new ExportError({ code: 'notConfigured' });
    }
    const immich = new ImmichClient(this.services, config, signal);
    try {
      const info = await checkConnection(immich);
      this.setStatus(config, 'connected');
      return { ...info, url: config.url, immich };
    } catch (error) {
      if (isSettingsFailure(toFailure(error))) {
        this.setStatus(config, 'needsAttention');
      }
      throw error;
    }
  }

  private setStatus(
    config: PhotoServerConfig,
    status: 'connected' | 'needsAttention',
  ): void {
    if (this.getConfig() === config) {
      this.store.setState({ status, config }, true);
    }
  }

  private setConfig(config: PhotoServerConfig | null): void {
    this.store.setState(
      config ? { status: 'connected', config } : { status: 'notConfigured' },
      true,
    );
  }
}
