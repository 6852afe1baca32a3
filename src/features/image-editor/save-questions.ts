import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Size } from '@/platform/image-editing';
import type { Dialogs } from '@/ui';

export type Destination = 'copy' | 'overwrite' | 'local_files';

interface DestinationOptions {
  name: string;
  size: Size;
  isRemote: boolean;
  /** Why the original cannot be replaced, when it cannot. */
  copyOnlyReason: string | undefined;
}

export function askDestination(
  dialogs: Dialogs,
  options: DestinationOptions,
): Promise<Destination | undefined> {
  const { name, size, isRemote, copyOnlyReason } = options;
  const overwriteNote = `Overwriting replaces ${name}${isRemote ? ' on the server' : ''} and can't be undone.`;
  const choices = [
    { label: isRemote ? 'Upload a copy' : 'Save a copy', value: 'copy' } as const,
    isRemote && ({ label: 'Save to Local Files', value: 'local_files' } as const),
    !copyOnlyReason && ({ label: 'Overwrite', value: 'overwrite', variant: 'danger' } as const),
  ];
  return dialogs.askQuestion<Destination>({
    title: `Save the ${size.width} × ${size.height} image`,
    message: copyOnlyReason ?? overwriteNote,
    choices: choices.filter((choice) => choice !== false),
  });
}

export function askAboutConflict(
  dialogs: Dialogs,
  name: string,
  isRemote: boolean,
): Promise<Destination | undefined> {
  return dialogs.askQuestion<Destination>({
    icon: TriangleAlert,
    iconColor: 'warning',
    title: isRemote ? 'This image changed on the server' : 'This image has changed',
    message: `${name} was replaced or removed after you opened it.`,
    choices: [
      { label: 'Save a copy', value: 'copy' },
      { label: 'Overwrite', value: 'overwrite', variant: 'danger' },
    ],
  });
}

export function confirmDiscard(dialogs: Dialogs, name: string): Promise<boolean> {
  return dialogs.confirmAction({
    title: 'Discard your changes?',
    message: `Your edits to ${name} haven't been saved.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
