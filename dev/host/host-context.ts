import type { Directories } from '@/platform/file-system';

export interface HostContext {
  /** Holds everything that the simulated phone stores. */
  dataDirectory: string;
  directories: Directories;
}
