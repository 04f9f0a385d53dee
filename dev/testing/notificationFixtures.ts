import type { AppNotification } from '../../src/sync';

export function createNotificationFixture(
  overrides: Partial<AppNotification> = {},
): AppNotification {
  return {
    id: 'notification-1',
    type: 'new_step',
    tripId: 'trip-1',
    stepId: 'step-1',
    commentId: null,
    read: false,
    createdAt: '2026-06-12T12:00:00Z',
    actorName: 'Jonas',
    tripTitle: 'Alps to Sicily',
    placeName: 'Rome',
    commentText: null,
    coverMediaId: null,
    ...overrides,
  };
}
