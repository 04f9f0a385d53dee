import './Story.css';

import { lazy, Suspense, useEffect, useMemo } from 'react';

import type { Timeline } from '../../src/domain/timeline';
import { getStepAuthorName } from '../../src/domain/tripSummary';
import type { Trip } from '../../src/domain/types';
import { formatDayLabel, joinLabels } from '../../src/i18n/journalLabels';
import { sortComments } from '../../src/sync/trips/tripContent';
import { Button } from '../components/Button';
import { Message } from '../components/Message';
import { Sheet } from '../components/Sheet';
import { leaveRoute, type StoryRoute } from '../data/routeStore';
import { recordStepView } from '../data/stepCommands';
import { useTripStore } from '../data/tripStore';
import { t } from '../strings';
import { findStoryPosition } from './storyNavigation';
import { StoryViewer } from './StoryViewer';

const CommentsSheet = lazy(async () => ({
  default: (await import('../comments/CommentsSheet')).CommentsSheet,
}));

interface StoryProps {
  trip: Trip;
  timeline: Timeline;
  route: StoryRoute;
}

function closeStory(): void {
  leaveRoute(null);
}

export function Story({ trip, timeline, route }: StoryProps) {
  const { stepId, mediaId } = route;
  const allComments = useTripStore(state => state.content.comments);
  const position = useMemo(
    () => findStoryPosition(timeline.days, stepId, mediaId),
    [timeline, stepId, mediaId],
  );
  const comments = useMemo(
    () =>
      sortComments(
        [...allComments.values()].filter(comment => comment.stepId === stepId),
      ),
    [allComments, stepId],
  );
  const hasStep = position !== null;

  useEffect(() => {
    if (hasStep) {
      recordStepView(stepId);
    }
  }, [hasStep, stepId]);

  // The first HTML holds the step of its URL, so a step that is missing was deleted.
  if (!position) {
    return (
      <Sheet title={trip.title} onClose={closeStory}>
        <Message
          title={t('story:missing.title')}
          message={t('story:missing.message')}
        >
          <Button onClick={closeStory}>{t('story:missing.action')}</Button>
        </Message>
      </Sheet>
    );
  }

  const { step } = position.page;
  return (
    <>
      <StoryViewer
        position={position}
        authorName={getStepAuthorName(trip, step)}
        commentCount={comments.length}
        onClose={closeStory}
      />
      {route.hasComments && (
        <Suspense>
          <CommentsSheet
            stepId={stepId}
            subtitle={joinLabels(step.placeName, formatDayLabel(position.day))}
            comments={comments}
            onClose={() => leaveRoute({ stepId, mediaId })}
          />
        </Suspense>
      )}
    </>
  );
}
