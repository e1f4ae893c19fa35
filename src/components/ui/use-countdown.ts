import type { SharedValue } from 'react-native-reanimated';
import type { Deadline } from '@/lib/time';
import { useEffect, useReducer } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { getRemainingMs } from '@/lib/time';

export function getRemainingSeconds(deadline: Deadline): number {
  return Math.ceil(getRemainingMs(deadline) / 1000);
}

/** Returns the whole seconds until `deadline`, and renders the caller again when they change. */
export function useRemainingSeconds(deadline: Deadline): number {
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = getRemainingSeconds(deadline);

  useEffect(() => {
    if (remainingSeconds === 0)
      return;
    const timer = setTimeout(incrementTickCount, getRemainingMs(deadline - (remainingSeconds - 1) * 1000));
    return () => clearTimeout(timer);
  }, [deadline, remainingSeconds, tickCount]);

  return remainingSeconds;
}

/** Returns a value that falls from 1 to 0 on the UI thread during the last `durationMs` before `deadline`. */
export function useRemainingFraction(deadline: Deadline, durationMs: number): SharedValue<number> {
  const fraction = useSharedValue(getRemainingMs(deadline) / durationMs);

  useEffect(() => {
    const remainingMs = getRemainingMs(deadline);
    fraction.set(remainingMs / durationMs);
    // The progress is information, so it also runs when motion is reduced.
    fraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [deadline, durationMs, fraction]);

  return fraction;
}
