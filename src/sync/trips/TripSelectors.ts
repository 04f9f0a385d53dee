import type { ApiError } from '../../api';
import { groupBy } from '../../domain/groupBy';
import { isAuthor } from '../../domain/permissions';
import { sortSteps } from '../../domain/stepOrder';
import type { Comment, Step, Trip } from '../../domain/types';
import type { Identity } from '../accounts/Accounts';
import type { SyncContext } from '../context';
import {
  filterItems,
  getMediaKind,
  isNewTrip,
  isStepWrite,
} from '../outbox/items';
import type { OutboxSelectors } from '../outbox/OutboxSelectors';
import type { TripListEntry, TripState } from '../types';
import { Memo } from '../util/Memo';
import { applyStepWrites, applyTripWrites } from './applyWrites';
import { compareStrings, sortComments } from './tripContent';

const LOADING: TripState = { status: 'loading' };
const MISSING: TripState = { status: 'missing' };
const NO_COMMENTS: Comment[] = [];

/** The trip cache with the outbox applied on top. Unchanged results keep their identity. */
export class TripSelectors {
  private readonly memo = new Memo();

  constructor(
    private readonly context: SyncContext,
    private readonly outboxSelectors: OutboxSelectors,
    private readonly getSyncError: (tripId: string) => ApiError | null,
  ) {}

  listEntries(group: 'authored' | 'followed'): TripListEntry[] {
    const { outbox, tripCache } = this.context;
    return this.memo.getValue(
      `list/${group}`,
      [tripCache.store.getState(), this.outboxSelectors.getStatuses()],
      () => {
        const tripIds = new Set([
          ...Object.keys(tripCache.store.getState().headers),
          ...outbox
            .getItems()
            .filter(isNewTrip)
            .map(item => item.tripId),
        ]);
        return [...tripIds]
          .flatMap(tripId => this.getEntry(tripId) ?? [])
          .filter(entry => isAuthor(entry.viewer) === (group === 'authored'))
          .sort(
            ({ trip: left }, { trip: right }) =>
              compareStrings(right.startDate, left.startDate) ||
              compareStrings(left.id, right.id),
          );
      },
    );
  }

  getEntry(tripId: string): TripListEntry | null {
    const header = this.context.tripCache.getHeader(tripId);
    return this.memo.getValue(
      `entry/${tripId}`,
      [header, ...this.getContentInputs(tripId)],
      () => {
        const items = this.outboxSelectors.getTripItems(tripId);
        const identity = this.context.accounts.getIdentity(
          header?.accountId ?? items[0]?.accountId,
        );
        const trip = identity && this.getTrip(tripId, identity);
        return (
          trip && {
            trip,
            viewer: identity.viewer,
            isEnded: !isAuthor(identity.viewer) && identity.isRefused,
            serverUrl: identity.serverUrl,
            sync: this.memo.stabilizeValue(
              `sync/${tripId}`,
              this.outboxSelectors.summarizeItems(items),
            ),
          }
        );
      },
    );
  }

  getTripState(tripId: string): TripState {
    const { tripCache } = this.context;
    if (!tripCache.getContent(tripId)) {
      return LOADING;
    }
    const entry = this.getEntry(tripId);
    if (!entry) {
      return MISSING;
    }
    const { trip, viewer, isEnded } = entry;
    const steps = this.listSteps(tripId);
    const error = this.getSyncError(tripId);
    const isUnknown =
      tripCache.getHeader(tripId)?.hasContent === false &&
      trip.stepCount > 0 &&
      steps.length === 0;
    let state: TripState = {
      status: 'ready',
      trip,
      steps,
      viewer,
      isEnded,
      refreshError: isEnded ? null : error,
    };
    if (isUnknown) {
      state = error ? { status: 'error', error } : LOADING;
    }
    return this.memo.stabilizeValue(`state/${tripId}`, state);
  }

  getStep(tripId: string, stepId: string): Step | null {
    const cachedStep = this.context.tripCache
      .getContent(tripId)
      ?.steps.get(stepId);
    const items = this.outboxSelectors.getStepItems(stepId);
    if (items[0]?.tripId !== tripId) {
      return cachedStep ?? null;
    }
    const { state: syncState } = this.outboxSelectors.summarizeItems(items);
    return this.memo.getValue(
      `step/${stepId}`,
      [cachedStep, syncState, ...items],
      () => {
        const step = applyStepWrites(cachedStep, items);
        if (!step) {
          return null;
        }
        const media = step.media.map(medium =>
          this.memo.stabilizeValue(`medium/${medium.id}`, medium),
        );
        return {
          ...step,
          syncState,
          media: this.memo.stabilizeValue(`media/${stepId}`, media),
        };
      },
    );
  }

