import type { TripStats } from '../../api';
import type { Step } from '../../domain/types';

/** Keeps the followers within reach on a long trip. */
export const TOP_STEP_COUNT = 4;

export type Follower = TripStats['followers'][number];

export interface RankedStep {
  step: Step;
  viewCount: number;
}

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type StatsListItem = { key: string } & (
  | { type: 'stepsTitle' | 'noSteps' | 'followersTitle' | 'noFollowers' }
  | ({ type: 'step' } & RankedStep & RowPosition)
  | ({ type: 'follower'; follower: Follower } & RowPosition)
);

/** Most viewed first, and the newer of equals first. Unsent steps are left out. */
export function rankSteps(
  sortedSteps: Step[],
  stepStats: TripStats['steps'],
): RankedStep[] {
  const viewCounts = new Map(
    stepStats.map(({ stepId, viewCount }) => [stepId, viewCount]),
  );
  return sortedSteps
    .flatMap(step => {
      const viewCount = viewCounts.get(step.id);
      return viewCount === undefined ? [] : { step, viewCount };
    })
    .reverse()
    .sort((first, second) => second.viewCount - first.viewCount);
}

function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

export function buildListItems(
  steps: RankedStep[],
  followers: Follower[],
): StatsListItem[] {
  const stepItems = steps.map<StatsListItem>((ranked, index) => ({
    type: 'step',
    key: ranked.step.id,
    ...ranked,
    ...getRowPosition(index, steps.length),
  }));
  const followerItems = followers.map<StatsListItem>((follower, index) => ({
    type: 'follower',
    key: follower.id,
    follower,
    ...getRowPosition(index, followers.length),
  }));
  return [
    { type: 'stepsTitle', key: 'stepsTitle' },
    ...(steps.length > 0
      ? stepItems
      : [{ type: 'noSteps', key: 'noSteps' } as const]),
    { type: 'followersTitle', key: 'followersTitle' },
    ...(followers.length > 0
      ? followerItems
      : [{ type: 'noFollowers', key: 'noFollowers' } as const]),
  ];
}
