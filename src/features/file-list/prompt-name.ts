import { splitExtension } from '@engine';

import type { Dialogs } from '@/ui';

/** The limit of ext4, APFS and F2FS. */
const MAX_NAME_BYTE_COUNT = 255;
const CONTROL_CHARACTER_PATTERN = /[\0-\x1f\x7f]/;

/** Returns the message for a name that no file system accepts. */
export function validateName(name: string): string | undefined {
  if (name === '') return 'Enter a name.';
  if (name === '.' || name === '..') return `A name can't be “${name}”.`;
  if (name.includes('/')) return "A name can't contain a slash.";
  if (CONTROL_CHARACTER_PATTERN.test(name)) return "A name can't contain line breaks or tabs.";
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTE_COUNT) return 'This name is too long.';
  return undefined;
}

/** Keyboards add a trailing space, and Apple's produce decomposed accents. */
function cleanName(text: string): string {
  return text.trim().normalize('NFC');
}

interface NamePromptOptions {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** When true, confirming `initialName` unchanged counts as cancelling. */
  isRename?: boolean;
  /** When absent, the caller handles collisions. It must not reject. */
  isNameTaken?: (name: string) => boolean | Promise<boolean>;
}

/** Resolves with a valid file name, or with undefined when the user cancels. */
export async function promptName(
  dialogs: Dialogs,
  { title, confirmLabel, initialName = '', isRename, isNameTaken }: NamePromptOptions,
): Promise<string | undefined> {
  const isUnchanged = (text: string) => isRename && [text, cleanName(text)].includes(initialName);
  const text = await dialogs.promptText({
    title,
    confirmLabel,
    initialText: initialName,
    initialSelectionLength: splitExtension(initialName).stem.length,
    input: { label: 'Name' },
    async validateText(typedText) {
      if (isUnchanged(typedText)) return undefined;
      const name = cleanName(typedText);
      const message = validateName(name);
      if (message !== undefined) return message;
      return (await isNameTaken?.(name)) ? `“${name}” already exists here.` : undefined;
    },
  });
  return text === undefined || isUnchanged(text) ? undefined : cleanName(text);
}
