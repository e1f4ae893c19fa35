import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** `true` on a short screen or with large system text, where decoration shrinks to keep the controls in view. */
export function useIsCompact(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
