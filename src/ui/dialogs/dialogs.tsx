import { createContext, use, useState, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ActionMenu, type ActionMenuOptions } from './action-menu';
import { createDialogStack, type DialogStack, type ShowSheet } from './dialog-stack';
import { Question, type QuestionOptions } from './question';
import { TextPrompt, type TextPromptOptions } from './text-prompt';

interface ConfirmOptions extends Omit<QuestionOptions<boolean>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Every method resolves with undefined (or false) when the user dismisses the sheet. */
export interface Dialogs {
  showSheet: ShowSheet;
  /** Shows one button per choice, then Cancel. */
  askQuestion<Value>(options: QuestionOptions<Value>): Promise<Value | undefined>;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  promptText(options: TextPromptOptions): Promise<string | undefined>;
  /** Closes the menu, then runs the selected action. */
  showActionMenu(options: ActionMenuOptions): void;
  dismissAll(): void;
}

function createDialogs(stack: DialogStack): Dialogs {
  const showSheet: ShowSheet = (options, renderContent) => {
    // Unlike React Native's Keyboard, this also dismisses the keyboard of a web view.
    void KeyboardController.dismiss();
    return stack.showSheet(options, renderContent);
  };

  function askQuestion<Value>(options: QuestionOptions<Value>) {
    return showSheet<Value>({ label: options.title, signal: options.signal }, (close) => (
      <Question {...options} onClose={close} />
    ));
  }

  return {
    showSheet,
    askQuestion,
    async confirmAction({ confirmLabel, isDestructive, ...options }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const choices = [{ label: confirmLabel, value: true, variant } as const];
      return (await askQuestion({ ...options, choices })) ?? false;
    },
    promptText: (options) =>
      showSheet<string>({ label: options.title }, (close) => (
        <TextPrompt {...options} onClose={close} />
      )),
    showActionMenu(options) {
      void showSheet({ label: options.title }, (close) => (
        <ActionMenu {...options} onClose={close} />
      ));
    },
    dismissAll: () => stack.sheets.getState().forEach((sheet) => sheet.dismiss()),
  };
}

const DialogContext = createContext<{ stack: DialogStack; dialogs: Dialogs } | null>(null);

/** Holds the stack. DialogHost draws it, and can sit inside providers that use `useDialogs`. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [context] = useState(() => {
    const stack = createDialogStack();
    return { stack, dialogs: createDialogs(stack) };
  });
  return <DialogContext value={context}>{children}</DialogContext>;
}

export function useDialogContext(): { stack: DialogStack; dialogs: Dialogs } {
  const context = use(DialogContext);
  if (!context) throw new Error('useDialogs requires a DialogProvider ancestor');
  return context;
}

export function useDialogs(): Dialogs {
  return useDialogContext().dialogs;
}
