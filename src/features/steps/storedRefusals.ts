import type { KeyValueStorage } from '../../platform/device';
import { PersistedStore } from '../../store';
import { reportRefusals } from './editorStore';
import type { Refusal } from './refusals';

async function loadRefusalStore(storage: KeyValueStorage) {
  const store = new PersistedStore(storage, 'storedRefusals', {
    refusals: [] as Refusal[],
  });
  await store.loadState();
  return store;
}

/** Keeps a refusal of the headless task, which has no screen to show it on. */
export async function storeRefusal(
  storage: KeyValueStorage,
  refusal: Refusal,
): Promise<void> {
  const store = await loadRefusalStore(storage);
  await store.updateState(({ refusals }) => ({
    refusals: [...refusals, refusal],
  }));
}

export async function reportStoredRefusals(
  storage: KeyValueStorage,
): Promise<void> {
  const store = await loadRefusalStore(storage);
  const { refusals } = store.getState();
  if (refusals.length > 0) {
    reportRefusals(refusals);
    await store.updateState(() => ({ refusals: [] }));
  }
}
