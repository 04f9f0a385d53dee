import { createMediaFixture, createStepFixture } from '../../../dev/fixtures';
import {
  buildStoryPages,
  chooseResizeMode,
  createExcerpt,
} from '../storyPages';

function createStep(id, media) {
  return createStepFixture({ id, media: media.map(createMediaFixture) });
}

function listPageIds(steps) {
  const day = { date: '2026-06-09', dayNumber: 9, steps };
  return buildStoryPages(day).map(page => page.id);
}

test('pages run through all media of the day, step after step', () => {
  expect(
    listPageIds([
      createStep('morning', [{ id: 'a' }, { id: 'b' }]),
      createStep('evening', [{ id: 'c' }]),
    ]),
  ).toEqual(['a', 'b', 'c']);
});

test('a step without media gets a text page', () => {
  expect(listPageIds([createStep('note', [])])).toEqual(['note']);
});

test('a rejected medium gets no page', () => {
  const media = [{ id: 'a', processingState: 'failed' }, { id: 'b' }];
  expect(listPageIds([createStep('morning', media)])).toEqual(['b']);
});

test.each([
  ['a 3:4 portrait', 3000, 4000, 'cover'],
  ['a 9:16 video', 1080, 1920, 'cover'],
  ['a square', 2000, 2000, 'contain'],
  ['a landscape', 4000, 3000, 'contain'],
  ['a vertical panorama', 1000, 6000, 'contain'],
  ['an unmeasured file', null, null, 'contain'],
])('%s on a phone', (_name, width, height, expectedMode) => {
  expect(chooseResizeMode({ width, height }, { width: 390, height: 844 })).toBe(
    expectedMode,
  );
});

test.each([
  ['Lemon\n\ngranita', 'Lemon granita', false],
  ['Lemon granita, then a swim', 'Lemon granita', true],
  ['🍋'.repeat(20), '🍋'.repeat(15), true],
])('the 15-character excerpt of %j is %j', (fullText, text, isTruncated) => {
  expect(createExcerpt(fullText, 15)).toEqual({ text, isTruncated });
});
