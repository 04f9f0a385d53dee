import { TurboModuleRegistry, type TurboModule } from 'react-native';

import { movePath, withTemporaryPath } from './absolutePaths';

/** Implemented in ios/Roampost/LibraryOriginals.m. */
interface LibraryOriginalsModule extends TurboModule {
  writeOriginal(localIdentifier: string, targetPath: string): Promise<void>;
}

/**
 * camera-roll's `iosGetImageDataById` casts every video to `AVURLAsset`, which
 * a slow-motion composition is not. That crash would recur with each retry.
 */
export function copyIosOriginal(
  assetUri: string,
  absolutePath: string,
): Promise<void> {
  return withTemporaryPath(async temporaryPath => {
    await TurboModuleRegistry.getEnforcing<LibraryOriginalsModule>(
      'LibraryOriginals',
    ).writeOriginal(assetUri.replace('ph://', ''), temporaryPath);
    await movePath(temporaryPath, absolutePath);
  });
}
