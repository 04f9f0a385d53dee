import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../src/platform/components';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

export function VideoPlayer(props: VideoPlayerProps) {
  const { source, isPaused, isMuted, resizeMode, onProgress, onError } = props;
  const videoRef = useRef<HTMLVideoElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();

  // A video element cannot send headers, so the file is downloaded first.
  const downloadVideo = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const response = await fetch(source.uri, {
        headers: source.headers,
        signal,
      });
      setObjectUrl(URL.createObjectURL(await response.blob()));
    } catch {
      if (!signal.aborted) {
        onError();
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void downloadVideo(controller.signal);
    return () => controller.abort();
  }, [source.uri]);

  useEffect(() => {
    if (objectUrl) {
      return () => URL.revokeObjectURL(objectUrl);
    }
  }, [objectUrl]);

  useEffect(() => {
    const video = videoRef.current!;
    if (isPaused || !objectUrl) {
      video.pause();
    } else {
      // play() rejects when pause() interrupts it; load failures reach onError.
      video.play().catch(() => undefined);
    }
  }, [isPaused, objectUrl]);

  return (
    <View style={props.style}>
      <video
        ref={videoRef}
        src={objectUrl}
        muted={isMuted}
        loop
        playsInline
        style={{ ...VIDEO_STYLE, objectFit: resizeMode }}
        onTimeUpdate={({ currentTarget: video }) =>
          onProgress(video.currentTime / video.duration || 0)
        }
        onError={onError}
      />
    </View>
  );
}
