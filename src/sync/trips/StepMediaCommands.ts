import { v4 as createUuid } from 'uuid';

import type { Step } from '../../domain/types';
import type { SyncContext } from '../context';
import type { MediaImporter } from '../media/MediaImporter';
import { getPendingPath } from '../media/paths';
import { queueDeletion } from '../outbox/deletion';
import type { OutboxItem } from '../outbox/items';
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
    const { device, outbox, tripCache } = this.context;
    const owner = getItemOwner(this.context, tripId);
    const { installationId } = device.getState();
    const uploads = newMedia.map(({ source, details = null }) => {
      const recordId = createUuid();
      const assetId =
        source.type === 'library'
          ? buildAssetId(installationId, source.asset.id)
          : null;
      return {
        recordId,
        source,
        details,
        assetId,
        path: getPendingPath(recordId, source),
        byteSize: null,
        sha256: null,
      };
    });
    await tripCache.loadContent(tripId);
    await outbox.applyChange(() => {
      const step = this.getExistingStep(tripId, stepId);
      const firstOrder =
        Math.max(-1, ...step.media.map(media => media.order)) + 1;
      return {
        save: uploads.map((upload, index) =>
          outbox.createItem(owner, {
            ...upload,
            operation: 'uploadMedia',
            tripId,
            stepId,
            order: firstOrder + index,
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

  protected getExistingStep(tripId: string, stepId: string): Step {
    const step = this.tripSelectors.getStep(tripId, stepId);
    if (!step) {
      throw new Error(`Trip ${tripId} has no step ${stepId}`);
    }
    return step;
  }
}
