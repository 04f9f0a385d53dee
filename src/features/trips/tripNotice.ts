/** What a banner tells the user about a trip or its server. */
export type TripNotice =
  | { type: 'ended' }
  | { type: 'outdated' }
  | { type: 'offline'; unsentStepCount: number }
  | { type: 'failed' }
  | { type: 'refreshFailed'; errorCode: string };

interface TripConditions {
  isEnded?: boolean;
  isOutdated?: boolean;
  isConnected: boolean;
  unsentStepCount?: number;
  hasFailedUpload?: boolean;
  refreshErrorCode?: string;
}

/** Returns the one condition that explains the most, or null. */
export function selectTripNotice(
  conditions: TripConditions,
): TripNotice | null {
  if (conditions.isEnded) {
    return { type: 'ended' };
  }
  if (conditions.isOutdated) {
    return { type: 'outdated' };
  }
  if (!conditions.isConnected) {
    return {
      type: 'offline',
      unsentStepCount: conditions.unsentStepCount ?? 0,
    };
  }
  if (conditions.hasFailedUpload) {
    return { type: 'failed' };
  }
  if (conditions.refreshErrorCode) {
    return { type: 'refreshFailed', errorCode: conditions.refreshErrorCode };
  }
  return null;
}
