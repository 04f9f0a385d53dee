import { getDeviceDate } from '../../src/domain/days';
import type { Trip } from '../../src/domain/types';
import { formatTripDates } from '../../src/i18n/journalLabels';
import { ExpandableText } from './ExpandableText';
import { formatAuthorNames } from './formatAuthorNames';
import { OpenInAppLink } from './OpenInAppLink';

const DESCRIPTION_EXCERPT_LENGTH = 120;

/** In a wide window the names, dates and link are in the header instead. */
export function TripIntro({ trip }: { trip: Trip }) {
  return (
    <>
      <div className="intro">
        <p>
          <b>{formatAuthorNames(trip)}</b>
          {formatTripDates(trip, getDeviceDate())}
        </p>
        <OpenInAppLink variant="text" />
      </div>
      {trip.description && (
        <ExpandableText
          className="description"
          text={trip.description}
          maxLength={DESCRIPTION_EXCERPT_LENGTH}
        />
      )}
    </>
  );
}
