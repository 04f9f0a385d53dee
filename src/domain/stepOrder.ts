export interface OrderedRecord {
  id: string;
  takenAt: string;
}

/** Returns a copy sorted by instant, then id, as the server sorts. */
export function sortSteps<T extends OrderedRecord>(steps: readonly T[]): T[] {
  return steps
    .map(step => ({ step, instantMs: Date.parse(step.takenAt) }))
    .sort(
      (first, second) =>
        first.instantMs - second.instantMs ||
        (first.step.id < second.step.id ? -1 : 1),
    )
    .map(({ step }) => step);
}
