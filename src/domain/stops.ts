import { computeDistanceKm } from './geometry';
import type { Position, Step } from './types';

export const STOP_RADIUS_KM = 1;

type LocatedRecord = Pick<Step, 'id' | 'position'>;

/** The id and position are those of the first step. */
export interface Stop<T extends LocatedRecord = Step> {
  id: string;
  position: Position;
  steps: [T, ...T[]];
}

/**
 * `sortedSteps` must be in `sortSteps` order. A step without a position belongs
 * to no stop. The server applies the same rule; both run stop_vectors.json.
 */
export function groupStepsIntoStops<T extends LocatedRecord>(
  sortedSteps: readonly T[],
): Stop<T>[] {
  const stops: Stop<T>[] = [];
  let currentStop: Stop<T> | undefined;
  for (const step of sortedSteps) {
    const { id, position } = step;
    if (!position) {
      continue;
    }
    if (
      currentStop &&
      computeDistanceKm(currentStop.position, position) <= STOP_RADIUS_KM
    ) {
      currentStop.steps.push(step);
    } else {
      currentStop = { id, position, steps: [step] };
      stops.push(currentStop);
    }
  }
  return stops;
}
