import {
  type MouseEvent,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';

import { chooseResizeMode } from '../../src/domain/storyPages';
import type { Media } from '../../src/domain/types';
import { Button } from '../components/Button';
import { buildMediaUrl } from '../data/pageData';
import { t } from '../strings';

export interface Playback {
  isMuted: boolean;
  isPaused: boolean;
  /** The browser refused to start the video, as iOS does in Low Power Mode. */
  onPlayRefused(): void;
}

interface StoryVideoProps extends Playback {
  mediaId: string;
  label: string;
  onError(): void;
}

function StoryVideo({
  mediaId,
  label,
  isMuted,
  isPaused,
  onPlayRefused,
  onError,
}: StoryVideoProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current!;
    if (isPaused) {
      video.pause();
      return;
    }
    video.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') {
        onPlayRefused();
      } else if (error.name === 'NotSupportedError') {
        // React drops an error event that fires before the element is mounted.
        onError();
      }
    });
  }, [isPaused, onPlayRefused, onError]);

  return (
    <video
      ref={videoRef}
      src={buildMediaUrl(mediaId, 'playback')}
      aria-label={label}
      muted={isMuted}
      loop
      playsInline
      onError={onError}
    />
  );
}

interface MediaFailureProps {
  kind: Media['kind'];
  onRetry(): void;
}

function MediaFailure({ kind, onRetry }: MediaFailureProps) {
  function handleClick(event: MouseEvent): void {
    // The button unmounts, and the arrow keys need the focus inside the dialog.
    event.currentTarget.closest('dialog')?.focus();
    onRetry();
  }

  return (
    <div className="story-media__failure" role="alert">
      <p>
        {t(kind === 'video' ? 'story:videoFailed' : 'reader:story.photoFailed')}
      </p>
      <Button
        // The stage would capture the pointer, and with it the click.
        onPointerDown={event => event.stopPropagation()}
        onClick={handleClick}
      >
        {t('actions.retry')}
      </Button>
    </div>
  );
}

interface StoryMediaProps {
  media: Media;
  label: string;
  /** Absent on a neighbouring page, which shows only a video's poster. */
  playback?: Playback;
}

export function StoryMedia({ media, label, playback }: StoryMediaProps) {
  const [hasFailed, setHasFailed] = useState(false);
  const markFailed = useCallback(() => setHasFailed(true), []);
  const resizeMode = chooseResizeMode(media, {
    width: window.innerWidth,
    height: window.innerHeight,
  });
  return (
    <div
      className={`story-media story-media--${resizeMode}`}
      style={{ backgroundColor: media.dominantColor ?? undefined }}
    >
      <img
        className="story-media__backdrop"
        src={buildMediaUrl(media.id, 'icon')}
        alt=""
      />
      {/* The timeline has usually cached this, so it shows while the preview loads. */}
      <img src={buildMediaUrl(media.id, 'thumbnail')} alt="" />
      {hasFailed && playback && (
        <MediaFailure kind={media.kind} onRetry={() => setHasFailed(false)} />
      )}
      {!hasFailed && (
        <img
          src={buildMediaUrl(media.id, 'preview')}
          alt={media.kind === 'photo' ? label : ''}
          fetchPriority={playback ? 'high' : 'low'}
          onError={markFailed}
        />
      )}
      {media.kind === 'video' && playback && !hasFailed && (
        <StoryVideo
          mediaId={media.id}
          label={label}
          onError={markFailed}
          {...playback}
        />
      )}
    </div>
  );
}
