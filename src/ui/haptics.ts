import * as Haptics from 'expo-haptics';

// The calls reject on a device without a vibrator, which is no failure of the user's action.
function ignoreError(): void {}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Error).catch(ignoreError);
}
