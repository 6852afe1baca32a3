import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';

import { PlatformContext, type Platform } from '@/platform';
import { openStore, StoreContext, type AppStore } from '@/store';
import { MONO_FONT_FAMILY, showToast } from '@/ui';

import monoFont from '../../../assets/fonts/jetbrains-mono-no-ligatures.ttf';
import { ErrorBoundary, RecoveryScreen } from './recovery';

interface AppProps {
  platform: Promise<Platform>;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

type Startup =
  | { state: 'loading' }
  | { state: 'failed'; error: unknown }
  | { state: 'ready'; platform: Platform; store: AppStore };

function reportSaveError() {
  showToast({
    tone: 'error',
    title: "Couldn't save your changes",
    message: 'Free up some space on this device. The next change saves them all.',
  });
}

async function startApp(pendingPlatform: Promise<Platform>): Promise<Startup> {
  try {
    const [platform] = await Promise.all([
      pendingPlatform,
      loadFonts({ [MONO_FONT_FAMILY]: monoFont }),
    ]);
    const store = await openStore(platform.createPersister, reportSaveError);
    return { state: 'ready', platform, store };
  } catch (error) {
    return { state: 'failed', error };
  }
}

export function App({ platform, routes }: AppProps) {
  const [startup, setStartup] = useState<Startup>({ state: 'loading' });
  useEffect(() => void startApp(platform).then(setStartup), [platform]);

  if (startup.state === 'loading') return null;
  if (startup.state === 'failed') {
    const retryStartup = () => void startApp(platform).then(setStartup);
    return <RecoveryScreen error={startup.error} onRetry={retryStartup} />;
  }
  return (
    <PlatformContext value={startup.platform}>
      <StoreContext value={startup.store}>
        <ErrorBoundary>
          <ExpoRoot context={routes} />
        </ErrorBoundary>
      </StoreContext>
    </PlatformContext>
  );
}
