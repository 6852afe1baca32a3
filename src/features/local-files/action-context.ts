import { hasErrorCode } from '@engine';

import { useErrorToast } from '@/features/connections';
import { useLocalLibrary, type LocalLibrary } from '@/features/local-library';
import { useNavigator, type Navigator } from '@/features/navigation';
import { usePlatform, type Platform } from '@/platform';
import { useDialogs, type Dialogs } from '@/ui';

/** What the actions of a Local Files screen work with. */
export interface ActionContext {
  /** The directory that the screen shows. */
  directory: string;
  platform: Platform;
  library: LocalLibrary;
  dialogs: Dialogs;
  navigator: Navigator;
}

export type RunAction = <Parameters extends unknown[]>(
  action: (context: ActionContext, ...parameters: Parameters) => Promise<void>,
  ...parameters: Parameters
) => void;

/** Returns a function that runs an action and shows its failure. */
export function useRunAction(directory: string): RunAction {
  const showError = useErrorToast();
  const context: ActionContext = {
    directory,
    platform: usePlatform(),
    library: useLocalLibrary(),
    dialogs: useDialogs(),
    navigator: useNavigator(),
  };
  return (action, ...parameters) => {
    action(context, ...parameters).catch((error: unknown) => {
      if (!hasErrorCode(error, 'cancelled')) showError(error);
    });
  };
}
