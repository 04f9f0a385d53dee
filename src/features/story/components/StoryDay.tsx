import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Pager, Scrim } from '../../../components';
import type { Day } from '../../../domain/days';
import {
  buildStoryPages,
  chooseResizeMode,
  type StoryPage,
} from '../../../domain/storyPages';
import { getStepAuthorName } from '../../../domain/tripSummary';
import type { Media, Trip } from '../../../domain/types';
import { formatStepTitle } from '../../../i18n/journalLabels';
import { StoryFooter } from './StoryFooter';
import { StoryHeader } from './StoryHeader';
import { StoryPageContent } from './StoryPageContent';
import { StoryProgress } from './StoryProgress';
import type { PlaybackProps } from './StoryVideo';

const BOTTOM_SCRIMS = {
  media: { height: 460, opacity: 0.85 },
  text: { height: 240, opacity: 0.5 },
};

/** Without `pageId`, or once that page is gone, the step's first page is meant. */
export interface StoryPosition {
  stepId: string;
  pageId?: string;
}

export interface StoryControls {
  renderVideo(media: Media, playback: PlaybackProps): ReactNode;
  onMove(position: StoryPosition): void;
  onOpenMenu?(): void;
  onReadMore(): void;
  onOpenComments(): void;
  onShowOnMap(): void;
  onClose(): void;
}

interface StoryDayProps extends StoryControls {
  trip: Trip;
  day: Day;
  previousDay?: Day;
  nextDay?: Day;
  /** Null for a neighbouring day, which shows its first page. */
  position: StoryPosition | null;
  screenSize: { width: number; height: number };
  commentCount: number;
  isPaused: boolean;
  isMuted: boolean;
  onToggleSound(): void;
}

function findPageIndex(pages: StoryPage[], position: StoryPosition | null) {
  const index = pages.findIndex(page => page.id === position?.pageId);
  return index === -1
    ? Math.max(
        0,
        pages.findIndex(page => page.step.id === position?.stepId),
      )
    : index;
}

export function StoryDay(props: StoryDayProps) {
  const { day, previousDay, nextDay, position, screenSize, onMove } = props;
  const pages = useMemo(() => buildStoryPages(day), [day]);
  const pageIndex = findPageIndex(pages, position);
  const page = pages[pageIndex];
  const playedFraction = useSharedValue(0);

  useEffect(() => {
    playedFraction.value = 0;
  }, [page?.id, playedFraction]);

  if (!page) {
    return null;
  }
  const isVideo = page.media?.kind === 'video';
  const selectPage = ({ id, step }: StoryPage) =>
    onMove({ stepId: step.id, pageId: id });
  // A tap on an edge also crosses into the neighbouring day.
  const previousPage =
    pages[pageIndex - 1] ?? (previousDay && buildStoryPages(previousDay).pop());
  const nextPage =
    pages[pageIndex + 1] ?? (nextDay && buildStoryPages(nextDay)[0]);

  function renderPage(item: StoryPage, isCurrent: boolean) {
    const { media } = item;
    const resizeMode = media ? chooseResizeMode(media, screenSize) : 'cover';
    const isPlaying = isCurrent && position !== null && media?.kind === 'video';
    return (
      <StoryPageContent
        page={item}
        title={formatStepTitle(item.step, day)}
        resizeMode={resizeMode}
        video={
          isPlaying &&
          props.renderVideo(media, {
            resizeMode,
            isPaused: props.isPaused,
            isMuted: props.isMuted,
            onProgress: fraction => playedFraction.set(fraction),
          })
        }
        onPrevious={previousPage && (() => selectPage(previousPage))}
        onNext={nextPage && (() => selectPage(nextPage))}
        onToggleSound={props.onToggleSound}
        onReadMore={props.onReadMore}
      />
    );
  }

  return (
    <Pager
      testID={`media-pager-${day.date}`}
      axis="x"
      items={pages}
      index={pageIndex}
      interval={screenSize.width}
      neighborCount={position ? 1 : 0}
      getKey={item => item.id}
      renderItem={renderPage}
      onSelect={selectPage}
      style={styles.pager}
    >
      {page.media && <Scrim edge="top" height={210} opacity={0.7} />}
      <Scrim edge="bottom" {...BOTTOM_SCRIMS[page.media ? 'media' : 'text']} />
      <StoryHeader
        day={day}
        step={page.step}
        progress={
          <StoryProgress
            pageCount={pages.length}
            pageIndex={pageIndex}
            playedFraction={isVideo ? playedFraction : null}
          />
        }
        isMuted={props.isMuted}
        onToggleSound={isVideo ? props.onToggleSound : undefined}
        onOpenMenu={props.onOpenMenu}
        onClose={props.onClose}
      />
      <StoryFooter
        page={page}
        authorName={getStepAuthorName(props.trip, page.step)}
        commentCount={position ? props.commentCount : null}
        previousDay={previousDay}
        nextDay={nextDay}
        onSelectDay={({ steps }) => onMove({ stepId: steps[0].id })}
        onReadMore={props.onReadMore}
        onOpenComments={props.onOpenComments}
        onShowOnMap={props.onShowOnMap}
      />
    </Pager>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
