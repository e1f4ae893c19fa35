import type { NavigationAction } from '@react-navigation/native';
import type { SheetState } from '@/components/ui/sheet';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheet } from '@/components/ui/use-sheet';

type DiscardGuard = {
  discardSheet: SheetState;
  /** Leaves the screen without asking. */
  leaveScreen: (action: NavigationAction) => void;
};

/** Opens a confirmation instead of leaving a screen with unsaved changes, by whichever back control. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [discardSheet, openDiscardSheet] = useSheet();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current)
      navigation.dispatch(data.action);
    else
      openDiscardSheet();
  });

  function leaveScreen(action: NavigationAction): void {
    if (isLeavingRef.current)
      return;
    isLeavingRef.current = true;
    navigation.dispatch(action);
  }

  return { discardSheet, leaveScreen };
}
