import { createOutboxEntryFixture } from '../../../../dev/testing/outboxFixtures';
import { summarizeUnsentWork } from '../unsentSummary';

test('counts each kind of unsent work', () => {
  const entries = [
    { operation: 'deleteStep' },
    { operation: 'uploadMedia', media: { kind: 'video' } },
    { operation: 'uploadMedia', media: { kind: 'photo' } },
    { operation: 'uploadMedia', media: { kind: 'photo' } },
    { operation: 'createStep' },
  ].map(createOutboxEntryFixture);

  expect(summarizeUnsentWork(entries)).toBe(
    '1 step, 2 photos, 1 video, 1 change',
  );
});
