import type { MotionState } from '@/stores/motion-state';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHasFailedStop } from '@/stores/motion-state';
import { useAnnounce } from './use-announce';
import { useControllers } from './use-controllers';

/** Tells screen reader users when motion starts, ends, or could not be stopped. */
export function useMotionAnnouncements(): void {
  const { t } = useTranslation();
  const { stores } = useControllers();
  const announce = useAnnounce();

  useEffect(() => {
    function describeMotion(state: MotionState): string | null {
      if (state.activeMotion)
        return t(`motion.movingDirection.${state.activeMotion.direction}`);
      if (selectHasFailedStop(state))
        return t('motion.mayStillMove');
      return state.pendingStops.length === 0 ? t('motion.stopped') : null;
    }

    return stores.motion.subscribe((state, previousState) => {
      const description = describeMotion(state);
      if (description !== null && description !== describeMotion(previousState))
        announce(description);
    });
  }, [stores, t, announce]);
}
