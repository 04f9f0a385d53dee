import { useEffect, useRef, useState } from 'react';

import { chooseResizeMode } from '../../src/domain/storyPages';
import type { Media } from '../../src/domain/types';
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
      }
    });
  }, [isPaused, onPlayRefused]);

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

interface StoryMediaProps {
  media: Media;
  label: string;
  /** Absent on a neighbouring page, which shows only a video's poster. */
  playback?: Playback;
}

export function StoryMedia({ media, label, playback }: StoryMediaProps) {
  const [hasFailed, setHasFailed] = useState(false);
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
      {hasFailed ? (
        <p className="story-media__failure" role="alert">
          {media.kind === 'video'
            ? t('story:videoFailed')
            : t('reader:story.photoFailed')}
        </p>
      ) : (
        <img
          src={buildMediaUrl(media.id, 'preview')}
          alt={media.kind === 'photo' ? label : ''}
          fetchPriority={playback ? 'high' : 'low'}
          onError={() => setHasFailed(true)}
        />
      )}
      {media.kind === 'video' && playback && !hasFailed && (
        <StoryVideo
          mediaId={media.id}
          label={label}
          onError={() => setHasFailed(true)}
          {...playback}
        />
      )}
    </div>
  );
}
