import { v4 as createUuid } from 'uuid';

import { omitKey } from '../../store';
import type { SyncContext } from '../context';
import { queueDeletion } from '../outbox/deletion';
import { CLEARED_FAILURE, filterItems, isMutable } from '../outbox/items';
import type { Refresher } from '../Refresher';
import type { TripFields, TripState } from '../types';
import { getItemOwner } from './getItemOwner';
import type { TripSelectors } from './TripSelectors';
import type { TripSyncer } from './TripSyncer';

export class TripCommands {
  constructor(
    private readonly context: SyncContext,
    private readonly selectors: TripSelectors,
    private readonly syncer: TripSyncer,
    private readonly refresher: Refresher,
  ) {}

  getTripState(tripId: string): TripState {
    return this.selectors.getTripState(tripId);
  }

  /** Reads the trip from storage, without the network. */
  async openTrip(tripId: string): Promise<TripState> {
    const { mediaCache, tripCache } = this.context;
    await Promise.all([
      tripCache.loadContent(tripId),
      mediaCache.loadAlbum(tripId),
    ]);
    return this.getTripState(tripId);
  }

  refreshTrip(tripId: string): Promise<void> {
    return this.refresher.refreshTrip(tripId);
  }

  refreshAll(): Promise<void> {
    return this.refresher.refreshAll();
  }

  async resolveStep(
    tripId: string,
    stepId: string,
  ): Promise<'found' | 'deleted' | 'unreachable'> {
    const isCached = () =>
      Boolean(
        this.selectors.getEntry(tripId) &&
        this.selectors.getStep(tripId, stepId),
      );
    await this.openTrip(tripId);
    if (!isCached()) {
      await this.syncer.syncTrip(tripId);
    }
    if (isCached()) {
      return 'found';
    }
    return this.syncer.errors.getState()[tripId]?.isTransient
      ? 'unreachable'
      : 'deleted';
  }

  async saveTrip(input: TripFields & { id?: string }): Promise<string> {
    const { outbox, tripCache } = this.context;
    const {
      id: tripId = createUuid(),
      title,
      description,
      startDate,
      endDate,
    } = input;
    const fields = { title, description, startDate, endDate };
    const owner = { ...getItemOwner(this.context, tripId), tripTitle: title };
    await outbox.applyChange(items => {
      const lastSave = filterItems(items, 'saveTrip')
        .filter(item => item.tripId === tripId)
        .pop();
      if (lastSave && isMutable(lastSave)) {
        return {
          save: [
            {
              ...lastSave,
              ...owner,
              ...CLEARED_FAILURE,
              wasAttempted: false,
              fields,
            },
          ],
        };
      }
      const isNew = !lastSave && !tripCache.getHeader(tripId);
      const write = {
        operation: 'saveTrip',
        tripId,
        recordId: tripId,
        stepId: null,
        isNew,
        fields,
      } as const;
      return { save: [outbox.createItem(owner, write)] };
    });
    return tripId;
  }

  async deleteTrip(tripId: string): Promise<void> {
    await queueDeletion(
      this.context.outbox,
      getItemOwner(this.context, tripId),
      {
        operation: 'deleteTrip',
        tripId,
        recordId: tripId,
        stepId: null,
      },
    );
  }

  dismissRestoreReport(tripId: string): Promise<void> {
    return this.context.stores.restoreReports.updateState(reports =>
      omitKey(reports, tripId),
    );
  }
}
