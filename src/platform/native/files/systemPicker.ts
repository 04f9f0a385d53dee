import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import { PICKED_MEDIA_DIRECTORY, type ImportedFile } from '../../files';
import {
  convertUriToPath,
  copyAtomically,
  movePath,
  resolveDataPath,
} from './absolutePaths';

/** The picker's own copy is purgeable, and its `content://` access is temporary. */
async function importAsset({
  uri,
  fileName,
  type,
}: Asset): Promise<ImportedFile> {
  if (!uri) {
    throw new Error(`The system picker returned no URI for ${fileName}`);
  }
  // iOS displays a local file only if it has an extension, of whichever type.
  const extension = type?.startsWith('video') ? 'mp4' : 'jpg';
  const path = `${PICKED_MEDIA_DIRECTORY}/${createUuid()}.${extension}`;
  if (uri.startsWith('file://')) {
    await movePath(convertUriToPath(uri), resolveDataPath(path));
  } else {
    await copyAtomically(uri, resolveDataPath(path));
  }
  return { path, fileName: fileName ?? null };
}

export async function openSystemPicker(
  selectionLimit: number,
): Promise<ImportedFile[]> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'mixed',
    selectionLimit,
    // Any other quality or representation re-encodes the file without its metadata.
    quality: 1,
    assetRepresentationMode: 'current',
  });
  if (errorCode) {
    throw new Error(`System picker failed with ${errorCode}: ${errorMessage}`);
  }
  return Promise.all((assets ?? []).map(importAsset));
}
