import { useMemo } from 'react';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../components';

export function VideoPlayer({
  source: { uri, headers },
  isPaused,
  isMuted,
  resizeMode,
  onProgress,
  onError,
  style,
}: VideoPlayerProps) {
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);

  return (
    <Video
      source={source}
      paused={isPaused}
      muted={isMuted}
      repeat
      resizeMode={resizeMode}
      // A muted video must not interrupt audio from other apps.
      disableFocus={isMuted}
      mixWithOthers="mix"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime, seekableDuration }) =>
        onProgress(seekableDuration > 0 ? currentTime / seekableDuration : 0)
      }
      onError={() => onError()}
      style={style}
    />
  );
}
