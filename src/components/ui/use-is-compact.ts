import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** `true` on short screens, where decoration shrinks to keep the controls in view. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
