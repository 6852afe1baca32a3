import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;
/** Excludes a phone in landscape. */
const MIN_TABLET_HEIGHT = 500;

/** Follows the window, not the device, so a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}
