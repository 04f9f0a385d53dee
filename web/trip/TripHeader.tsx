import './TripHeader.css';

import { getDeviceDate } from '../../src/domain/days';
import { countTripDays } from '../../src/domain/tripSummary';
import type { Trip } from '../../src/domain/types';
import { formatTripDates, joinLabels } from '../../src/i18n/journalLabels';
import { Landscape } from '../components/Landscape';
import { buildMediaUrl } from '../data/pageData';
import { FollowButton } from '../follow/FollowButton';
import { t } from '../strings';
import { formatAuthorNames } from './formatAuthorNames';
import { OpenInAppLink } from './OpenInAppLink';

function TripTotals({ trip }: { trip: Trip }) {
  const { stepCount } = trip;
  const dayCount = countTripDays(trip, getDeviceDate());
  const totals = [
    { value: dayCount, unit: t('reader:totals.days', { count: dayCount }) },
    { value: stepCount, unit: t('reader:totals.steps', { count: stepCount }) },
    { value: Math.round(trip.distanceKm), unit: t('reader:totals.distance') },
  ].filter(({ value }) => value > 0);
  return (
    <p className="totals">
      {totals.map(({ value, unit }) => (
        <span key={unit}>
          <b>{value.toLocaleString()}</b> {unit}
        </span>
      ))}
      {totals.length === 0 && t('trips:list.upcoming')}
    </p>
  );
}

/** server/reader/templates/reader/trip_page.html holds the same cover and title. */
export function TripHeader({ trip }: { trip: Trip }) {
  const { coverMediaId, coverColor } = trip;
  return (
    <header className="trip-header">
      <div
        className="cover"
        style={{ backgroundColor: coverColor ?? undefined }}
      >
        {coverMediaId ? (
          <picture>
            <source
              media="(min-width: 900px)"
              srcSet={buildMediaUrl(coverMediaId, 'preview')}
            />
            <img src={buildMediaUrl(coverMediaId, 'thumbnail')} alt="" />
          </picture>
        ) : (
          <Landscape />
        )}
        <p className="brand">{t('appName')}</p>
      </div>
      <div className="trip-header__title">
        <h1>{trip.title}</h1>
        <p>
          {joinLabels(
            formatAuthorNames(trip),
            formatTripDates(trip, getDeviceDate()),
          )}
        </p>
      </div>
      <TripTotals trip={trip} />
      <div className="trip-header__actions">
        <OpenInAppLink variant="secondary" />
        <FollowButton />
      </div>
    </header>
  );
}
