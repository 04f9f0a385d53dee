import * as idb from 'idb-keyval';

import type { KeyValueStorage, SecureStorage } from '../../src/platform/device';

const valueStore = idb.createStore('roampost-storage', 'values');
const secretStore = idb.createStore('roampost-secrets', 'secrets');

export const storage: KeyValueStorage = {
  getItem: async key => (await idb.get(key, valueStore)) ?? null,
  setItem: (key, value) => idb.set(key, value, valueStore),
  removeItem: key => idb.del(key, valueStore),
  async getMany(keys) {
    const values = await idb.getMany<string>(keys, valueStore);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => idb.setMany(Object.entries(entries), valueStore),
  removeMany: keys => idb.delMany(keys, valueStore),
  getAllKeys: () => idb.keys<string>(valueStore),
};

export const secureStorage: SecureStorage = {
  getSecret: async name => (await idb.get(name, secretStore)) ?? null,
  setSecret: (name, value) => idb.set(name, value, secretStore),
  removeSecret: name => idb.del(name, secretStore),
  removeAllSecrets: () => idb.clear(secretStore),
};
