import type { AxiosInstance } from 'axios';

import { ApiError } from '../../api/errors';
import { getSyncPage } from '../../api/trips';
import type { SyncPage } from '../../api/types';

export interface SyncCursor {
  epoch: string;
  revision: number;
}

export interface PullHandlers {
  onPage(page: SyncPage): void | Promise<void>;
  /** The server was restored from a backup; all content is sent again. */
  onEpochChange(epoch: string): void | Promise<void>;
}

/** Fetches every page after `startCursor` and resolves to the new cursor. */
export async function pullTripChanges(
  api: AxiosInstance,
  tripId: string,
  startCursor: SyncCursor | null,
  handlers: PullHandlers,
): Promise<SyncCursor> {
  let cursor = startCursor;
  for (;;) {
    const page = await getSyncPage(api, tripId, cursor?.revision ?? 0);
    if (page.trip.id !== tripId) {
      throw new ApiError(
        'unexpected_response',
        `Sync of trip ${tripId} returned trip ${page.trip.id}`,
      );
    }
    if (cursor && cursor.epoch !== page.epoch) {
      await handlers.onEpochChange(page.epoch);
      cursor = { epoch: page.epoch, revision: 0 };
      continue;
    }
    if (page.hasMore && page.revision <= (cursor?.revision ?? 0)) {
      throw new ApiError(
        'unexpected_response',
        `Sync of trip ${tripId} does not advance past revision ${page.revision}`,
      );
    }
    await handlers.onPage(page);
    cursor = { epoch: page.epoch, revision: page.revision };
    if (!page.hasMore) {
      return cursor;
    }
  }
}
