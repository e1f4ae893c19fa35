import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { declareActions } from './accessibility';

const THUMB_SIZE = 28;
/** A shorter horizontal drag leaves the touch to the surrounding scroll view. */
const DRAG_THRESHOLD = 6;

type Props = { label: string; value: number; valueText: string; min: number; max: number; onChange: (value: number) => void };

/** Selects an integer. Unlike the native sliders, it follows a change of the layout direction without a restart. */
export function Slider({ label, value, valueText, min, max, onChange }: Props): ReactNode {
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  const selectValue = (nextValue: number): void => onChange(clamp(Math.round(nextValue), min, max));

  function selectPosition({ x }: { x: number }): void {
    const offset = (isRightToLeft ? width - x : x) - THUMB_SIZE / 2;
    selectValue(min + (max - min) * offset / (width - THUMB_SIZE));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).runOnJS(true).onUpdate(selectPosition),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(selectPosition),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={declareActions('increment', 'decrement')}
        className="h-12 flex-row items-center"
        onAccessibilityAction={event => selectValue(value + (event.nativeEvent.actionName === 'increment' ? 1 : -1))}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View className="h-1.5 rounded-s-full bg-accent-strong" style={{ flexGrow: value - min }} />
        <View
          className="rounded-full border-4 border-accent-strong bg-white shadow-soft"
          style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
        />
        <View className="h-1.5 rounded-e-full bg-track" style={{ flexGrow: max - value }} />
      </View>
    </GestureDetector>
  );
}
