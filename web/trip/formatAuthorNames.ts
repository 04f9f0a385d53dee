import type { Trip } from '../../src/domain/types';

/** "Lea and Jonas" */
export function formatAuthorNames(trip: Trip): string {
  const names = trip.authors
    .filter(author => author.isActive)
    .map(author => author.name);
  return new Intl.ListFormat(document.documentElement.lang).format(names);
}
