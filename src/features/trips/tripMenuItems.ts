import { canManageTrip, isAuthor, type Viewer } from '../../domain/permissions';

/** A capitalised item is the name of the route that it opens. */
export type TripMenuItem =
  | 'Suggestions'
  | 'Stats'
  | 'Coauthors'
  | 'Export'
  | 'EmailUpdates'
  | 'TripEditor'
  | 'refresh'
  | 'forget';

interface MenuConditions {
  viewer: Viewer;
  isEnded: boolean;
  isServerOutdated: boolean;
  isEmailEnabled: boolean;
}

export function listTripMenuItems({
  viewer,
  isEnded,
  isServerOutdated,
  isEmailEnabled,
}: MenuConditions): TripMenuItem[] {
  const items: (TripMenuItem | false)[] = isAuthor(viewer)
    ? [
        !isServerOutdated && 'Suggestions',
        'Stats',
        'Coauthors',
        'Export',
        canManageTrip(viewer) && !isServerOutdated && 'TripEditor',
        'refresh',
      ]
    : [
        !isEnded && 'Export',
        !isEnded && isEmailEnabled && 'EmailUpdates',
        !isEnded && 'refresh',
        'forget',
      ];
  return items.filter(item => item !== false);
}