  listComments(tripId: string, stepId: string): Comment[] {
    const comments = this.context.tripCache.getContent(tripId)?.comments;
    const commentsByStepId = this.memo.getValue(
      `comments/${tripId}`,
      [comments, this.outboxSelectors.getStatuses()],
      () => groupBy(this.listAllComments(tripId), comment => comment.stepId),
    );
    return this.memo.stabilizeValue(
      `stepComments/${stepId}`,
      commentsByStepId.get(stepId) ?? NO_COMMENTS,
    );
  }

  /** Counts the comments of the steps that are not deleted. */
  countComments(tripId: string): number {
    const inputs = [
      this.context.tripCache.getContent(tripId),
      this.outboxSelectors.getStatuses(),
    ];
    return this.memo.getValue(
      `commentCount/${tripId}`,
      inputs,
      () =>
        this.listAllComments(tripId).filter(({ stepId }) =>
          this.getStep(tripId, stepId),
        ).length,
    );
  }

  private listSteps(tripId: string): Step[] {
    return this.memo.getValue(
      `steps/${tripId}`,
      this.getContentInputs(tripId),
      () => {
        const cachedSteps = this.context.tripCache.getContent(tripId)?.steps;
        const stepItems = this.outboxSelectors
          .getTripItems(tripId)
          .filter(isStepWrite);
        const changedIds = new Set(
          stepItems.flatMap(item => item.stepId ?? []),
        );
        const sortedCachedSteps = this.memo.getValue(
          `cachedSteps/${tripId}`,
          [cachedSteps],
          () => sortSteps([...(cachedSteps?.values() ?? [])]),
        );
        if (changedIds.size === 0) {
          return sortedCachedSteps;
        }
        return sortSteps([
          ...sortedCachedSteps.filter(step => !changedIds.has(step.id)),
          ...[...changedIds].flatMap(
            stepId => this.getStep(tripId, stepId) ?? [],
          ),
        ]);
      },
    );
  }

  private getTrip(tripId: string, identity: Identity): Trip | null {
    const { tripCache } = this.context;
    const header = tripCache.getHeader(tripId);
    const items = this.outboxSelectors.getTripItems(tripId);
    const tripItems = items.filter(item => item.recordId === tripId);
    const trip = this.memo.getValue(
      `savedTrip/${tripId}`,
      [header?.trip, identity.name, ...tripItems],
      () => applyTripWrites(header?.trip, tripItems, identity),
    );
    if (!trip) {
      return null;
    }
    const cachedSteps = tripCache.getContent(tripId)?.steps;
    const isCached = (item: { stepId: string }) =>
      cachedSteps?.has(item.stepId);
    const addedCount = filterItems(items, 'createStep').filter(
      item => !isCached(item),
    ).length;
    const deletedCount = filterItems(items, 'deleteStep').filter(
      isCached,
    ).length;
    const firstPhoto = filterItems(items, 'uploadMedia').find(
      item => getMediaKind(item) === 'photo',
    );
    return this.memo.stabilizeValue(`trip/${tripId}`, {
      ...trip,
      stepCount: Math.max(0, trip.stepCount + addedCount - deletedCount),
      coverMediaId: trip.coverMediaId ?? firstPhoto?.recordId ?? null,
    });
  }

  private listAllComments(tripId: string): Comment[] {
    const cachedComments = this.context.tripCache.getContent(tripId)?.comments;
    const items = this.outboxSelectors.getTripItems(tripId);
    const deletedIds = new Set(
      filterItems(items, 'deleteComment').map(item => item.recordId),
    );
    const pendingComments = filterItems(items, 'comment').flatMap(item => {
      const identity = this.context.accounts.getIdentity(item.accountId);
      if (!identity || cachedComments?.has(item.recordId)) {
        return [];
      }
      return this.memo.stabilizeValue<Comment>(`comment/${item.recordId}`, {
        id: item.recordId,
        stepId: item.stepId,
        authorKind: isAuthor(identity.viewer) ? 'user' : 'follower',
        authorRef: identity.viewer.id ?? '',
        authorName: identity.name,
        text: item.text,
        createdAt: item.createdAt,
        syncState: this.outboxSelectors.summarizeItems([item]).state,
      });
    });
    return [
      ...sortComments(cachedComments?.values() ?? []),
      ...pendingComments,
    ].filter(({ id }) => !deletedIds.has(id));
  }

  /** The statuses change with the outbox, the identities and the network. */
  private getContentInputs(tripId: string): unknown[] {
    return [
      this.context.tripCache.getContent(tripId)?.steps,
      this.outboxSelectors.getStatuses(),
    ];
  }
}
