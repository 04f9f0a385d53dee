import { createOutboxEntryFixture } from '../../../../dev/testing/outboxFixtures';
import { buildListItems } from '../listItems';

function getKeys(entries) {
  return buildListItems(entries.map(createOutboxEntryFixture)).map(
    item => item.key,
  );
}

test('groups entries under their trip in send order', () => {
  const keys = getKeys([
    { id: 'first', tripId: 'alps' },
    { id: 'second', tripId: 'japan' },
    { id: 'third', tripId: 'alps' },
  ]);

  expect(keys).toEqual(['trip/alps', 'first', 'third', 'trip/japan', 'second']);
});

test('lists entries that need the user first', () => {
  const keys = getKeys([
    { id: 'waiting', status: 'waiting' },
    { id: 'failed', status: 'failed' },
  ]);

  expect(keys).toEqual(['trip/trip-1', 'failed', 'waiting']);
});
