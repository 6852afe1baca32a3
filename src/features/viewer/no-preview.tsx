import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';

import type { FileReference } from '@/features/navigation';
import { formatByteCount, StateView, type ButtonProps, type StateViewProps } from '@/ui';

import { useFileActions } from './file/use-file-actions';
import { MAX_DOCUMENT_BYTE_COUNT } from './viewer-kind';

const STATES = {
  unsupported: {
    icon: EyeOff,
    title: 'No preview',
    message: "This kind of file can't be shown here.",
  },
  too_large: {
    icon: EyeOff,
    title: 'Too large to preview',
    message: `Documents up to ${formatByteCount(MAX_DOCUMENT_BYTE_COUNT)} can be shown here.`,
  },
  encrypted: {
    icon: FileLock,
    color: 'warning',
    title: 'This file has a password',
    message: 'Open it in an app that can unlock it.',
  },
  damaged: {
    icon: FileX,
    color: 'danger',
    title: "Couldn't show this file",
    message: "It may be damaged, or in a format that this device can't show.",
  },
} satisfies Record<string, StateViewProps>;

export type NoPreviewReason = keyof typeof STATES;

export function NoPreview({ file, reason }: { file: FileReference; reason: NoPreviewReason }) {
  const { shareFile, saveToLocalFiles } = useFileActions(file);
  const actions: ButtonProps[] = [
    { label: 'Open in another app', icon: ExternalLink, onPress: shareFile },
  ];
  if (saveToLocalFiles) actions.push({ label: 'Save to Local Files', onPress: saveToLocalFiles });
  return <StateView {...STATES[reason]} actions={actions} />;
}
