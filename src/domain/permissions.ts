import type { Comment, Step, TripRole } from './types';

export interface Viewer {
  role: TripRole;
  /** The user id or follower id; null for a link reader. */
  id: string | null;
}

export function isAuthor(viewer: Viewer): boolean {
  return viewer.role === 'owner' || viewer.role === 'coauthor';
}

export function canAddStep(viewer: Viewer): boolean {
  return isAuthor(viewer);
}

/** Covers editing and deleting the trip, its link, invites and removals. */
export function canManageTrip(viewer: Viewer): boolean {
  return viewer.role === 'owner';
}

export function canEditStep(
  viewer: Viewer,
  step: Pick<Step, 'authorId'>,
): boolean {
  return (
    viewer.role === 'owner' ||
    (viewer.role === 'coauthor' && step.authorId === viewer.id)
  );
}

export function canDeleteComment(
  viewer: Viewer,
  comment: Pick<Comment, 'authorRef'>,
): boolean {
  return isAuthor(viewer) || comment.authorRef === viewer.id;
}
