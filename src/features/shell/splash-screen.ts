import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

// By default the splash screen ends at the first render, which is empty while the store loads.
void preventAutoHideAsync();

/** Hides the splash screen once the calling component is on screen. */
export function useSplashScreenEnd(): void {
  useEffect(() => hide(), []);
}
