import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { MediaPlayerProps } from '../../viewers';

export default function MediaPlayer({ ref, uri, ...props }: MediaPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(ref, () => ({ seekTo: (seconds) => videoRef.current?.seek(seconds) }));
  return (
    <Video
      ref={videoRef}
      source={source}
      controls={props.hasControls}
      paused={props.isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => props.onLoad?.(duration)}
      onProgress={({ currentTime }) => props.onProgress?.(currentTime)}
      onEnd={props.onEnd}
      onAudioBecomingNoisy={props.onInterruption}
      onError={() => props.onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
