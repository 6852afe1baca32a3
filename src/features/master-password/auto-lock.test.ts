import { createStore } from 'zustand/vanilla';

import type { Lifecycle } from '@/platform/device-state';

import { startAutoLock, SYSTEM_DIALOG_DELAY_MS } from './auto-lock';

function watchLifecycle(delayMs: number) {
  const lifecycle = createStore<Lifecycle>(() => ({
    appState: 'active',
    isSystemDialogOpen: false,
  }));
  const lock = jest.fn();
  startAutoLock({ lifecycle, getDelayMs: () => delayMs, lock });
  return { lifecycle, lock };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('locks in the background once the delay has passed', () => {
  const { lifecycle, lock } = watchLifecycle(60_000);
  lifecycle.setState({ appState: 'background' });
  jest.advanceTimersByTime(60_000);
  expect(lock).toHaveBeenCalled();
});

test('does not lock after an earlier return', () => {
  const { lifecycle, lock } = watchLifecycle(60_000);
  lifecycle.setState({ appState: 'background' });
  jest.advanceTimersByTime(59_000);
  lifecycle.setState({ appState: 'active' });
  jest.runAllTimers();
  expect(lock).not.toHaveBeenCalled();
});

test.each([
  ['the app was suspended for the delay', 60_000],
  ['the clock was set back', -1000],
])('locks on return when %s', (_name, clockOffsetMs) => {
  const { lifecycle, lock } = watchLifecycle(60_000);
  lifecycle.setState({ appState: 'background' });
  jest.setSystemTime(Date.now() + clockOffsetMs);
  lifecycle.setState({ appState: 'active' });
  expect(lock).toHaveBeenCalled();
});

test('does not lock while the app is only inactive', () => {
  const { lifecycle, lock } = watchLifecycle(0);
  lifecycle.setState({ appState: 'inactive' });
  expect(lock).not.toHaveBeenCalled();
});

test('does not lock for a system dialog whose result arrives before the app is active', () => {
  const { lifecycle, lock } = watchLifecycle(0);
  lifecycle.setState({ isSystemDialogOpen: true });
  lifecycle.setState({ appState: 'background' });
  jest.advanceTimersByTime(60_000);
  lifecycle.setState({ isSystemDialogOpen: false });
  lifecycle.setState({ appState: 'active' });
  expect(lock).not.toHaveBeenCalled();
});

test('locks when a system dialog stays open past its limit', () => {
  const { lifecycle, lock } = watchLifecycle(0);
  lifecycle.setState({ appState: 'background', isSystemDialogOpen: true });
  jest.advanceTimersByTime(SYSTEM_DIALOG_DELAY_MS);
  expect(lock).toHaveBeenCalled();
});
