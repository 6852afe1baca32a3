import { expect, test } from './support/fixtures';

test('settings', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressControl('Settings', 'tab');
  await captureScreen('settings');
  await app.getControl('Open-source licenses').scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
  await app.pressControl('Clear cache');
  await captureScreen('settings-clear-cache');
  await app.pressControl('Cancel');
  await app.pressControl('Open-source licenses');
  await app.getControl('@aiden0z/pptx-renderer').waitFor();
  await captureScreen('settings-licenses');
  await app.pressControl('@babel/core');
  await captureScreen('settings-license');
});

test('trusted servers @phone', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Trusted servers');
  await captureScreen('settings-trusted-empty');
  await app.pressControl('Sites', 'tab');
  await app.openSite();
  await app.pressControl('Settings', 'tab');
  await captureScreen('settings-trusted');
  await app.pressControl(`127.0.0.1:${app.sites[0].port}`);
  await captureScreen('settings-trusted-details');
});

test('master password', async ({ app, page, captureScreen }) => {
  async function failUnlock(expectedMessage: string | RegExp) {
    await app.typeText('Master password', 'pumpernickel');
    await app.pressControl('Unlock');
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }

  await app.launch({ biometrics: 'rejects' });
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Set master password');
  await app.typeText('New password', 'sourdough');
  await app.typeText('Repeat new password', 'sourdoug');
  await app.pressControl('Set password');
  await captureScreen('master-password-set');
  await app.typeText('Repeat new password', 'sourdough');
  await app.pressControl('Set password');
  await app.pressControl('Unlock with Face ID', 'switch');
  await app.typeText('Current password', 'sourdough');
  await captureScreen('master-password-biometrics');
  await app.pressControl('Turn on');
  await expect(app.getControl('Unlock with Face ID', 'switch')).toBeChecked();
  await captureScreen('settings-master-password');
  await app.pressControl('Auto-lock');
  await captureScreen('settings-auto-lock');

  await app.launch({ biometrics: 'rejects' });
  await captureScreen('unlock');
  for (const attemptsLeft of [4, 3, 2]) await failUnlock(`${attemptsLeft} tries left`);
  await captureScreen('unlock-wrong');
  await failUnlock('1 try left');
  await failUnlock('Too many tries');
  await captureScreen('unlock-lockout');
  await app.pressControl('Forgot password?');
  await captureScreen('unlock-reset');
});
