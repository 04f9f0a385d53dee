import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureStorage } from '../device';

export const secureStorage: SecureStorage = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      // Background tasks read secrets while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store secret ${name}`);
    }
  },

  async removeSecret(name) {
    await resetGenericPassword({ service: name });
  },

  async removeAllSecrets() {
    const names = await getAllGenericPasswordServices();
    await Promise.all(names.map(name => secureStorage.removeSecret(name)));
  },
};
