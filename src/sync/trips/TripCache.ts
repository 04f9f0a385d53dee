import { createStore } from 'zustand/vanilla';

import type { SyncPage, TripRecord } from '../../api';
import { isAuthor, type Viewer } from '../../domain/permissions';
import type { Comment, Step } from '../../domain/types';
import type { KeyValueStorage } from '../../platform/device';
import {
  omitKey,
  readRecords,
  removeAllRecords,
  removeRecords,
  SerialQueue,
  writeRecords,
} from '../../store';
import type { SyncCursor } from './pullTripChanges';
import {
  EMPTY_TRIP_CONTENT,
  mergeTripChanges,
  toTripChanges,
  type TripChanges,
  type TripContent,
} from './tripContent';

const HEADER_PREFIX = 'trip/';
const getStepPrefix = (tripId: string) => `step/${tripId}/`;
const getCommentPrefix = (tripId: string) => `comment/${tripId}/`;
const getSetAsideStepPrefix = (tripId: string) => `setAsideStep/${tripId}/`;
const getSetAsideCommentPrefix = (tripId: string) =>
  `setAsideComment/${tripId}/`;

export interface TripHeader {
  id: string;
  accountId: string;
  trip: TripRecord;
  cursor: SyncCursor;
  /** False while only the summary from the trip list is known. */
  hasContent: boolean;
  /** The viewer's records are set aside until they are compared with a restored server. */
  isRestoring: boolean;
}

interface TripCacheState {
  headers: Record<string, TripHeader>;
  /** Only the trips that were opened since the app started. */
  contents: Record<string, TripContent>;
}

function indexById<Value extends { id: string }>(
  values: Value[],
): Map<string, Value> {
  return new Map(values.map(value => [value.id, value]));
}

/** The persisted copy of what the server reported. It holds no pending write. */
export class TripCache {
  readonly store = createStore<TripCacheState>(() => ({
    headers: {},
    contents: {},
  }));
  private readonly operations = new SerialQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  getHeader(tripId: string): TripHeader | undefined {
    return this.store.getState().headers[tripId];
  }

  listHeaders(accountId: string): TripHeader[] {
    return Object.values(this.store.getState().headers).filter(
      header => header.accountId === accountId,
    );
  }

  getContent(tripId: string): TripContent | undefined {
    return this.store.getState().contents[tripId];
  }

  async loadHeaders(): Promise<void> {
    const headers = await readRecords<TripHeader>(this.storage, HEADER_PREFIX);
    this.store.setState({ headers: Object.fromEntries(indexById(headers)) });
  }

  async loadContent(tripId: string): Promise<TripContent> {
    return (
      this.getContent(tripId) ??
      this.operations.enqueue(() => this.readContent(tripId))
    );
  }

  /** Stores a trip from the trip list, unless a newer sync overtook it. */
  saveSummary(
    accountId: string,
    trip: TripRecord,
    epoch: string,
  ): Promise<void> {
    return this.operations.enqueue(async () => {
      const header = this.getHeader(trip.id);
      if (header?.accountId !== accountId) {
        const cursor = { epoch, revision: 0 };
        await this.saveHeader({
          id: trip.id,
          accountId,
          trip,
          cursor,
          hasContent: false,
          isRestoring: false,
        });
      } else if (
        header.cursor.epoch === epoch &&
        trip.revision >= header.trip.revision
      ) {
        await this.saveHeader({ ...header, trip });
      }
    });
  }

  /** Stores the cursor last, so an interrupted page is fetched again. */
  savePage(accountId: string, page: SyncPage): Promise<void> {
    return this.operations.enqueue(async () => {
      const { trip, epoch, revision } = page;
      const changes = toTripChanges(page);
      const isRestoring = this.getHeader(trip.id)?.isRestoring ?? false;
      await writeRecords(this.storage, getStepPrefix(trip.id), changes.steps);
      await writeRecords(
        this.storage,
        getCommentPrefix(trip.id),
        changes.comments,
      );
      await removeRecords(
        this.storage,
        getStepPrefix(trip.id),
        changes.deletedStepIds,
      );
      await removeRecords(
        this.storage,
        getCommentPrefix(trip.id),
        changes.deletedCommentIds,
      );
      if (isRestoring) {
        await this.removeDeletedSetAsideRecords(trip.id, changes);
      }
      const content = this.getContent(trip.id);
      if (content) {
        this.setContent(trip.id, mergeTripChanges(content, changes));
      }
      await this.saveHeader({
        id: trip.id,
        accountId,
        trip,
        cursor: { epoch, revision },
        hasContent: true,
        isRestoring,
      });
    });
  }

