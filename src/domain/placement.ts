import { getLocalTimeMs } from './days';
import type { Capture, CaptureTime } from './metadata/types';
import { sortSteps } from './stepOrder';
import { groupStepsIntoStops } from './stops';
import { createOffsetReferences, resolveCaptureTime } from './timeZones';
import type { Position, Step, Trip, ZonedTime } from './types';

export interface Placement extends ZonedTime {
  position: Position | null;
}

interface PlacementInput {
  /** In the order of the step's media. */
  captures: readonly Capture[];
  currentTime: ZonedTime;
  isTimeManual: boolean;
  /** A position that no medium overrides, or null. */
  manualPosition: Position | null;
  otherSteps: readonly ZonedTime[];
}

/** The first capture with a position and a time; else the first of each. */
export function selectLeadCapture(captures: readonly Capture[]): Capture {
  return (
    captures.find(capture => capture.position && capture.captureTime) ?? {
      position: captures.find(capture => capture.position)?.position ?? null,
      captureTime:
        captures.find(capture => capture.captureTime)?.captureTime ?? null,
    }
  );
}

/** Reads `clockMs` at `position`, or at the offset of `previous` without one. */
export function resolveManualTime(
  clockMs: number,
  position: Position | null,
  previous: ZonedTime,
): ZonedTime {
  const references = createOffsetReferences([previous]);
  return resolveCaptureTime({ type: 'clock', clockMs }, position, references);
}

/** Returns the position and time of a step that has not been sent yet. */
export function derivePlacement(input: PlacementInput): Placement {
  const { captures, currentTime, manualPosition, otherSteps } = input;
  const lead = selectLeadCapture(captures);
  const position = manualPosition ?? lead.position;
  if (input.isTimeManual) {
    const clockMs = getLocalTimeMs(currentTime);
    return { position, ...resolveManualTime(clockMs, position, currentTime) };
  }
  if (!lead.captureTime) {
    const time: CaptureTime = {
      type: 'instant',
      instantMs: Date.parse(currentTime.takenAt),
    };
    const references = createOffsetReferences([currentTime]);
    return { position, ...resolveCaptureTime(time, position, references) };
  }
  const zonedMediaTimes = captures.flatMap(({ captureTime }) =>
    captureTime?.type === 'zoned' ? resolveCaptureTime(captureTime, null) : [],
  );
  const references = createOffsetReferences([
    ...zonedMediaTimes,
    ...otherSteps,
  ]);
  const zonePosition = lead.position ?? position;
  return {
    position,
    ...resolveCaptureTime(lead.captureTime, zonePosition, references),
  };
}

type PlacedStep = Pick<Step, 'id' | 'takenAt' | 'position' | 'placeName'>;

/** Returns the name that another step gives to the stop that `step` would join. */
export function findStopPlaceName(
  step: Omit<PlacedStep, 'placeName'>,
  otherSteps: readonly PlacedStep[],
): string | null {
  const unnamedStep = { ...step, placeName: null };
  const stop = groupStepsIntoStops(
    sortSteps<PlacedStep>([...otherSteps, unnamedStep]),
  ).find(({ steps }) => steps.includes(unnamedStep));
  return stop?.steps.find(({ placeName }) => placeName)?.placeName ?? null;
}

/** Returns the last located step before `stepId` in `sortedSteps`. */
export function findPreviousLocatedStep<T extends PlacedStep>(
  sortedSteps: readonly T[],
  stepId: string,
): T | null {
  const index = sortedSteps.findIndex(step => step.id === stepId);
  const earlierSteps = sortedSteps.slice(0, Math.max(index, 0));
  return earlierSteps.filter(step => step.position).pop() ?? null;
}

/** Returns the trip whose dates contain or are nearest to `date`; a later start wins a tie. */
export function findTripForDate<T extends Pick<Trip, 'startDate' | 'endDate'>>(
  trips: readonly T[],
  date: string,
): T | undefined {
  const dateMs = Date.parse(date);
  const getDistanceMs = ({ startDate, endDate }: T): number =>
    Math.max(
      0,
      Date.parse(startDate) - dateMs,
      endDate ? dateMs - Date.parse(endDate) : 0,
    );
  return [...trips].sort(
    (first, second) =>
      getDistanceMs(first) - getDistanceMs(second) ||
      Date.parse(second.startDate) - Date.parse(first.startDate),
  )[0];
}
