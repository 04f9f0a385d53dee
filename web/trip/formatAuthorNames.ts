import { listActiveAuthors } from '../../src/domain/tripSummary';
import type { Trip } from '../../src/domain/types';

/** "Lea and Jonas" */
export function formatAuthorNames(trip: Trip): string {
  const names = listActiveAuthors(trip).map(author => author.name);
  return new Intl.ListFormat(document.documentElement.lang).format(names);
}
