import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TRANSITION } from './animation';
import { useDoubleTapGuard } from './double-tap-guard';
import { SheetCountContext } from './sheet-context';
import { useBackHandler } from './use-back-handler';

const EDGE_MARGIN = 12;

export type SheetState = { isOpen: boolean; onClose: () => void };

type Props = PropsWithChildren<SheetState & { label: string; hasTextField?: boolean }>;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View className="pointer-events-none items-center" style={style}>
      <View className="w-full max-w-xl flex-1 rounded-t-sheet border border-border bg-card" />
    </View>
  );
}

function SheetHandle(): ReactNode {
  return <View className="items-center py-3"><View className="h-1 w-12 rounded-full bg-track" /></View>;
}

function SheetSurface({ isOpen, onClose, label, hasTextField, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => hasTextField ? keyboard.height : 0);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen)
      sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    // A closing sheet takes no touches, because emergency stop may already be behind it.
    <View aria-hidden={!isOpen} className="absolute inset-0" style={{ pointerEvents: isOpen ? 'auto' : 'none' }}>
      <Animated.View className="absolute inset-0 bg-black/60" style={backdropStyle}>
        <Pressable accessible={false} tabIndex={-1} className="flex-1" onPress={onClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={TRANSITION}
        topInset={insets.top + EDGE_MARGIN}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={label}
            className="w-full max-w-xl gap-3 self-center px-5 pt-2"
            style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + EDGE_MARGIN }}
            onAccessibilityEscape={onClose}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** A bottom sheet inside the app's own view tree, so that the lock screen and toasts stay above it. */
export function Sheet(props: Props): ReactNode {
  const { isOpen, onClose } = props;
  const sheetId = useId();
  const adjustSheetCount = use(SheetCountContext);
  // Each opening mounts a new surface, which stays until its closing animation has ended.
  const [surface, setSurface] = useState({ key: 0, isOpen: false, isMounted: false });
  if (isOpen !== surface.isOpen)
    setSurface({ key: isOpen ? surface.key + 1 : surface.key, isOpen, isMounted: true });

  useBackHandler(isOpen, onClose);
  useDoubleTapGuard(isOpen);

  useEffect(() => {
    if (!surface.isMounted)
      return;
    if (surface.isOpen) {
      adjustSheetCount?.(1);
      return () => adjustSheetCount?.(-1);
    }
    const timer = setTimeout(() => setSurface({ ...surface, isMounted: false }), TRANSITION.duration);
    return () => clearTimeout(timer);
  }, [surface, adjustSheetCount]);

  // The portal host renders all sheets as one list, so the key has to be unique among them.
  return surface.isMounted && <Portal><SheetSurface key={`${sheetId}${surface.key}`} {...props} /></Portal>;
}
