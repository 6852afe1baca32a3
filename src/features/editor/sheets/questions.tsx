import Languages from 'lucide-react-native/icons/languages';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Row, SCREEN_MARGIN, SheetHeading, type Dialogs } from '@/ui';

import type { EditorProblem } from '../editor-error';
import { FILE_ENCODING_LABELS, getEncodingName } from '../encoding-names';

export function askAboutDraft(dialogs: Dialogs, fileName: string, canUpload: boolean) {
  return dialogs.askQuestion<'save' | 'discard'>({
    title: `Save changes to ${fileName}?`,
    message: canUpload
      ? 'Save keeps them on this device until you upload them.'
      : "If you don't save them, they are lost.",
    choices: [
      { label: 'Save', value: 'save' },
      { label: 'Discard', value: 'discard', variant: 'danger' },
    ],
  });
}

export function confirmDiscard(dialogs: Dialogs, fileName: string): Promise<boolean> {
  return dialogs.confirmAction({
    title: `Discard your edits to ${fileName}?`,
    message: "They exist only on this device. You can't undo this.",
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

export function confirmRestoreOverChange(dialogs: Dialogs, fileName: string): Promise<boolean> {
  return dialogs.confirmAction({
    icon: TriangleAlert,
    iconColor: 'warning',
    title: 'This file changed on the server',
    message: `Someone saved ${fileName} in the meantime. If you go on, their version is kept under Earlier versions.`,
    confirmLabel: 'Overwrite',
    isDestructive: true,
  });
}

export function confirmRollback(dialogs: Dialogs, fileName: string, status: number) {
  return dialogs.confirmAction({
    icon: ServerCrash,
    iconColor: 'danger',
    title: 'Your site is showing an error',
    message: `It worked before you uploaded ${fileName}, and now answers with error ${status}. Rolling back restores the earlier version and keeps your edit on this device.`,
    confirmLabel: 'Roll back',
    cancelLabel: 'Keep the upload',
  });
}

/** Resolves with true when the user wants to see the line. */
export function reportUnencodable(
  dialogs: Dialogs,
  { encoding, lineNumber, character }: Extract<EditorProblem, { code: 'unencodable' }>,
): Promise<boolean> {
  return dialogs.confirmAction({
    icon: Languages,
    iconColor: 'danger',
    title: `Line ${lineNumber} can't be saved`,
    message: `This file is in ${getEncodingName(encoding)}, which has no “${character}”. Remove or replace the character, then save again.`,
    confirmLabel: `Go to line ${lineNumber}`,
  });
}

export async function askForLineNumber(dialogs: Dialogs, lineCount: number) {
  const isValid = (text: string) => /^\s*\d+\s*$/.test(text) && +text >= 1 && +text <= lineCount;
  const text = await dialogs.promptText({
    title: 'Go to line',
    input: { label: 'Line number', placeholder: `1 to ${lineCount}`, inputMode: 'numeric' },
    confirmLabel: 'Go',
    validateText: (typedText) =>
      isValid(typedText) ? undefined : `Enter a line between 1 and ${lineCount}.`,
  });
  return text === undefined ? undefined : Number(text);
}

export function askForEncoding(dialogs: Dialogs, currentEncoding: string | undefined) {
  return dialogs.showSheet<string>({ label: 'Text encoding', isTall: true }, (close) => (
    <>
      <View style={styles.heading}>
        <SheetHeading
          title="Text encoding"
          message="Choose the one that the file was written in. The file isn't converted."
        />
      </View>
      <ScrollView contentContainerStyle={styles.list}>
        <Card>
          {Object.entries(FILE_ENCODING_LABELS).map(([encoding, label]) => (
            <Row
              key={encoding}
              title={label}
              isChecked={encoding === currentEncoding}
              onPress={() => close(encoding)}
            />
          ))}
        </Card>
      </ScrollView>
    </>
  ));
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 16 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
