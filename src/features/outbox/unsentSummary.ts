import { i18n } from '../../i18n';
import type { OutboxEntry } from '../../sync';

const CATEGORIES = [
  'trips',
  'steps',
  'photos',
  'videos',
  'comments',
  'changes',
] as const;

function getCategory(entry: OutboxEntry): (typeof CATEGORIES)[number] {
  switch (entry.operation) {
    case 'saveTrip':
      return 'trips';
    case 'createStep':
      return 'steps';
    case 'uploadMedia':
      return entry.media?.kind === 'video' ? 'videos' : 'photos';
    case 'comment':
      return 'comments';
    default:
      return 'changes';
  }
}

/** For example "2 steps, 5 photos, 1 comment". */
export function summarizeUnsentWork(entries: OutboxEntry[]): string {
  return CATEGORIES.flatMap(category => {
    const count = entries.filter(
      entry => getCategory(entry) === category,
    ).length;
    return count > 0 ? [i18n.t(`outbox:unsent.${category}`, { count })] : [];
  }).join(', ');
}
