import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage, SecureStorage } from '../platform/device';

const INSTALLATION_KEY = 'installation';
const STORAGE_FORMAT_VERSION = 1;

interface Installation {
  id: string;
  formatVersion: number;
}

/** Resolves to the installation id, which the first run creates. */
export async function loadInstallationId(
  storage: KeyValueStorage,
  secureStorage: SecureStorage,
): Promise<string> {
  const json = await storage.getItem(INSTALLATION_KEY);
  if (json === null) {
    await secureStorage.removeAllSecrets();
    const installation: Installation = {
      id: createUuid(),
      formatVersion: STORAGE_FORMAT_VERSION,
    };
    await storage.setItem(INSTALLATION_KEY, JSON.stringify(installation));
    return installation.id;
  }
  const { id, formatVersion } = JSON.parse(json) as Installation;
  if (formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Stored formatVersion ${formatVersion} is not the supported version ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return id;
}
