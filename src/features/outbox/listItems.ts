import { groupBy } from '../../domain/groupBy';
import type { OutboxEntry } from '../../sync';

export type OutboxListItem =
  | { type: 'trip'; key: string; title: string }
  | {
      type: 'entry';
      key: string;
      entry: OutboxEntry;
      isFirst: boolean;
      isLast: boolean;
    };

/** True when the entry stays until the user acts. */
function needsUserAction({ status }: OutboxEntry): boolean {
  return (
    status === 'failed' || status === 'conflict' || status === 'needsLocation'
  );
}

/** Groups by trip; entries that need the user come first, the rest in send order. */
export function buildListItems(entries: OutboxEntry[]): OutboxListItem[] {
  const sortedEntries = [
    ...entries.filter(needsUserAction),
    ...entries.filter(entry => !needsUserAction(entry)),
  ];
  const entriesByTripId = groupBy(sortedEntries, entry => entry.tripId);

  return [...entriesByTripId].flatMap<OutboxListItem>(
    ([tripId, tripEntries]) => [
      {
        type: 'trip',
        key: `trip/${tripId}`,
        title: tripEntries.at(-1)!.tripTitle,
      },
      ...tripEntries.map((entry, index) => ({
        type: 'entry' as const,
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === tripEntries.length - 1,
      })),
    ],
  );
}
