import type { ReactNode } from 'react';
import type { MotionController, MotionTarget, ReleaseHold } from '@/controllers/motion/motion-controller';
import type { Direction } from '@/lib/furniture/model';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tv } from 'tailwind-variants';
import { useAppStore } from '@/hooks/use-app-store';
import { useNodeAvailability } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';
import { declareActions } from '../ui/accessibility';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** A touch that moves within this time scrolls the list instead. */
const LIST_ACTIVATION_DELAY_MS = 120;
/** Larger than any pad, so that only leaving the pad cancels a hold. */
const MAX_DRIFT_DISTANCE = 10_000;

const padStyle = tv({
  base: 'grow items-center justify-center p-2',
  variants: {
    size: {
      list: 'min-h-14 flex-row gap-1.5 rounded-button bg-fill',
      medium: 'min-h-28 gap-1 rounded-sheet border border-border bg-card shadow-soft',
      large: 'min-h-46 gap-2 rounded-sheet border border-border bg-card shadow-soft',
    },
    isTouched: { true: 'bg-track' },
    isHeld: { true: 'border-accent bg-accent shadow-glow' },
    isDisabled: { true: 'opacity-40' },
  },
});

export type PadNode = MotionTarget & { nickname: string };
export type PadSize = keyof typeof padStyle.variants.size;

export function HoldPad({ node, direction, size }: { node: PadNode; direction: Direction; size: PadSize }): ReactNode {
  const { t } = useTranslation();
  const { motion } = useControllers();
  const navigation = useNavigation();
  const isDisabled = useNodeAvailability(node.id) !== 'online';
  const isHeld = useAppStore('motion', ({ activeMotion }) => (
    activeMotion?.kind === 'hold' && activeMotion.nodeId === node.id && activeMotion.direction === direction
  ));
  const [isTouched, setIsTouched] = useState(false);
  const releaseRef = useRef<ReleaseHold | null>(null);
  const releasePad = useCallback(() => releaseRef.current?.(), []);

  // The gesture reports no end when the pad is unmounted or disabled, or when its screen loses focus.
  useFocusEffect(useCallback(() => isDisabled ? undefined : releasePad, [isDisabled, releasePad]));

  function pressPad(startMotion: MotionController['startHold']): void {
    if (navigation.isFocused())
      releaseRef.current = startMotion(node, direction) ?? releaseRef.current;
  }

  const isInList = size === 'list';
  const label = t(`motion.direction.${direction}`);
  const testId = `${size}-pad-${node.id}-${direction}`;
  const color = isHeld ? 'on-accent' : 'foreground';
  const gesture = isInList
    ? Gesture.Pan().activateAfterLongPress(LIST_ACTIVATION_DELAY_MS)
    : Gesture.LongPress().minDuration(0).maxDistance(MAX_DRIFT_DISTANCE);
  gesture.withTestId(testId).enabled(!isDisabled).shouldCancelWhenOutside(true).runOnJS(true);
  gesture.onBegin(() => setIsTouched(true)).onStart(() => pressPad(motion.startHold)).onFinalize(() => {
    releasePad();
    setIsTouched(false);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        testID={testId}
        aria-label={`${node.nickname}, ${label}`}
        aria-disabled={isDisabled}
        aria-busy={isHeld}
        accessibilityHint={t('motion.padHint')}
        accessibilityActions={declareActions('activate')}
        className={padStyle({ size, isTouched: isTouched && !isDisabled, isHeld, isDisabled })}
        // TalkBack sends the action, and VoiceOver the tap.
        onAccessibilityAction={() => pressPad(motion.startStep)}
        onAccessibilityTap={() => pressPad(motion.startStep)}
      >
        <Icon name={direction} color={color} size={isInList ? 20 : 48} />
        <Text variant={isInList ? 'label' : 'subheading'} color={color} className="shrink text-center">{label}</Text>
      </View>
    </GestureDetector>
  );
}
