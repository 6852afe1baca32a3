import { useEffect, useState } from 'react';

import { usePlatform } from '@/platform';

/** Playback starts at once and stops in the background, so that it never resumes behind the lock. */
export function usePlayback(): [boolean, (isPlaying: boolean) => void] {
  const { lifecycle } = usePlatform();
  const [isPlaying, setIsPlaying] = useState(true);
  useEffect(
    () =>
      lifecycle.subscribe(({ appState }) => {
        if (appState === 'background') setIsPlaying(false);
      }),
    [lifecycle],
  );
  return [isPlaying, setIsPlaying];
}
