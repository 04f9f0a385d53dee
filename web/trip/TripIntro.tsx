import { getDeviceDate } from '../../src/domain/days';
import { buildFollowAppLink } from '../../src/domain/links';
import type { Trip } from '../../src/domain/types';
import { formatTripDates } from '../../src/i18n/journalLabels';
import { shareUrl } from '../data/pageData';
import { t } from '../strings';
import { ExpandableText } from './ExpandableText';

const DESCRIPTION_EXCERPT_LENGTH = 120;

/** "Lea and Jonas" */
export function formatAuthorNames(trip: Trip): string {
  const names = trip.authors
    .filter(author => author.isActive)
    .map(author => author.name);
  return new Intl.ListFormat(document.documentElement.lang).format(names);
}

export function OpenInAppLink({ className }: { className: string }) {
  return (
    <a className={className} href={buildFollowAppLink(shareUrl)}>
      {t('reader:openInApp')}
    </a>
  );
}

/** In a wide window the names, dates and link are in the header instead. */
export function TripIntro({ trip }: { trip: Trip }) {
  return (
    <>
      <div className="intro">
        <p>
          <b>{formatAuthorNames(trip)}</b>
          {formatTripDates(trip, getDeviceDate())}
        </p>
        <OpenInAppLink className="button button--text" />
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
