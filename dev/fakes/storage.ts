import type { KeyValueStorage, SecureStorage } from '../../src/platform/device';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  /** Every key and value in one string, for a test to search. */
  serialize(): string {
    return [...this.values].flat().join('\n');
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  /** One write per key, since a real batch is not atomic. */
  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      await this.setItem(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) {
      await this.removeItem(key);
    }
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly secrets = new Map<string, string>();

  async getSecret(name: string): Promise<string | null> {
    return this.secrets.get(name) ?? null;
  }

  async setSecret(name: string, value: string): Promise<void> {
    this.secrets.set(name, value);
  }

  async removeSecret(name: string): Promise<void> {
    this.secrets.delete(name);
  }

  async removeAllSecrets(): Promise<void> {
    this.secrets.clear();
  }
}
