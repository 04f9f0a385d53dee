import './Story.css';

import { useEffect, useMemo } from 'react';

import type { Timeline } from '../../src/domain/timeline';
import { getStepAuthorName } from '../../src/domain/tripSummary';
import type { Trip } from '../../src/domain/types';
import { formatDayLabel, joinLabels } from '../../src/i18n/journalLabels';
import { sortComments } from '../../src/sync/trips/tripContent';
import { CommentsSheet } from '../comments/CommentsSheet';
import { leaveRoute, type StoryRoute } from '../data/routeStore';
import { recordStepView } from '../data/stepCommands';
import { useTripStore } from '../data/tripStore';
import { MissingStep } from './MissingStep';
import { findStoryPosition } from './storyNavigation';
import { StoryViewer } from './StoryViewer';
import { useNotificationReadMarks } from './useNotificationReadMarks';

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
  useNotificationReadMarks(route);

  useEffect(() => {
    if (hasStep) {
      recordStepView(stepId);
    }
  }, [hasStep, stepId]);

  if (!position) {
    return <MissingStep key={stepId} title={trip.title} onClose={closeStory} />;
  }

  const { step } = position.page;
  return (
    <>
      <StoryViewer
        position={position}
        authorName={getStepAuthorName(trip, step)}
        commentCount={comments.length}
        isCovered={Boolean(route.hasComments)}
        onClose={closeStory}
      />
      {route.hasComments && (
        <CommentsSheet
          stepId={stepId}
          subtitle={joinLabels(step.placeName, formatDayLabel(position.day))}
          comments={comments}
          onClose={() => leaveRoute({ stepId, mediaId })}
        />
      )}
    </>
  );
}
