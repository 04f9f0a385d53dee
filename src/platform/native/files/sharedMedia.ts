import { exists, pathForGroup, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import type { SharedMediaBatch, SharedMediaSource } from '../../files';
import {
  listEntries,
  movePath,
  removeIfPresent,
  resolveDataPath,
} from './absolutePaths';
import { createSerialQueue } from './createSerialQueue';

// SharedMediaWriter.kt and SharedMediaWriter.swift write this layout:
// shared-media/<timestamp>-<uuid>/ holds the files and, written last, the manifest.
const DIRECTORY = 'shared-media';
const MANIFEST_NAME = 'manifest.json';
const APP_GROUP_ID = 'group.org.roampost.app';
const MAX_INCOMPLETE_AGE_MS = 24 * 60 * 60 * 1000;

const manifestSchema = z.object({
  formatVersion: z.literal(1),
  files: z.array(
    z.object({ storedName: z.string(), originalName: z.optional(z.string()) }),
  ),
});

// Overlapping imports would move the same batch twice.
const enqueueImport = createSerialQueue();

/** Also removes batches whose writer was terminated before the manifest. */
async function collectCompleteBatchIds(directory: string): Promise<string[]> {
  const batchIds: string[] = [];
  for (const { name, path, mtime } of await listEntries(directory)) {
    if (await exists(`${path}/${MANIFEST_NAME}`)) {
      batchIds.push(name);
    } else if (mtime && Date.now() - mtime.getTime() > MAX_INCOMPLETE_AGE_MS) {
      await removeIfPresent(path);
    }
  }
  return batchIds.sort();
}

/** The iOS share extension can write only to the App Group's container. */
async function importAppGroupBatches(): Promise<void> {
  const groupDirectory = `${await pathForGroup(APP_GROUP_ID)}/${DIRECTORY}`;
  for (const batchId of await collectCompleteBatchIds(groupDirectory)) {
    await movePath(
      `${groupDirectory}/${batchId}`,
      resolveDataPath(`${DIRECTORY}/${batchId}`),
    );
  }
}

async function readBatch(id: string): Promise<SharedMediaBatch> {
  const directory = `${DIRECTORY}/${id}`;
  const json = await readFile(resolveDataPath(`${directory}/${MANIFEST_NAME}`));
  const files = manifestSchema.parse(JSON.parse(json)).files.map(file => ({
    path: `${directory}/${file.storedName}`,
    fileName: file.originalName ?? null,
  }));
  return { id, files };
}

export const sharedMedia: SharedMediaSource = {
  async listBatches() {
    if (Platform.OS === 'ios') {
      await enqueueImport(importAppGroupBatches);
    }
    const batchIds = await collectCompleteBatchIds(resolveDataPath(DIRECTORY));
    return Promise.all(batchIds.map(readBatch));
  },

  removeBatch: batchId =>
    removeIfPresent(resolveDataPath(`${DIRECTORY}/${batchId}`)),
};
