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
  const tripTitles = new Map(
    sortedEntries.map(entry => [entry.tripId, entry.tripTitle]),
  );

  return [...tripTitles].flatMap<OutboxListItem>(([tripId, title]) => [
    { type: 'trip', key: `trip/${tripId}`, title },
    ...sortedEntries
      .filter(entry => entry.tripId === tripId)
      .map((entry, index, tripEntries) => ({
        type: 'entry' as const,
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === tripEntries.length - 1,
      })),
  ]);
}
