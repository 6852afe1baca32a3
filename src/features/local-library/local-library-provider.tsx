import { createContext, use, useState, type ReactNode } from 'react';

import { usePlatform } from '@/platform';
import { useAppStore } from '@/store';

import { createLocalLibrary, type LocalLibrary } from './local-library';

const LocalLibraryContext = createContext<LocalLibrary | null>(null);

export function LocalLibraryProvider({ children }: { children: ReactNode }) {
  const { fileSystem } = usePlatform();
  const store = useAppStore();
  const [library] = useState(() => createLocalLibrary(fileSystem, store));
  return <LocalLibraryContext value={library}>{children}</LocalLibraryContext>;
}

export function useLocalLibrary(): LocalLibrary {
  const library = use(LocalLibraryContext);
  if (!library) throw new Error('useLocalLibrary requires a LocalLibraryProvider ancestor');
  return library;
}
