import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../platform/device';
import { PICKED_MEDIA_DIRECTORY } from '../../platform/files';
import type { Services } from '../../platform/services';
import {
  readRecords,
  removeRecords,
  SerialQueue,
  writeRecords,
} from '../../store';
import {
  CLEARED_FAILURE,
  filterItems,
  PENDING_MEDIA_DIRECTORY,
  sortItems,
  type ItemOwner,
  type OutboxItem,
  type Write,
} from './items';

const KEY_PREFIX = 'outbox/';

/** `save` is stored before `remove`, so an interruption loses no write. */
export interface OutboxChange {
  save?: OutboxItem[];
  remove?: OutboxItem[];
}

/** The persisted list of writes, and the files of its uploads. */
export class Outbox {
  private readonly store = createStore<OutboxItem[]>(() => []);
  private readonly changes = new SerialQueue();
  private lastSequence = 0;

  constructor(private readonly services: Services) {}

  getItems(): readonly OutboxItem[] {
    return this.store.getState();
  }

  getItem(itemId: string): OutboxItem | undefined {
    return this.getItems().find(item => item.id === itemId);
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.store.subscribe(listener);
  }

  async loadItems(): Promise<void> {
    const items = await readRecords<OutboxItem>(
      this.services.storage,
      KEY_PREFIX,
    );
    this.lastSequence = items.reduce(
      (max, item) => Math.max(max, item.sequence),
      0,
    );
    // Finishes the moves that the end of the process interrupted.
    await Promise.allSettled(items.map(item => this.moveImportedFile(item)));
    this.store.setState(sortItems(items), true);
    await this.removeOrphanedFiles();
  }

  createItem(owner: ItemOwner, write: Write): OutboxItem {
    this.lastSequence += 1;
    return {
      ...write,
      ...owner,
      ...CLEARED_FAILURE,
      id: createUuid(),
      sequence: this.lastSequence,
      createdAt: new Date().toISOString(),
      wasAttempted: false,
      acknowledgedEpoch: null,
    };
  }

  /** No other change runs between `getChange` and the storing of its result. */
  applyChange(
    getChange: (items: readonly OutboxItem[]) => OutboxChange,
  ): Promise<void> {
    return this.changes.enqueue(async () => {
      const { save = [], remove = [] } = getChange(this.getItems());
      if (save.length === 0 && remove.length === 0) {
        return;
      }
      const { storage, fileSystem } = this.services;
      await writeRecords(storage, KEY_PREFIX, save);
      await removeRecords(
        storage,
        KEY_PREFIX,
        remove.map(item => item.id),
      );
      // After the write, since a pending file without a stored item is deleted.
      await Promise.all(save.map(item => this.moveImportedFile(item)));
      const changedIds = new Set([...save, ...remove].map(item => item.id));
      const unchanged = this.getItems().filter(
        item => !changedIds.has(item.id),
      );
      this.store.setState(sortItems([...unchanged, ...save]), true);
      await Promise.all(
        filterItems(remove, 'uploadMedia').map(item =>
          fileSystem.removePath(item.path),
        ),
      );
    });
  }

  addItem(owner: ItemOwner, write: Write): Promise<void> {
    return this.applyChange(() => ({ save: [this.createItem(owner, write)] }));
  }

  /** Does nothing when the item has left the outbox. */
  patchItem<Item extends OutboxItem>(
    { id }: Item,
    patch: Partial<Item>,
  ): Promise<void> {
    return this.patchItems(item => item.id === id, patch);
  }

  patchItems(
    isMatch: (item: OutboxItem) => boolean,
    patch: Partial<OutboxItem>,
  ): Promise<void> {
    return this.applyChange(items => ({
      save: items
        .filter(isMatch)
        .map(item => ({ ...item, ...patch }) as OutboxItem),
    }));
  }

  removeItems(isMatch: (item: OutboxItem) => boolean): Promise<void> {
    return this.applyChange(items => ({ remove: items.filter(isMatch) }));
  }

  /** Moves a picked or shared file to the `path` of its upload, unless it is gone. */
  private async moveImportedFile(item: OutboxItem): Promise<void> {
    const { fileSystem } = this.services;
    if (
      item.operation === 'uploadMedia' &&
      item.source.type === 'file' &&
      item.byteSize === null &&
      (await fileSystem.getByteSize(item.source.file.path)) !== null
    ) {
      await fileSystem.moveFile(item.source.file.path, item.path);
    }
  }

  private async removeOrphanedFiles(): Promise<void> {
    const { fileSystem } = this.services;
    const usedPaths = new Set(
      filterItems(this.getItems(), 'uploadMedia').map(item => item.path),
    );
    await fileSystem.removePath(PICKED_MEDIA_DIRECTORY);
    const files = await fileSystem.listFiles(PENDING_MEDIA_DIRECTORY);
    await Promise.all(
      files
        .filter(file => !usedPaths.has(file.path))
        .map(file => fileSystem.removePath(file.path)),
    );
  }
}
