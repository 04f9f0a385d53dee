import { v4 as createUuid } from 'uuid';

import type { Step } from '../../domain/types';
import type { SyncContext } from '../context';
import type { MediaImporter } from '../media/MediaImporter';
import { getPendingPath } from '../media/paths';
import { queueDeletion } from '../outbox/deletion';
import type { OutboxItem, Write } from '../outbox/items';
import type { OutboxSelectors } from '../outbox/OutboxSelectors';
import type { MediaInspector, NewMedia, PendingMedia } from '../types';
import { buildAssetId } from './findLibraryAssets';
import { getItemOwner } from './getItemOwner';
import type { TripSelectors } from './TripSelectors';

export class StepMediaCommands {
  constructor(
    protected readonly context: SyncContext,
    protected readonly tripSelectors: TripSelectors,
    protected readonly outboxSelectors: OutboxSelectors,
    private readonly importer: MediaImporter,
  ) {}

  setMediaInspector(inspectMedia: MediaInspector): void {
    this.importer.setInspector(inspectMedia);
  }

  getPendingMedia(stepId: string): PendingMedia[] {
    return this.outboxSelectors.getPendingMedia(stepId);
  }

  /** Resolves with imported files moved; the importer copies library assets afterwards. */
  async addMedia(
    tripId: string,
    stepId: string,
    newMedia: NewMedia[],
  ): Promise<string[]> {
    const { outbox, tripCache } = this.context;
    const owner = getItemOwner(this.context, tripId);
    const uploads = this.createUploadWrites(tripId, stepId, newMedia);
    await tripCache.loadContent(tripId);
    await outbox.applyChange(() => {
      const step = this.getExistingStep(tripId, stepId);
      const firstOrder =
        Math.max(-1, ...step.media.map(media => media.order)) + 1;
      return {
        save: uploads.map(upload =>
          outbox.createItem(owner, {
            ...upload,
            order: firstOrder + upload.order,
          }),
        ),
      };
    });
    return uploads.map(upload => upload.recordId);
  }

  async removeMedia(
    tripId: string,
    stepId: string,
    mediaId: string,
  ): Promise<void> {
    await queueDeletion(
      this.context.outbox,
      getItemOwner(this.context, tripId),
      {
        operation: 'deleteMedia',
        tripId,
        stepId,
        recordId: mediaId,
      },
    );
  }

  async reorderMedia(
    tripId: string,
    stepId: string,
    mediaIds: string[],
  ): Promise<void> {
    const { outbox, tripCache } = this.context;
    const owner = getItemOwner(this.context, tripId);
    await tripCache.loadContent(tripId);
    await outbox.applyChange(items => {
      const mediaList = this.tripSelectors.getStep(tripId, stepId)?.media ?? [];
      const save = mediaList.flatMap((media): OutboxItem[] => {
        const order = mediaIds.indexOf(media.id);
        if (order === -1 || order === media.order) {
          return [];
        }
        const lastItem = items
          .filter(
            item =>
              item.recordId === media.id && item.accountId === owner.accountId,
          )
          .pop();
        return lastItem && 'order' in lastItem && !lastItem.wasAttempted
          ? [{ ...lastItem, order }]
          : [
              outbox.createItem(owner, {
                operation: 'updateMedia',
                tripId,
                stepId,
                recordId: media.id,
                order,
              }),
            ];
      });
      return { save };
    });
  }

  /** Each `order` is the medium's index in `newMedia`. */
  protected createUploadWrites(
    tripId: string,
    stepId: string,
    newMedia: NewMedia[],
  ): Extract<Write, { operation: 'uploadMedia' }>[] {
    const { installationId } = this.context.device.getState();
    return newMedia.map(({ source, details = null }, order) => {
      const recordId = createUuid();
      const assetId =
        source.type === 'library'
          ? buildAssetId(installationId, source.asset.id)
          : null;
      return {
        operation: 'uploadMedia',
        tripId,
        stepId,
        recordId,
        order,
        source,
        details,
        assetId,
        path: getPendingPath(recordId, source),
        byteSize: null,
        sha256: null,
      };
    });
  }

  protected getExistingStep(tripId: string, stepId: string): Step {
    const step = this.tripSelectors.getStep(tripId, stepId);
    if (!step) {
      throw new Error(`Trip ${tripId} has no step ${stepId}`);
    }
    return step;
  }
}
