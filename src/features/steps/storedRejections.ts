import type { KeyValueStorage } from '../../platform/device';
import { getSessionDataKey, PersistedStore } from '../../store';
import { reportRejections } from './editorStore';
import type { Rejection } from './rejections';

async function loadRejectionStore(storage: KeyValueStorage) {
  const store = new PersistedStore(
    storage,
    getSessionDataKey('storedRejections'),
    {
      rejections: [] as Rejection[],
    },
  );
  await store.loadState();
  return store;
}

/** Keeps a rejection of the headless task, which has no screen to show it on. */
export async function storeRejection(
  storage: KeyValueStorage,
  rejection: Rejection,
): Promise<void> {
  const store = await loadRejectionStore(storage);
  await store.updateState(({ rejections }) => ({
    rejections: [...rejections, rejection],
  }));
}

export async function reportStoredRejections(
  storage: KeyValueStorage,
): Promise<void> {
  const store = await loadRejectionStore(storage);
  const { rejections } = store.getState();
  if (rejections.length > 0) {
    reportRejections(rejections);
    await store.updateState(() => ({ rejections: [] }));
  }
}
