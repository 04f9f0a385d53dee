import { createStore, del, set, values } from 'idb-keyval';

import type {
  ImportedFile,
  SharedMediaBatch,
  SharedMediaSource,
} from '../../src/platform/files';

const batchStore = createStore('roampost-shared-media', 'batches');

export function addSharedBatch(files: ImportedFile[]): Promise<void> {
  const batch: SharedMediaBatch = { id: crypto.randomUUID(), files };
  return set(batch.id, batch, batchStore);
}

export const sharedMedia: SharedMediaSource = {
  listBatches: () => values(batchStore),
  removeBatch: batchId => del(batchId, batchStore),
};
