import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native-gesture-handler';

import { canCopyOnServer } from '@/features/file-list';
import { formatDate, formatTime, radii, Text, type ButtonVariant, type Dialogs } from '@/ui';

import type { Conflict, ConflictChoice } from '../documents/conflict';
import { DiffView } from './diff-view';

const DIFF_STYLE = { maxHeight: 220, borderRadius: radii.card };

function getTitle({ location, change }: Conflict): string {
  const locationText = location === 'server' ? 'on the server' : 'in Local Files';
  return change === 'deleted'
    ? `This file was deleted ${locationText}`
    : `This file changed ${locationText}`;
}

function formatSaveTime(time: number): string {
  const isToday = new Date(time).toDateString() === new Date().toDateString();
  if (isToday) return `at ${formatTime(time)}`;
  return formatDate(time)
    .replace(/^Yesterday,/, 'yesterday at')
    .replace(/^\d/, 'on $&');
}

function getMessage({ fileName, change, modifiedAt, diff, isDiffFromBase }: Conflict): string {
  if (change === 'deleted') return `Someone deleted or moved ${fileName} after you opened it.`;
  const time = modifiedAt === null ? '' : ` ${formatSaveTime(modifiedAt)},`;
  const event = `Someone saved ${fileName}${time} after you opened it.`;
  if (change === 'touched') return `${event} They didn't change its content.`;
  if (!diff) return `${event} Their version can't be shown as text.`;
  if (isDiffFromBase) return `${event} This is what they changed.`;
  return `${event} This is how their version differs from yours.`;
}

function getChoices({ location, change, canMerge }: Conflict) {
  type Choice = { label: string; value: ConflictChoice; variant?: ButtonVariant };
  const copy: Choice = { label: 'Save a copy', value: 'copy' };
  if (change === 'deleted') {
    const label = location === 'server' ? 'Upload it again' : 'Save it again';
    return [{ label, value: 'overwrite' } satisfies Choice, copy];
  }
  if (change === 'touched')
    return [{ label: 'Overwrite', value: 'overwrite' } satisfies Choice, copy];
  const choices: Choice[] = [copy, { label: 'Overwrite', value: 'overwrite', variant: 'danger' }];
  return canMerge ? [{ label: 'Merge', value: 'merge' } satisfies Choice, ...choices] : choices;
}

export function askAboutConflict(
  dialogs: Dialogs,
  conflict: Conflict,
): Promise<ConflictChoice | undefined> {
  const notes = [
    conflict.canMerge && 'You changed other lines, so Merge keeps both edits.',
    conflict.location === 'server' &&
      !canCopyOnServer(conflict.fileName) &&
      'A copy goes to Local Files: on the server, visitors might be able to read it.',
  ].filter(Boolean);
  return dialogs.askQuestion<ConflictChoice>({
    icon: TriangleAlert,
    iconColor: 'warning',
    title: getTitle(conflict),
    message: getMessage(conflict),
    details: (
      <>
        {conflict.diff && (
          <ScrollView nestedScrollEnabled style={DIFF_STYLE}>
            <DiffView diff={conflict.diff} />
          </ScrollView>
        )}
        {notes.length > 0 && (
          <Text variant="metadata" color="textSecondary">
            {notes.join(' ')}
          </Text>
        )}
      </>
    ),
    choices: getChoices(conflict),
  });
}
