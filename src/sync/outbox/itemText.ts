import type { OutboxItem } from './items';

export function getUnsentText(item: OutboxItem): string | null {
  switch (item.operation) {
    case 'createStep':
      return item.fields.text || null;
    case 'updateStep':
      return item.changes.text || null;
    case 'comment':
      return item.text;
    default:
      return null;
  }
}

export function getItemLabel(item: OutboxItem): string | null {
  switch (item.operation) {
    case 'saveTrip':
      return item.fields.title;
    case 'createStep':
      return item.fields.placeName || getUnsentText(item);
    case 'updateStep':
      return item.changes.placeName || getUnsentText(item);
    default:
      return getUnsentText(item);
  }
}
