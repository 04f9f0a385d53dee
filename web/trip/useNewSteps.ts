import { useEffect, useMemo, useState } from 'react';

import type { TimelineEntry } from '../../src/domain/timeline';
import { useTripStore } from '../data/tripStore';

/**
 * `newIndexes` are the entries created since the last visit. `unseenIndexes`
 * are those of them that have not been between `startIndex` and `endIndex`.
 */
export function useNewSteps(
  entries: TimelineEntry[],
  startIndex: number,
  endIndex: number,
) {
  const newSinceMs = useTripStore(state => state.newSinceMs ?? Infinity);
  const [seenStepIds, setSeenStepIds] = useState(new Set<string>());
  const newIndexes = useMemo(
    () =>
      entries.flatMap(({ step }, index) =>
        Date.parse(step.createdAt) > newSinceMs ? [index] : [],
      ),
    [entries, newSinceMs],
  );
  const unseenIndexes = useMemo(
    () => newIndexes.filter(index => !seenStepIds.has(entries[index]!.step.id)),
    [entries, newIndexes, seenStepIds],
  );

  useEffect(() => {
    const visibleIds = unseenIndexes
      .filter(index => index >= startIndex && index <= endIndex)
      .map(index => entries[index]!.step.id);
    if (visibleIds.length > 0) {
      setSeenStepIds(ids => new Set([...ids, ...visibleIds]));
    }
  }, [entries, startIndex, endIndex, unseenIndexes]);

  return { newIndexes, unseenIndexes };
}
