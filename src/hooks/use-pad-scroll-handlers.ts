import { useRef } from 'react';
import { useControllers } from './use-controllers';

/** Longer than a list pad's activation delay. */
const MOMENTUM_GUARD_MS = 250;

type ScrollHandlers = Record<'onScroll' | 'onMomentumScrollBegin' | 'onMomentumScrollEnd', () => void>;

/** For a scroll view that contains pads: scrolling ends a hold, and the touch that stops a fling starts none. */
export function usePadScrollHandlers(): ScrollHandlers {
  const { motion } = useControllers();
  const hasMomentumRef = useRef(false);

  return {
    onScroll() {
      motion.stopHold();
      if (hasMomentumRef.current)
        motion.ignorePresses(MOMENTUM_GUARD_MS);
    },
    onMomentumScrollBegin() {
      hasMomentumRef.current = true;
    },
    onMomentumScrollEnd() {
      hasMomentumRef.current = false;
    },
  };
}
