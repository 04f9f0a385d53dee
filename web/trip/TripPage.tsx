import './TripPage.css';

import { Suspense, useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { buildTimeline } from '../../src/domain/timeline';
import { joinLabels } from '../../src/i18n/journalLabels';
import { Button } from '../components/Button';
import { describeError } from '../components/ErrorText';
import { Message } from '../components/Message';
import { refreshAll } from '../data/refresh';
import { useRouteStore } from '../data/routeStore';
import { useTripStore } from '../data/tripStore';
import { RouteMap, Story } from '../lazyComponents';
import { t } from '../strings';
import { StepList } from './StepList';
import { TripHeader } from './TripHeader';
import { TripIntro } from './TripIntro';

export function TripPage() {
  const trip = useTripStore(state => state.trip);
  const steps = useTripStore(state => state.content.steps);
  const syncError = useTripStore(state => state.syncError);
  const isComplete = useTripStore(state => state.isComplete);
  const story = useRouteStore(state => state.story);
  const [currentStepId, setCurrentStepId] = useState<string | null>(null);
  const timeline = useMemo(
    () => buildTimeline([...steps.values()], trip.startDate),
    [steps, trip.startDate],
  );
  const hasSteps = timeline.entries.length > 0;
  // A map that followed every sync page would download tiles and pins for each.
  const isMapDue = isComplete || syncError !== null;
  const placeName = story && (steps.get(story.stepId)?.placeName ?? null);

  useEffect(() => {
    const title = joinLabels(placeName, trip.title);
    document.title = t('reader:pageTitle', { title });
  }, [placeName, trip.title]);

  return (
    <div className="trip">
      <TripHeader trip={trip} />
      <main className="trip__journal">
        <TripIntro trip={trip} />
        {hasSteps ? (
          <StepList
            trip={trip}
            entries={timeline.entries}
            onCurrentStepChange={setCurrentStepId}
          />
        ) : (
          <div className="card">
            <Message
              title={t('trips:view.followerEmpty.title')}
              message={t('trips:view.followerEmpty.message')}
            />
          </div>
        )}
        {syncError && (
          <div className="banner banner--floating" role="alert">
            <p>{describeError(syncError)}</p>
            <Button variant="text" onClick={refreshAll}>
              {t('actions.retry')}
            </Button>
          </div>
        )}
      </main>
      <aside className="trip__map" aria-label={t('reader:map.label')}>
        {/* The journal stays readable when the map's code fails to load. */}
        <ErrorBoundary fallback={null}>
          <Suspense>
            {isMapDue && (
              <RouteMap timeline={timeline} currentStepId={currentStepId} />
            )}
          </Suspense>
        </ErrorBoundary>
      </aside>
      {story && (
        <Suspense fallback={<div className="loading-overlay" />}>
          <Story trip={trip} timeline={timeline} route={story} />
        </Suspense>
      )}
    </div>
  );
}
