import { createNotificationFixture } from '../../../../dev/testing/notificationFixtures';
import { buildSystemNotifications, BURST_WINDOW_MS } from '../grouping';

const START_MS = Date.parse('2026-06-12T12:00:00Z');

function createEntry(name, overrides = {}, delayMs = 0) {
  return createNotificationFixture({
    id: name,
    stepId: name,
    placeName: name,
    createdAt: new Date(START_MS + delayMs).toISOString(),
    ...overrides,
  });
}

function createComment(commentText) {
  return createEntry(commentText, {
    type: 'new_comment',
    placeName: 'Rome',
    actorName: 'Mia',
    commentId: commentText,
    commentText,
  });
}

test('names the author and the place of a single step', () => {
  expect(buildSystemNotifications([createEntry('Rome')], [])).toMatchObject([
    { title: 'Alps to Sicily', body: 'Jonas added Rome', isSilent: false },
  ]);
});

test('words a step without a place name', () => {
  const message = createEntry('Rome', { placeName: null });

  expect(buildSystemNotifications([message], [])[0].body).toBe(
    'Jonas added a step',
  );
});

test('a group of steps opens its first step', () => {
  const messages = [createEntry('Rome'), createEntry('Naples')];

  expect(buildSystemNotifications(messages, [])).toMatchObject([
    { body: 'Jonas added 2 steps', target: { stepId: 'Rome' } },
  ]);
});

test('names no author for steps by several', () => {
  const messages = [
    createEntry('Rome'),
    createEntry('Naples', { actorName: 'Lea' }),
  ];

  expect(buildSystemNotifications(messages, [])[0].body).toBe('2 new steps');
});

test('a group of comments quotes and opens the latest', () => {
  const messages = [createComment('Wow'), createComment('Miss you')];

  expect(buildSystemNotifications(messages, [])).toMatchObject([
    {
      title: '2 new comments in Alps to Sicily',
      body: 'Mia: Miss you',
      target: { commentId: 'Miss you' },
    },
  ]);
});

test('keeps trips, and steps and comments, apart', () => {
  const messages = [
    createEntry('Rome'),
    createEntry('Skye', { tripId: 'trip-2' }),
    createComment('Wow'),
  ];

  const ids = buildSystemNotifications(messages, []).map(({ id }) => id);

  expect(new Set(ids).size).toBe(3);
});

describe('a later batch', () => {
  function buildAfter(earlier, delayMs) {
    const message = createEntry('Naples', {}, delayMs);
    return buildSystemNotifications([message], [message, earlier])[0];
  }

  test('counts the earlier steps of its burst, without a second sound', () => {
    expect(buildAfter(createEntry('Rome'), BURST_WINDOW_MS)).toMatchObject({
      body: 'Jonas added 2 steps',
      isSilent: true,
    });
  });

  test('starts anew after the burst window', () => {
    expect(buildAfter(createEntry('Rome'), BURST_WINDOW_MS + 1)).toMatchObject({
      body: 'Jonas added Naples',
      isSilent: false,
    });
  });

  test('does not count a step that was read', () => {
    expect(buildAfter(createEntry('Rome', { read: true }), 1).body).toBe(
      'Jonas added Naples',
    );
  });
});
