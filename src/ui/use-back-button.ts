import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** True beneath an open sheet. Android calls the newest handler first, wherever it is drawn. */
export const IsCoveredContext = createContext(false);

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const isCovered = use(IsCoveredContext);
  const isActive = isEnabled && !isCovered;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