  /** Empties the trip for a new epoch, and first sets aside what `viewer` wrote. */
  beginRestore(tripId: string, epoch: string, viewer: Viewer): Promise<void> {
    return this.operations.enqueue(async () => {
      const header = this.getHeader(tripId);
      if (!header) {
        return;
      }
      const { steps, comments } = await this.readContent(tripId);
      const ownSteps = [...steps.values()].filter(
        step => isAuthor(viewer) && step.authorId === viewer.id,
      );
      const ownComments = [...comments.values()].filter(
        comment => comment.authorRef === viewer.id && steps.has(comment.stepId),
      );
      await writeRecords(this.storage, getSetAsideStepPrefix(tripId), ownSteps);
      await writeRecords(
        this.storage,
        getSetAsideCommentPrefix(tripId),
        ownComments,
      );
      await this.removeContent(tripId);
      await this.saveHeader({
        ...header,
        cursor: { epoch, revision: 0 },
        isRestoring: true,
      });
    });
  }

  readSetAsideSteps(tripId: string): Promise<Step[]> {
    return readRecords(this.storage, getSetAsideStepPrefix(tripId));
  }

  readSetAsideComments(tripId: string): Promise<Comment[]> {
    return readRecords(this.storage, getSetAsideCommentPrefix(tripId));
  }

  finishRestore(tripId: string): Promise<void> {
    return this.operations.enqueue(async () => {
      const header = this.getHeader(tripId);
      await this.removeSetAsideRecords(tripId);
      if (header) {
        await this.saveHeader({ ...header, isRestoring: false });
      }
    });
  }

  /** Removes the header first, since its cursor vouches for the content. */
  removeTrip(tripId: string): Promise<void> {
    return this.operations.enqueue(async () => {
      await removeRecords(this.storage, HEADER_PREFIX, [tripId]);
      this.store.setState(({ headers }) => ({
        headers: omitKey(headers, tripId),
      }));
      await this.removeContent(tripId);
      await this.removeSetAsideRecords(tripId);
    });
  }

  private async readContent(tripId: string): Promise<TripContent> {
    const loadedContent = this.getContent(tripId);
    if (loadedContent) {
      return loadedContent;
    }
    const [steps, comments] = await Promise.all([
      readRecords<Step>(this.storage, getStepPrefix(tripId)),
      readRecords<Comment>(this.storage, getCommentPrefix(tripId)),
    ]);
    const content = { steps: indexById(steps), comments: indexById(comments) };
    this.setContent(tripId, content);
    return content;
  }

  private async removeContent(tripId: string): Promise<void> {
    await removeAllRecords(this.storage, getStepPrefix(tripId));
    await removeAllRecords(this.storage, getCommentPrefix(tripId));
    this.setContent(tripId, EMPTY_TRIP_CONTENT);
  }

  private async removeSetAsideRecords(tripId: string): Promise<void> {
    await removeAllRecords(this.storage, getSetAsideStepPrefix(tripId));
    await removeAllRecords(this.storage, getSetAsideCommentPrefix(tripId));
  }

  /** What the restored server reports as deleted is not missing, so it is not resent. */
  private async removeDeletedSetAsideRecords(
    tripId: string,
    { deletedStepIds, deletedCommentIds }: TripChanges,
  ): Promise<void> {
    const commentIds = (await this.readSetAsideComments(tripId))
      .filter(
        ({ id, stepId }) =>
          deletedCommentIds.includes(id) || deletedStepIds.includes(stepId),
      )
      .map(({ id }) => id);
    await removeRecords(
      this.storage,
      getSetAsideStepPrefix(tripId),
      deletedStepIds,
    );
    await removeRecords(
      this.storage,
      getSetAsideCommentPrefix(tripId),
      commentIds,
    );
  }

  private setContent(tripId: string, content: TripContent): void {
    this.store.setState(({ contents }) => ({
      contents: { ...contents, [tripId]: content },
    }));
  }

  private async saveHeader(header: TripHeader): Promise<void> {
    if (JSON.stringify(header) !== JSON.stringify(this.getHeader(header.id))) {
      await writeRecords(this.storage, HEADER_PREFIX, [header]);
      this.store.setState(({ headers }) => ({
        headers: { ...headers, [header.id]: header },
      }));
    }
  }
}
