import { useEffect, useImperativeHandle, useRef } from 'react';

import type { MediaPlayerProps } from '@/platform/viewers';

/** Plays with the browser's video element what the phone plays with react-native-video. */
export function MediaPlayer({ ref, uri, isPaused, ...props }: MediaPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seekTo(seconds) {
      if (videoRef.current) videoRef.current.currentTime = seconds;
    },
  }));
  // React drops the events of an element that starts to load before Suspense has committed it.
  useEffect(() => videoRef.current?.setAttribute('src', uri), [uri]);
  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    // The error event reports a file that cannot play.
    else videoRef.current?.play().catch(() => {});
  }, [uri, isPaused]);
  return (
    <video
      ref={videoRef}
      controls={props.hasControls}
      onDurationChange={({ currentTarget }) => props.onLoad?.(currentTarget.duration)}
      onTimeUpdate={({ currentTarget }) => props.onProgress?.(currentTarget.currentTime)}
      onEnded={props.onEnd}
      onError={props.onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
