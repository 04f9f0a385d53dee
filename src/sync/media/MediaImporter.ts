import type { SyncContext } from '../context';
import {
  CLEARED_FAILURE,
  filterItems,
  isImporting,
  type UploadItem,
} from '../outbox/items';
import { recordFailure } from '../outbox/retryPolicy';
import type { MediaInspector } from '../types';
import { CoalescedTask, runInBackground } from '../util/tasks';

/** Copies picked library assets into app storage and has each file inspected. */
export class MediaImporter {
  readonly runs = new CoalescedTask(() => this.importPendingMedia());
  isEnabled = false;
  private inspectMedia: MediaInspector | null = null;

  constructor(private readonly context: SyncContext) {}

  setInspector(inspectMedia: MediaInspector): void {
    this.inspectMedia = inspectMedia;
    this.startImporting();
  }

  startImporting(): void {
    if (this.findNextItem()) {
      runInBackground(this.runs.requestRun('import'));
    }
  }

  private findNextItem(): UploadItem | undefined {
    const uploads = this.isEnabled
      ? filterItems(this.context.outbox.getItems(), 'uploadMedia')
      : [];
    return uploads.find(
      item =>
        isImporting(item) &&
        !item.isFailed &&
        item.nextAttemptAtMs === null &&
        (item.byteSize === null || this.inspectMedia !== null),
    );
  }

  private async importPendingMedia(): Promise<void> {
    const { outbox, services } = this.context;
    for (let item = this.findNextItem(); item; item = this.findNextItem()) {
      try {
        await (item.byteSize === null
          ? this.copyAsset(item)
          : this.inspectFile(item, item.byteSize));
      } catch {
        await recordFailure(outbox, item.id, 'file_unavailable');
      }
      if (!outbox.getItem(item.id)) {
        await services.fileSystem.removePath(item.path);
      }
    }
  }

  private async copyAsset(item: UploadItem): Promise<void> {
    const { fileSystem } = this.context.services;
    if (item.source.type === 'library') {
      await this.copyOriginal(item.source.asset.id, item.path);
    }
    const byteSize = await fileSystem.getByteSize(item.path);
    if (byteSize === null) {
      throw new Error(`Copy ${item.path} does not exist`);
    }
    await this.context.outbox.patchItem(item, { ...CLEARED_FAILURE, byteSize });
  }

  /** Keeps no partial file: on a full phone it would hold the space that uploads need. */
  private async copyOriginal(assetId: string, path: string): Promise<void> {
    const { fileSystem, photoLibrary } = this.context.services;
    await fileSystem.removePath(path);
    try {
      await photoLibrary.copyOriginal(assetId, path);
    } catch (error) {
      await fileSystem.removePath(path);
      throw error;
    }
  }

  private async inspectFile(item: UploadItem, byteSize: number): Promise<void> {
    const { outbox } = this.context;
    const { tripId, stepId, recordId: mediaId, path, source } = item;
    const details = await this.inspectMedia?.({
      tripId,
      stepId,
      mediaId,
      path,
      byteSize,
      source,
    });
    await (details
      ? outbox.patchItem(item, { ...CLEARED_FAILURE, details })
      : outbox.removeItems(({ recordId }) => recordId === mediaId));
  }
}
