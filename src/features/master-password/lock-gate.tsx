import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePlatform } from '@/platform';
import { Screen, useBackButton, useTheme } from '@/ui';

import { ResetView } from './reset-view';
import { UnlockForm } from './unlock-form';
import { useResetCleanup } from './use-reset-cleanup';
import { useVault, useVaultState } from './vault-context';

function UnlockScreen() {
  const [isResetShown, setIsResetShown] = useState(false);
  // Without this handler, the back button would reach the hidden navigator.
  useBackButton(true, () => (isResetShown ? setIsResetShown(false) : BackHandler.exitApp()));
  return (
    <Screen hasBottomInset>
      {isResetShown ? (
        <ResetView onCancel={() => setIsResetShown(false)} />
      ) : (
        <UnlockForm onForgotPassword={() => setIsResetShown(true)} />
      )}
    </Screen>
  );
}

/**
 * Hides `children` while the vault is locked. They stay mounted, so unlocking restores every
 * screen as it was. `display: none` is unsuitable, because it destroys native views.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { security, lifecycle } = usePlatform();
  const { colors } = useTheme();
  const vault = useVault();
  const { isLocked, hasPassword } = useVaultState();
  useResetCleanup();
  const isInBackground = useStore(lifecycle, (state) => state.appState === 'background');
  // Hiding in the background means that no content shows in the frames before a late lock.
  const isHidden = isLocked || (hasPassword && isInBackground);

  useEffect(() => {
    // It fails only while Android has no activity, and then no window exists to protect.
    if (!isInBackground) security.setAppSwitcherPrivacy(hasPassword).catch(() => {});
  }, [security, hasPassword, isInBackground]);

  useEffect(
    () =>
      vault.state.subscribe((state, previousState) => {
        if (state.isLocked !== previousState.isLocked) Keyboard.dismiss();
      }),
    [vault],
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <UnlockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
