import { useKeepAwake } from 'expo-keep-awake';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useLocalLibrary } from '@/features/local-library';
import { useVault } from '@/features/master-password';
import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';

import { ShareController } from './share-controller';

const ShareControllerContext = createContext<ShareController | null>(null);

/** A screen that turns off would send the app to the background, which stops sharing. */
function KeepAwake() {
  useKeepAwake('wifi-share', { suppressDeactivateWarnings: true });
  return null;
}

/** Sharing continues while the user is on another tab. */
export function WifiShareProvider({ children }: { children: ReactNode }) {
  const { engine, connectivity, lifecycle, security } = usePlatform();
  const { cryptography } = security;
  const library = useLocalLibrary();
  const store = useAppStore();
  const vault = useVault().state;
  const [controller] = useState(
    () =>
      new ShareController({ engine, connectivity, lifecycle, vault, cryptography, library, store }),
  );
  const isRunning = useStore(controller.state, ({ status }) => status.phase === 'running');

  useEffect(() => controller.watchDevice(), [controller]);

  return (
    <ShareControllerContext value={controller}>
      {children}
      {isRunning && <KeepAwake />}
    </ShareControllerContext>
  );
}

export function useShareController(): ShareController {
  const controller = use(ShareControllerContext);
  if (!controller) throw new Error('useShareController requires a WifiShareProvider ancestor');
  return controller;
}
