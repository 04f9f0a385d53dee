import { ExportError } from '../jobs/failures';
import type { ImmichClient, ImmichVersion } from './ImmichClient';

export const REQUIRED_PERMISSIONS = [
  'asset.upload',
  'album.read',
  'album.create',
  'albumAsset.create',
] as const;
/** Without it, assets arrive without the step's text, place and time. */
export const OPTIONAL_PERMISSION = 'asset.update';

export interface ConnectionInfo {
  version: ImmichVersion;
  canUpdateAssets: boolean;
}

/** Rejects with the first fault: the address, then the key, then its permissions. */
export async function checkConnection(
  immich: ImmichClient,
): Promise<ConnectionInfo> {
  await immich.pingServer();
  const version = await immich.getVersion();
  if (version.major === 1 && version.minor < 139) {
    // These versions cannot list a key's permissions, so any request tests it.
    await immich.listOwnedAlbums();
    return { version, canUpdateAssets: true };
  }

  const granted = await immich.getKeyPermissions();
  const isGranted = (permission: string) =>
    granted.includes('all') || granted.includes(permission);
  const permissions = REQUIRED_PERMISSIONS.filter(name => !isGranted(name));
  if (permissions.length > 0) {
    throw new ExportError({ code: 'missingPermission', permissions });
  }
  return { version, canUpdateAssets: isGranted(OPTIONAL_PERMISSION) };
}
