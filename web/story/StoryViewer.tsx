import {
  ChevronLeft,
  ChevronRight,
  Pause,
  Play,
  Volume2,
  VolumeX,
  X,
} from 'lucide-react';
import { type KeyboardEvent, useCallback, useState } from 'react';

import { formatClockTime, formatDate } from '../../src/domain/formats';
import {
  formatDayLabel,
  formatStepTitle,
  joinLabels,
} from '../../src/i18n/journalLabels';
import { IconButton } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { replaceRoute } from '../data/routeStore';
import { t } from '../strings';
import { StoryCaption } from './StoryCaption';
import type { Direction, StoryPosition } from './storyNavigation';
import { StoryProgress } from './StoryProgress';
import { StoryStage } from './StoryStage';

const DIRECTIONS_BY_KEY: Record<string, Direction | undefined> = {
  ArrowLeft: 'previous',
  ArrowRight: 'next',
  ArrowUp: 'previousDay',
  ArrowDown: 'nextDay',
};
const ARROW_BUTTONS = [
  { direction: 'previous', icon: ChevronLeft },
  { direction: 'next', icon: ChevronRight },
] as const;

interface StoryViewerProps {
  position: StoryPosition;
  authorName: string | null;
  commentCount: number;
  /** A video pauses while the comments cover it. */
  isCovered: boolean;
  onClose(): void;
}

export function StoryViewer({
  position,
  authorName,
  commentCount,
  isCovered,
  onClose,
}: StoryViewerProps) {
  const { day, pages, page, neighbors } = position;
  const [isMuted, setIsMuted] = useState(true);
  const [isPaused, setIsPaused] = useState(false);
  const pauseVideo = useCallback(() => setIsPaused(true), []);
  const title = formatStepTitle(page.step, day);
  const isVideo = page.media?.kind === 'video';

  function moveToNeighbor(direction: Direction): void {
    const target = neighbors[direction];
    if (target) {
      setIsPaused(false);
      replaceRoute({ stepId: target.step.id, mediaId: target.id });
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = DIRECTIONS_BY_KEY[event.key];
    // Alt or Meta with an arrow is the browser's Back and Forward.
    if (direction && !event.altKey && !event.metaKey) {
      event.preventDefault();
      moveToNeighbor(direction);
    }
  }

  return (
    <Dialog
      className="story"
      aria-label={title}
      onClose={onClose}
      onKeyDown={handleKeyDown}
    >
      <StoryStage
        position={position}
        title={title}
        playback={{
          isMuted,
          isPaused: isPaused || isCovered,
          onPlayRefused: pauseVideo,
        }}
        onMove={moveToNeighbor}
        onCenterTap={() => isVideo && setIsMuted(!isMuted)}
      />
      <div className="story-header">
        <StoryProgress current={pages.indexOf(page) + 1} total={pages.length} />
        <p>
          <b>{formatDayLabel(day)}</b>
          {joinLabels(
            formatDate(day.date, 'longWeekday'),
            formatClockTime(page.step),
          )}
        </p>
        {isVideo && (
          <>
            <IconButton
              icon={isPaused ? Play : Pause}
              variant="on-photo"
              label={t(isPaused ? 'reader:story.play' : 'reader:story.pause')}
              onClick={() => setIsPaused(!isPaused)}
            />
            <IconButton
              icon={isMuted ? VolumeX : Volume2}
              variant="on-photo"
              label={t(isMuted ? 'story:unmute' : 'story:mute')}
              onClick={() => setIsMuted(!isMuted)}
            />
          </>
        )}
        <IconButton
          icon={X}
          variant="on-photo"
          label={t('actions.close')}
          onClick={onClose}
        />
      </div>
      {/* aria-disabled, because a disabled button would lose the keyboard focus. */}
      {ARROW_BUTTONS.map(({ direction, icon }) => (
        <IconButton
          key={direction}
          icon={icon}
          variant="on-photo"
          className={`story-arrow story-arrow--${direction}`}
          label={t(`story:${direction}`)}
          aria-disabled={!neighbors[direction]}
          onClick={() => moveToNeighbor(direction)}
        />
      ))}
      <StoryCaption
        position={position}
        title={title}
        authorName={authorName}
        commentCount={commentCount}
        onMove={moveToNeighbor}
      />
    </Dialog>
  );
}
