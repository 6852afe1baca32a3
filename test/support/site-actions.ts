import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl, typeText } from './render-app';

export const MASTER_PASSWORD = 'pumpernickel';

export async function chooseSiteAction(siteName: string, actionLabel: string) {
  const row = await screen.findByRole('button', { name: siteName });
  await act(async () => fireEvent(row, 'longPress'));
  await pressControl(actionLabel);
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await screen.findAllByLabelText(label);
    // A segment of the login method is also labelled "Password".
    const field = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
    await act(async () => fireEvent.changeText(field, text));
  }
}

/** Resolves when the Site Editor has closed. */
export async function saveSite() {
  await pressControl('Save');
  await screen.findByRole('tab', { name: 'Sites' });
}

/** Leaves the app on the Settings tab. */
export async function setMasterPassword() {
  await pressControl('Settings', 'tab');
  await pressControl('Set master password');
  await fillFields({ 'New password': MASTER_PASSWORD, 'Repeat new password': MASTER_PASSWORD });
  await pressControl('Set password');
  await screen.findByRole('button', { name: 'Lock now' });
}

export async function submitMasterPassword(password = MASTER_PASSWORD) {
  await typeText('Master password', password);
  await pressControl('Unlock');
}
