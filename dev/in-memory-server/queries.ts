import { sortSteps } from '../../src/domain/stepOrder';
import {
  listRows,
  type Database,
  type MediaRow,
  type StepRow,
  type TripRow,
  type FollowerRow,
} from './database';

export function listMedia(database: Database, stepId: string): MediaRow[] {
  return listRows(
    database.media,
    row => row.stepId === stepId && !row.isDeleted,
  ).sort(
    (left, right) => left.order - right.order || (left.id < right.id ? -1 : 1),
  );
}

export function findCoverMediaId(
  database: Database,
  steps: { id: string }[],
): string | null {
  for (const step of steps) {
    const cover = listMedia(database, step.id).find(
      media => media.processingState === 'ready',
    );
    if (cover) {
      return cover.id;
    }
  }
  return null;
}

export function listSteps(database: Database, tripId: string): StepRow[] {
  return sortSteps(
    listRows(database.steps, row => row.tripId === tripId && !row.isDeleted),
  );
}

export function listFollowers(
  database: Database,
  trip: TripRow,
): FollowerRow[] {
  return listRows(
    database.followers,
    row => row.shareToken === trip.shareToken && !row.isRemoved,
  );
}
