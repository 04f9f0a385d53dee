import { createStepFixture } from '../../../../dev/fixtures/builders';
import { rankSteps } from '../listItems';

const STEPS = ['first', 'second', 'third'].map(id => createStepFixture({ id }));

function listRankedIds(viewCounts) {
  const stepStats = Object.entries(viewCounts).map(([stepId, viewCount]) => ({
    stepId,
    viewCount,
  }));
  return rankSteps(STEPS, stepStats).map(({ step }) => step.id);
}

test('ranks the most viewed step first', () => {
  expect(listRankedIds({ first: 2, second: 9, third: 1 })).toEqual([
    'second',
    'first',
    'third',
  ]);
});

test('ranks the newer of two equally viewed steps first', () => {
  expect(listRankedIds({ first: 1, second: 1, third: 0 })).toEqual([
    'second',
    'first',
    'third',
  ]);
});

test('leaves out steps that only the phone or only the server has', () => {
  expect(listRankedIds({ first: 1, deleted: 5 })).toEqual(['first']);
});
