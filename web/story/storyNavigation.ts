import type { Day } from '../../src/domain/days';
import { buildStoryPages, type StoryPage } from '../../src/domain/storyPages';

export type Direction = 'previous' | 'next' | 'previousDay' | 'nextDay';

export interface StoryPosition {
  day: Day;
  /** All pages of `day`. */
  pages: StoryPage[];
  page: StoryPage;
  /** `previous` and `next` continue into the neighbouring days. */
  neighbors: Record<Direction, StoryPage | undefined>;
  previousDay: Day | undefined;
  nextDay: Day | undefined;
}

/** Returns null when no day holds `stepId`. An unknown `mediaId` gives the step's first page. */
export function findStoryPosition(
  days: readonly Day[],
  stepId: string,
  mediaId?: string,
): StoryPosition | null {
  const dayIndex = days.findIndex(({ steps }) =>
    steps.some(step => step.id === stepId),
  );
  const day = days[dayIndex];
  if (!day) {
    return null;
  }
  const pages = buildStoryPages(day);
  const stepPages = pages.filter(({ step }) => step.id === stepId);
  const page = stepPages.find(({ id }) => id === mediaId) ?? stepPages[0]!;
  const pageIndex = pages.indexOf(page);

  const previousDay = days[dayIndex - 1];
  const nextDay = days[dayIndex + 1];
  const earlierPages = previousDay ? buildStoryPages(previousDay) : [];
  const laterPages = nextDay ? buildStoryPages(nextDay) : [];
  return {
    day,
    pages,
    page,
    previousDay,
    nextDay,
    neighbors: {
      previous: pages[pageIndex - 1] ?? earlierPages[earlierPages.length - 1],
      next: pages[pageIndex + 1] ?? laterPages[0],
      previousDay: earlierPages[0],
      nextDay: laterPages[0],
    },
  };
}
