import type { OutboxEntry } from '../../src/sync';

export function createOutboxEntryFixture(
  overrides: Partial<OutboxEntry> = {},
): OutboxEntry {
  return {
    id: 'entry-1',
    operation: 'createStep',
    status: 'waiting',
    failureCode: null,
    nextAttemptAtMs: null,
    isAuthored: true,
    tripId: 'trip-1',
    tripTitle: 'Alps to Sicily',
    stepId: 'step-1',
    text: 'Florence',
    unsentText: null,
    media: null,
    ...overrides,
  };
}
