import { screen, waitFor } from '@testing-library/react-native';

import { createApp } from '../support/render-app';
import { setMasterPassword, submitMasterPassword } from '../support/site-actions';

afterEach(() => jest.restoreAllMocks());

test('acceptance 7: five wrong passwords after a relaunch lock the input for 30 s', async () => {
  const app = await createApp();
  await app.launch();
  await setMasterPassword();
  await app.launch();
  const startTime = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(startTime);

  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'in 30 s']) {
    await submitMasterPassword('wrong password');
    await screen.findByText(new RegExp(message));
  }

  clock.mockReturnValue(startTime + 29_000);
  await screen.findByText(/Try again in 1 s/);
  expect(screen.getByLabelText('Master password')).toBeDisabled();
  clock.mockReturnValue(startTime + 30_000);
  await waitFor(() => expect(screen.getByLabelText('Master password')).toBeEnabled());
});
