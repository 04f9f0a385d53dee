import { useCallback, useRef, useState } from 'react';

import { showToast } from '../../../components';
import { i18n } from '../../../i18n';
import type { LibraryAsset } from '../../../platform/files';
import {
  findAssetRejection,
  getRejectionName,
  getRejectionReason,
} from '../rejections';

interface AssetSelection {
  /** In the order picked. */
  selection: LibraryAsset[];
  /** Keeps its identity, so that a tap renders only the tiles that changed. */
  toggleAsset(asset: LibraryAsset): void;
}

/** An asset past a limit is refused at the tap, with its name and the limit. */
export function useAssetSelection(capacity: number): AssetSelection {
  const [selection, setSelection] = useState<LibraryAsset[]>([]);
  const latestSelection = useRef(selection);

  const toggleAsset = useCallback(
    (asset: LibraryAsset) => {
      const current = latestSelection.current;
      const others = current.filter(({ id }) => id !== asset.id);
      const isAdding = others.length === current.length;
      const rejection = findAssetRejection(asset, capacity - current.length);
      if (isAdding && rejection) {
        const name = getRejectionName(rejection);
        const reason = getRejectionReason(rejection);
        showToast(i18n.t('steps:rejection.item', { name, reason }), 'danger');
        return;
      }
      latestSelection.current = isAdding ? [...current, asset] : others;
      setSelection(latestSelection.current);
    },
    [capacity],
  );

  return { selection, toggleAsset };
}
