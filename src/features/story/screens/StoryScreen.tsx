import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  awaitWithErrorToast,
  showToast,
  useConfirm,
} from '../../../components';
import { canEditStep } from '../../../domain/permissions';
import {
  buildTimeline,
  findEntryIndex,
  type Timeline,
  type TimelineEntry,
} from '../../../domain/timeline';
import {
  useCommentCount,
  useServerInfo,
  useSyncClient,
  useTrip,
  useVideoSource,
} from '../../../hooks';
import { formatDayLabel, joinLabels } from '../../../i18n/journalLabels';
import type { RootScreenProps } from '../../../navigation/types';
import type { TripState } from '../../../sync';
import { CommentsSheet } from '../../comments';
import { MissingStep } from '../components/MissingStep';
import { type PlaybackProps, StoryVideo } from '../components/StoryVideo';
import { useIsForeground } from '../hooks/useIsForeground';
import { useNotificationReadMarks } from '../hooks/useNotificationReadMarks';
import { useStepVisit } from '../hooks/useStepVisit';
import { StoryView } from './StoryScreen.view';

interface TripVideoProps extends PlaybackProps {
  tripId: string;
  mediaId: string;
}

function TripVideo({ tripId, mediaId, ...playback }: TripVideoProps) {
  return <StoryVideo {...playback} source={useVideoSource(tripId, mediaId)} />;
}

interface LoadedStoryProps extends RootScreenProps<'Story'> {
  state: Extract<TripState, { status: 'ready' }>;
  timeline: Timeline;
  entry: TimelineEntry;
}

function LoadedStory({
  navigation,
  route,
  state,
  timeline,
  entry,
}: LoadedStoryProps) {
  const { tripId, stepId, pageId, showsComments = false } = route.params;
  const { t } = useTranslation(['story', 'common']);
  const client = useSyncClient();
  const confirm = useConfirm();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const commentCount = useCommentCount(tripId, stepId);
  const isServerOutdated = useServerInfo(tripId)?.isOutdated;
  useStepVisit(tripId, stepId);

  async function deleteStep() {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    navigation.goBack();
    if (await awaitWithErrorToast(client.steps.deleteStep(tripId, stepId))) {
      showToast(t('deleted'));
    }
  }

  return (
    <>
      <StoryView
        trip={state.trip}
        days={timeline.days}
        entry={entry}
        pageId={pageId}
        commentCount={commentCount}
        canEdit={canEditStep(state.viewer, entry.step) && !isServerOutdated}
        isPaused={!isFocused || !isForeground || showsComments}
        renderVideo={(media, playback) => (
          <TripVideo {...playback} tripId={tripId} mediaId={media.id} />
        )}
        onMove={position => navigation.replaceParams({ tripId, ...position })}
        onOpenComments={() => navigation.setParams({ showsComments: true })}
        onShowOnMap={() => navigation.popTo('Trip', { tripId, stepId })}
        onEdit={() => navigation.navigate('StepEditor', { tripId, stepId })}
        onDelete={deleteStep}
        onClose={navigation.goBack}
      />
      <CommentsSheet
        key={stepId}
        step={entry.step}
        viewer={state.viewer}
        isEnded={state.isEnded}
        subtitle={joinLabels(entry.step.placeName, formatDayLabel(entry.day))}
        isOpen={showsComments}
        onClose={() => navigation.setParams({ showsComments: false })}
      />
    </>
  );
}

/** The route's params are the position in the story. */
export function StoryScreen(props: RootScreenProps<'Story'>) {
  const { tripId, stepId } = props.route.params;
  const state = useTrip(tripId);
  useNotificationReadMarks(props.route.params);
  const timeline = useMemo(
    () =>
      state.status === 'ready'
        ? buildTimeline(state.steps, state.trip.startDate)
        : null,
    [state],
  );
  const entry = timeline?.entries[findEntryIndex(timeline, stepId)];

  if (state.status === 'ready' && timeline && entry) {
    return (
      <LoadedStory {...props} state={state} timeline={timeline} entry={entry} />
    );
  }
  return (
    <MissingStep
      tripId={tripId}
      stepId={stepId}
      isTripMissing={state.status === 'missing'}
    />
  );
}
