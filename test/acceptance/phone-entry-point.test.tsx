import '../support/mock-native-modules';

import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { App } from '@/features/shell';
import { registerApp } from '@/register-app';

import '../../index';

// The module calls `require.context`, which only Metro provides.
jest.mock('@/register-app', () => ({ registerApp: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const [phonePlatform] = registerApp.mock.lastCall;

function launchApp(platform) {
  hideSplashScreen.mockClear();
  render(<App platform={platform} routes={getMockContext('./src/app')} />);
}

function findHeading(name) {
  return screen.findByRole('heading', { name }, { timeout: 20_000 });
}

test("the phone's adapters start the app on the Sites screen", async () => {
  launchApp(phonePlatform);

  expect(await findHeading('Sites')).toBeVisible();
});

test('the splash screen stays until the first screen renders', async () => {
  launchApp(phonePlatform);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await findHeading('Sites');

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('the splash screen does not cover a failed start', async () => {
  launchApp(Promise.reject(new Error('the database is corrupt')));

  await findHeading('Something went wrong');

  expect(hideSplashScreen).toHaveBeenCalled();
});
