import type { ReactNode } from 'react';
import type { SetupStep } from '@/stores/setup-state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TRANSITION } from '@/components/ui/animation';

const STEP_NUMBERS: Record<SetupStep, number> = { welcome: 1, permission: 1, scan: 2, gateway: 3, nodes: 4 };
const SEGMENT_NUMBERS = [...new Set(Object.values(STEP_NUMBERS))];

function Segment({ isReached, isCurrent }: { isReached: boolean; isCurrent: boolean }): ReactNode {
  const style = useAnimatedStyle(() => ({ width: withTiming(isCurrent ? 32 : 16, TRANSITION) }));
  return <Animated.View className={`h-1.5 rounded-full ${isReached ? 'bg-accent-strong' : 'bg-foreground/15'}`} style={style} />;
}

export function StepIndicator({ step }: { step: SetupStep }): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEP_NUMBERS[step];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('setup.progress', { step: stepNumber, stepCount: SEGMENT_NUMBERS.length })}
      className="flex-row justify-center gap-1.5 py-3"
    >
      {SEGMENT_NUMBERS.map(number => <Segment key={number} isReached={number <= stepNumber} isCurrent={number === stepNumber} />)}
    </View>
  );
}
