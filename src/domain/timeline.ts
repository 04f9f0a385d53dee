import { type Day, groupStepsIntoDays } from './days';
import { computeBounds, computeRouteDistanceKm, unwrapRoute } from './geometry';
import { sortSteps } from './stepOrder';
import { groupStepsIntoStops, type Stop } from './stops';
import type { Bounds, Position, Step } from './types';

export interface TimelineEntry {
  step: Step;
  day: Day;
  dayIndex: number;
}

/** Everything that the map, the step list and the story derive from the steps. */
export interface Timeline {
  days: Day[];
  /** Every step in reading order: by local date, then instant. */
  entries: TimelineEntry[];
  stops: Stop[];
  /** One unwrapped position per stop. */
  route: Position[];
  bounds: Bounds | null;
  distanceKm: number;
}

export function buildTimeline(
  steps: readonly Step[],
  startDate: string,
): Timeline {
  const sortedSteps = sortSteps(steps);
  const days = groupStepsIntoDays(sortedSteps, startDate);
  const stops = groupStepsIntoStops(sortedSteps);
  const route = unwrapRoute(stops.map(stop => stop.position));
  return {
    days,
    entries: days.flatMap((day, dayIndex) =>
      day.steps.map(step => ({ step, day, dayIndex })),
    ),
    stops,
    route,
    bounds: computeBounds(route),
    distanceKm: computeRouteDistanceKm(route),
  };
}

/** Returns -1 when the timeline has no step `stepId`. */
export function findEntryIndex(
  timeline: Timeline,
  stepId: string | null | undefined,
): number {
  return timeline.entries.findIndex(entry => entry.step.id === stepId);
}

/** Returns -1 when step `stepId` is missing or has no position. */
export function findStopIndex(timeline: Timeline, stepId: string): number {
  return timeline.stops.findIndex(stop =>
    stop.steps.some(step => step.id === stepId),
  );
}
