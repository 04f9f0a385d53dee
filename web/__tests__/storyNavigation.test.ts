import { groupStepsIntoDays } from '../../src/domain/days';
import { findStoryPosition } from '../story/storyNavigation';

function createStep(id, takenAt, mediaIds) {
  const media = mediaIds.map(mediaId => ({ id: mediaId }));
  return { id, takenAt, utcOffsetMinutes: 0, media };
}

const days = groupStepsIntoDays(
  [
    createStep('a', '2026-06-01T09:00:00Z', ['a1', 'a2']),
    createStep('b', '2026-06-02T09:00:00Z', ['b1', 'b2']),
    createStep('c', '2026-06-02T15:00:00Z', []),
    createStep('d', '2026-06-04T09:00:00Z', ['d1']),
  ],
  '2026-06-01',
);

test('moves from the last medium of a step to the next step', () => {
  expect(findStoryPosition(days, 'b', 'b2').neighbors.next.id).toBe('c');
});

test('moves from the end of a day into the next day', () => {
  expect(findStoryPosition(days, 'c').neighbors.next.id).toBe('d1');
});

test('moves back to the last page of the previous day', () => {
  expect(findStoryPosition(days, 'b').neighbors.previous.id).toBe('a2');
});

test('opens a neighbouring day on its first page', () => {
  expect(findStoryPosition(days, 'c').neighbors.previousDay.id).toBe('a1');
});

test('shows the first medium when the current one was deleted', () => {
  expect(findStoryPosition(days, 'b', 'deleted').page.id).toBe('b1');
});

test('finds no position for a deleted step', () => {
  expect(findStoryPosition(days, 'deleted')).toBeNull();
});
